import { z } from "zod";

import { timestampSchema } from "./primitives";

export const ANSWERS = ["available", "unavailable", "none"] as const;

export const answerSchema = z.enum(ANSWERS);

const replySchema = z.object({ answer: answerSchema, updatedAt: timestampSchema });

/** Both sources are kept, so that clearing the coach's reply restores the family's. */
export const playerRepliesSchema = z.object({
  family: replySchema.optional(),
  coach: replySchema.optional(),
});

export type Answer = z.infer<typeof answerSchema>;
export type Reply = z.infer<typeof replySchema>;
export type PlayerReplies = z.infer<typeof playerRepliesSchema>;
