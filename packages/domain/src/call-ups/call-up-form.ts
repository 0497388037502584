import { z } from "zod";

import { toMatchDayTimestamp } from "../matches";
import type { CallUpDraft, Match, PublishedMatch } from "../schemas";
import { createRequiredLineField, optionalNoteField } from "../schemas/form-fields";
import { getLocalTime } from "../time";
import { getLeadMinutes, getMeetTime } from "./meeting-time";

export const callUpFormSchema = z
  .object({
    meetTime: z.string(),
    kickoffTime: z.string(),
    kit: createRequiredLineField("kitRequired"),
    venueId: createRequiredLineField("venueRequired"),
    note: optionalNoteField,
  })
  .refine(({ meetTime, kickoffTime }) => meetTime <= kickoffTime, {
    path: ["meetTime"],
    error: "meetingAfterKickoff",
  });

export type CallUpFormInput = z.input<typeof callUpFormSchema>;
export type CallUpFormValues = z.output<typeof callUpFormSchema>;

export function toDraftFormInput(match: Match, draft: CallUpDraft): CallUpFormInput {
  const kickoffTime = getLocalTime(match.startsAt);
  return {
    meetTime: getMeetTime(kickoffTime, draft.leadMinutes),
    kickoffTime,
    kit: draft.kit,
    venueId: match.venueId ?? "",
    note: draft.note,
  };
}

/** Stores the builder's fields as typed. A meeting time after kick-off keeps the last valid lead. */
export function applyDraftFormInput(
  match: Match,
  draft: CallUpDraft,
  input: CallUpFormInput,
): Match {
  const leadMinutes = getLeadMinutes(input.meetTime, input.kickoffTime);
  return {
    ...match,
    startsAt: toMatchDayTimestamp(match, input.kickoffTime),
    venueId: input.venueId || undefined,
    callUpDraft: {
      ...draft,
      leadMinutes: leadMinutes < 0 ? draft.leadMinutes : leadMinutes,
      kit: input.kit,
      note: input.note,
    },
  };
}

export function toPublishedFormInput({ callUp, startsAt }: PublishedMatch): CallUpFormInput {
  return {
    meetTime: getLocalTime(callUp.meetAt),
    kickoffTime: getLocalTime(startsAt),
    kit: callUp.kit,
    venueId: callUp.venue.id,
    note: callUp.note ?? "",
  };
}

/** Changes the times and wording of a published call-up. Its selection and venue are fixed. */
export function applyPublishedForm(
  match: PublishedMatch,
  values: CallUpFormValues,
): PublishedMatch {
  return {
    ...match,
    startsAt: toMatchDayTimestamp(match, values.kickoffTime),
    callUp: {
      ...match.callUp,
      meetAt: toMatchDayTimestamp(match, values.meetTime),
      kit: values.kit,
      note: values.note,
    },
  };
}
