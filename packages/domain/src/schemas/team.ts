import { z } from "zod";

import { MAX_SHIRT_NUMBER } from "./limits";
import { idSchema, timestampSchema } from "./primitives";

const playerSchema = z.object({
  id: idSchema,
  displayName: z.string().min(1),
  shirtNumber: z.int().min(0).max(MAX_SHIRT_NUMBER).optional(),
  position: z.string().optional(),
  active: z.boolean(),
  archived: z.boolean(),
});

export const teamSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  category: z.string().optional(),
  defaultKit: z.string().optional(),
  defaultVenueId: z.string().optional(),
  /** The number of players that "Suggest" selects. */
  squadSize: z.int().min(1).optional(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  players: z.array(playerSchema),
});

export type Player = z.infer<typeof playerSchema>;
export type Team = z.infer<typeof teamSchema>;
