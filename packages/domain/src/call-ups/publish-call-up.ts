import { toMatchDayTimestamp } from "../matches";
import { getEffectiveAnswer } from "../polls";
import type { CallUpDraft, Match, PublishedMatch, Team, Venue } from "../schemas";
import { normalizeLine } from "../schemas/form-fields";
import { getActivePlayers } from "../teams";
import { getLocalTime } from "../time";
import { getSelectedPlayers } from "./call-up-draft";
import { getMeetTime } from "./meeting-time";

interface Publication {
  draft: CallUpDraft;
  team: Team;
  venue: Venue;
  now: Date;
}

/**
 * Turns the builder's draft into a call-up with its roster snapshot.
 * `noticeText` is left empty, because the caller generates it in the coach's message language.
 */
export function publishCallUp(
  match: Match,
  { draft, team, venue, now }: Publication,
): PublishedMatch {
  const meetTime = getMeetTime(getLocalTime(match.startsAt), draft.leadMinutes);
  return {
    ...match,
    status: "published",
    callUpDraft: undefined,
    callUp: {
      meetAt: toMatchDayTimestamp(match, meetTime),
      kit: normalizeLine(draft.kit),
      venue,
      note: draft.note.trim() || undefined,
      selectedPlayerIds: getSelectedPlayers(draft, team).map((player) => player.id),
      rosterSnapshot: Object.fromEntries(
        getActivePlayers(team).map((player) => [
          player.id,
          getEffectiveAnswer(match.replies[player.id]),
        ]),
      ),
      publishedAt: now.toISOString(),
      noticeText: "",
    },
  };
}
