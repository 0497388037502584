import { z } from "zod";

import type { Coordinates, Venue } from "../schemas";
import { createRequiredLineField, normalizeLine } from "../schemas/form-fields";
import { formatDegrees, type VenueLocation } from "./map-link";
import { extractLink, MAX_LOCATION_LENGTH, parseCoordinates } from "./parse-coordinates";

const MAX_ADDRESS_LENGTH = 200;

function parseLocation(text: string): Pick<Venue, "coordinates" | "mapUrl"> | null {
  const coordinates = parseCoordinates(text);
  if (coordinates) return { coordinates };
  const mapUrl = extractLink(text)?.replace(/^https:/i, "https:");
  return mapUrl?.startsWith("https://") ? { mapUrl } : null;
}

export const venueFormSchema = z
  .object({
    name: createRequiredLineField("venues:errors.nameRequired"),
    address: z
      .string()
      .overwrite(normalizeLine)
      .max(MAX_ADDRESS_LENGTH, "venues:errors.addressTooLong"),
    /** A map link or a pair of coordinates. */
    location: z
      .string()
      .trim()
      .max(MAX_LOCATION_LENGTH, { error: "venues:errors.locationTooLong", abort: true })
      .refine(
        (text) => text === "" || parseLocation(text) !== null,
        "venues:errors.locationInvalid",
      ),
  })
  .refine(({ address, location }) => address !== "" || location !== "", {
    path: ["location"],
    error: "venues:errors.locationRequired",
  })
  .transform(({ name, address, location }): VenueLocation => ({
    name,
    address,
    ...parseLocation(location),
  }));

export type VenueFormValues = z.input<typeof venueFormSchema>;

export function createVenue(id: string, location: VenueLocation): Venue {
  return { id, ...location, isLinkConfirmed: false, archived: false };
}

/** Formats a pair that `parseCoordinates` reads back, which requires a decimal point. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng]
    .map(formatDegrees)
    .map((degrees) => (degrees.includes(".") ? degrees : `${degrees}.0`))
    .join(", ");
}

export function getVenueFormValues({
  name,
  address,
  coordinates,
  mapUrl,
}: VenueLocation): VenueFormValues {
  return { name, address, location: coordinates ? formatCoordinates(coordinates) : (mapUrl ?? "") };
}
