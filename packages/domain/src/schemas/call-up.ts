import { z } from "zod";

import { timestampSchema } from "./primitives";
import { answerSchema } from "./reply";
import { venueSchema } from "./venue";

/** The builder's state. Kick-off and venue are edited on the match itself. */
export const callUpDraftSchema = z.object({
  selectedPlayerIds: z.array(z.string()),
  /** Selected players whom the coach has confirmed although they declined. */
  confirmedPlayerIds: z.array(z.string()),
  /** Minutes from meeting time to kick-off, so that the meeting time follows a moved kick-off. */
  leadMinutes: z.int().min(0),
  kit: z.string(),
  note: z.string(),
});

/** A published call-up. Its kick-off is the match's `startsAt`. */
export const callUpSchema = z.object({
  meetAt: timestampSchema,
  kit: z.string(),
  /** A copy, so that editing or deleting the saved venue leaves a past match intact. */
  venue: venueSchema,
  note: z.string().optional(),
  selectedPlayerIds: z.array(z.string()).min(1),
  /** Maps the id of each player who was active at publication to their effective answer. */
  rosterSnapshot: z.record(z.string(), answerSchema),
  publishedAt: timestampSchema,
  noticeText: z.string(),
});

export type CallUpDraft = z.infer<typeof callUpDraftSchema>;
export type CallUp = z.infer<typeof callUpSchema>;
