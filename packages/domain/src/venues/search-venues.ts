import type { Coordinates, Venue } from "../schemas";
import { compareText } from "../text";
import { computeDistanceKm } from "./distance";
import { searchIndex } from "./search-index";
import { listSearchTerms, parseSearchQuery, type SearchQuery } from "./search-terms";
import { type ListedVenue, readListedVenue, type VenueIndex } from "./venue-index";

const MAX_LISTED_RESULT_COUNT = 20;

/** Most pitches are in no list, so an empty query leaves "Add a venue" in view. */
const MAX_NEARBY_RESULT_COUNT = 3;

interface VenueSearchOptions {
  savedVenues: Venue[];
  /** Undefined while the bundled list is loading. */
  index?: VenueIndex;
  /** Equal matches are ordered by their distance from this position. */
  origin?: Coordinates;
}

export interface VenueSearchResults {
  saved: Venue[];
  listed: ListedVenue[];
}

/** Returns -Infinity when a query word does not match. */
function scoreSavedVenue(venue: Venue, query: SearchQuery): number {
  const terms = listSearchTerms(venue);
  let score = terms.includes(query.fullNameTerm) ? 1 : 0;
  for (const matchers of query.wordMatchers) {
    score +=
      matchers.find(({ prefix }) => terms.some((term) => term.startsWith(prefix)))?.score ??
      -Infinity;
  }
  return score;
}

function searchSavedVenues(venues: Venue[], query: SearchQuery, origin?: Coordinates): Venue[] {
  return venues
    .map((venue) => ({
      venue,
      score: scoreSavedVenue(venue, query),
      distanceKm:
        origin && venue.coordinates
          ? computeDistanceKm(origin, venue.coordinates)
          : Number.MAX_VALUE,
    }))
    .filter(({ score }) => score >= 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.distanceKm - second.distanceKm ||
        compareText(first.venue.name, second.venue.name),
    )
    .map(({ venue }) => venue);
}

function isSavedCopy(saved: Venue, { name, coordinates }: ListedVenue): boolean {
  return (
    saved.name === name &&
    saved.coordinates?.lat === coordinates.lat &&
    saved.coordinates.lng === coordinates.lng
  );
}

/**
 * Finds the venues in which every word of `text` starts a word of the name or address.
 * An empty `text` gives all saved venues, and the listed venues nearest to `origin`.
 */
export function searchVenues(
  text: string,
  { savedVenues, index, origin }: VenueSearchOptions,
): VenueSearchResults {
  const query = parseSearchQuery(text);
  const saved = searchSavedVenues(
    savedVenues.filter((venue) => !venue.archived),
    query,
    origin,
  );
  const isQueryEmpty = query.wordMatchers.length === 0;
  if (!index || (isQueryEmpty && !origin)) return { saved, listed: [] };

  const limit = isQueryEmpty ? MAX_NEARBY_RESULT_COUNT : MAX_LISTED_RESULT_COUNT;
  const listed = searchIndex(index, query, origin, limit)
    .map((rowIndex) => readListedVenue(index, rowIndex))
    .filter((listedVenue) => !saved.some((savedVenue) => isSavedCopy(savedVenue, listedVenue)));
  return { saved, listed };
}
