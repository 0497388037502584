import { isPublished, sortByKickoff } from "../matches";
import { hasDeclined } from "../polls";
import type { CallUpDraft, Match, Player, PublishedMatch, Team } from "../schemas";
import { getPlayersById, isActivePlayer } from "../teams";
import { getLocalTime } from "../time";
import { getLeadMinutes } from "./meeting-time";

const DEFAULT_LEAD_MINUTES = 45;

export function findLastPublishedMatch(
  team: Team,
  matches: readonly Match[],
): PublishedMatch | undefined {
  return sortByKickoff(
    matches.filter((match) => match.teamId === team.id).filter(isPublished),
  ).pop();
}

/** The lead time comes from the team's last call-up, as does the kit unless it has a default. */
export function createCallUpDraft(team: Team, matches: readonly Match[]): CallUpDraft {
  const lastMatch = findLastPublishedMatch(team, matches);
  return {
    selectedPlayerIds: [],
    confirmedPlayerIds: [],
    leadMinutes: lastMatch
      ? getLeadMinutes(getLocalTime(lastMatch.callUp.meetAt), getLocalTime(lastMatch.startsAt))
      : DEFAULT_LEAD_MINUTES,
    kit: team.defaultKit ?? lastMatch?.callUp.kit ?? "",
    note: "",
  };
}

export function selectPlayers(draft: CallUpDraft, playerIds: readonly string[]): CallUpDraft {
  return { ...draft, selectedPlayerIds: [...new Set([...draft.selectedPlayerIds, ...playerIds])] };
}

/** Selects `playerIds` and records that the coach knows that they declined. */
export function confirmDeclinedPlayers(
  draft: CallUpDraft,
  playerIds: readonly string[],
): CallUpDraft {
  return {
    ...selectPlayers(draft, playerIds),
    confirmedPlayerIds: [...draft.confirmedPlayerIds, ...playerIds],
  };
}

export function deselectPlayers(draft: CallUpDraft, playerIds: readonly string[]): CallUpDraft {
  const isRetained = (playerId: string): boolean => !playerIds.includes(playerId);
  return {
    ...draft,
    selectedPlayerIds: draft.selectedPlayerIds.filter(isRetained),
    confirmedPlayerIds: draft.confirmedPlayerIds.filter(isRetained),
  };
}

/** Returns the selected players who are still active, by shirt number. */
export function getSelectedPlayers(draft: CallUpDraft, team: Team): Player[] {
  return getPlayersById(team, draft.selectedPlayerIds).filter(isActivePlayer);
}

/** Returns the ids of selected players who have since been deactivated, archived or deleted. */
export function getDroppedPlayerIds(draft: CallUpDraft, team: Team): string[] {
  const activePlayerIds = new Set(getSelectedPlayers(draft, team).map((player) => player.id));
  return draft.selectedPlayerIds.filter((playerId) => !activePlayerIds.has(playerId));
}

/** Returns the selected players who have declined without the coach confirming them. */
export function getUnconfirmedDeclines(draft: CallUpDraft, match: Match, team: Team): Player[] {
  return getSelectedPlayers(draft, team).filter(
    (player) =>
      hasDeclined(match.replies[player.id]) && !draft.confirmedPlayerIds.includes(player.id),
  );
}
