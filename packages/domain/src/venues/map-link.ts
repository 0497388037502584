import type { Venue } from "../schemas";

const MAP_SEARCH_URL = "https://www.google.com/maps/search/?api=1&query=";

/** The fields that determine a venue's map link. */
export type VenueLocation = Pick<Venue, "name" | "address" | "coordinates" | "mapUrl">;

/** Formats at most six decimals (0.1 m), never in exponent notation. */
export function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

// Chat apps read `*`, `_` and `~` as formatting, and end a link before trailing punctuation.
function encodeQuery(query: string): string {
  return encodeURIComponent(query.replace(/\p{Cs}/gu, "")).replace(
    /[!'()*._~-]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Returns the link for families: from the coordinates, else the pasted link, else an address search. */
export function buildMapLink({ name, address, coordinates, mapUrl }: VenueLocation): string {
  if (coordinates) {
    return `${MAP_SEARCH_URL}${formatDegrees(coordinates.lat)}%2C${formatDegrees(coordinates.lng)}`;
  }
  return mapUrl ?? MAP_SEARCH_URL + encodeQuery(address === "" ? name : `${name}, ${address}`);
}

/** A link without coordinates can lead to the wrong pitch, so the coach confirms it once. */
export function needsLinkConfirmation(venue: Venue): boolean {
  return venue.coordinates === undefined && !venue.isLinkConfirmed;
}
