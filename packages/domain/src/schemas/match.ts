import { z } from "zod";

import { type CallUp, callUpDraftSchema, callUpSchema } from "./call-up";
import { matchPollSchema } from "./poll";
import { idSchema, timestampSchema } from "./primitives";
import { playerRepliesSchema } from "./reply";

export const homeAwaySchema = z.enum(["home", "away"]);

export const matchSchema = z
  .object({
    id: idSchema,
    teamId: z.string(),
    opponent: z.string().min(1),
    /** Kick-off with the UTC offset of `timeZone`, so that it holds both instant and local time. */
    startsAt: timestampSchema,
    /** The device's IANA zone at creation. */
    timeZone: z.string().min(1),
    homeAway: homeAwaySchema,
    venueId: z.string().optional(),
    notes: z.string().optional(),
    status: z.enum(["draft", "polling", "published", "cancelled"]),
    createdAt: timestampSchema,
    poll: matchPollSchema.optional(),
    /** Keyed by player id. */
    replies: z.record(z.string(), playerRepliesSchema),
    callUpDraft: callUpDraftSchema.optional(),
    callUp: callUpSchema.optional(),
  })
  .refine((match) => match.status !== "polling" || match.poll !== undefined, {
    error: 'status "polling" requires poll',
  })
  .refine((match) => (match.status === "published") === (match.callUp !== undefined), {
    error: 'callUp is present if and only if status is "published"',
  });

export type HomeAway = z.infer<typeof homeAwaySchema>;
export type Match = z.infer<typeof matchSchema>;
export type MatchStatus = Match["status"];
export type PublishedMatch = Match & { callUp: CallUp };
