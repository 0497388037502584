import { z } from "zod";

import { homeAwaySchema, type Match } from "../schemas";
import {
  createRequiredLineField,
  optionalLineField,
  optionalNoteField,
} from "../schemas/form-fields";
import { getLocalDate, getLocalTime, toZonedTimestamp } from "../time";

export const matchFormSchema = z.object({
  teamId: z.string(),
  opponent: createRequiredLineField("opponentRequired"),
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  homeAway: homeAwaySchema,
  venueId: optionalLineField,
  notes: optionalNoteField,
});

export type MatchFormInput = z.input<typeof matchFormSchema>;
export type MatchFormValues = z.output<typeof matchFormSchema>;

export function createDraftMatch(
  { date, time, ...fields }: MatchFormValues,
  origin: Pick<Match, "id" | "timeZone" | "createdAt">,
): Match {
  const startsAt = toZonedTimestamp(date, time, origin.timeZone);
  return { ...origin, ...fields, startsAt, status: "draft", replies: {} };
}

/** `date` and `time` are read in the match's own zone. Only a draft changes its team. */
export function applyMatchForm(match: Match, { date, time, ...fields }: MatchFormValues): Match {
  const { teamId } = match.status === "draft" ? fields : match;
  return { ...match, ...fields, teamId, startsAt: toZonedTimestamp(date, time, match.timeZone) };
}

export function toMatchFormInput(match: Match): MatchFormInput {
  return {
    teamId: match.teamId,
    opponent: match.opponent,
    date: getLocalDate(match.startsAt),
    time: getLocalTime(match.startsAt),
    homeAway: match.homeAway,
    venueId: match.venueId ?? "",
    notes: match.notes ?? "",
  };
}

/** Whether the match can still be edited or cancelled. */
export function isMatchEditable({ status }: Pick<Match, "status">): boolean {
  return status === "draft" || status === "polling";
}
