import { z } from "zod";

import { idSchema } from "./primitives";

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const venueSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  address: z.string(),
  coordinates: coordinatesSchema.optional(),
  /** A pasted link that holds no coordinates. */
  mapUrl: z.string().startsWith("https://").optional(),
  /** Whether the coach has confirmed the map link of a venue without `coordinates`. */
  isLinkConfirmed: z.boolean(),
  /** A deleted venue stays, hidden, while a match refers to it. */
  archived: z.boolean(),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type Venue = z.infer<typeof venueSchema>;
