import { z } from "zod";

import { timestampSchema } from "./primitives";

const pollIdSchema = z.string().regex(/^[A-Za-z0-9]{22}$/);
const ownerSecretSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const matchPollSchema = z.object({
  id: pollIdSchema,
  ownerSecret: ownerSecretSchema,
  /** Maps a player id to the random key that the server knows. */
  playerKeys: z.record(z.string(), z.string()),
  state: z.enum(["open", "closed", "expired"]),
  /** When the votes were last known to be current. */
  syncedAt: timestampSchema,
  /** The date of the optional "Reply by" line in the poll message. */
  replyByDate: z.iso.date().optional(),
});

/** A request that has yet to reach the server. It outlives its match, so it holds the secret. */
export const pendingOperationSchema = z.object({
  kind: z.enum(["update", "close", "delete"]),
  pollId: pollIdSchema,
  ownerSecret: ownerSecretSchema,
});

export type MatchPoll = z.infer<typeof matchPollSchema>;
export type PendingOperation = z.infer<typeof pendingOperationSchema>;
