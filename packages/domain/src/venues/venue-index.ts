import { z } from "zod";

import type { Coordinates } from "../schemas";
import { countBlobs, encodeBlobTable, readBlob, readBlobRange } from "./blob-table";
import { computeUnitVector } from "./distance";
import { listSearchTerms } from "./search-terms";

/** A row of the bundled venue list. */
export interface ListedVenue {
  name: string;
  address: string;
  countryCode: string;
  coordinates: Coordinates;
  source: string;
}

/** An inverted index over the bundled list. Every array is a view of the asset's bytes. */
export interface VenueIndex {
  rowCount: number;
  /** Three components for each row. */
  unitVectors: Float32Array;
  /** A blob table with the uint32 row indexes of each term. */
  postings: Uint8Array;
  /** A blob table of the sorted terms. */
  terms: Uint8Array;
  /** A blob table with one JSON array for each row. */
  rows: Uint8Array;
}

const rowSchema = z.tuple([z.string(), z.string(), z.string(), z.number(), z.number(), z.string()]);

export const VENUE_LIST_COLUMNS = [
  "name",
  "address",
  "country_code",
  "latitude",
  "longitude",
  "source",
];

/** Returns the values of `VENUE_LIST_COLUMNS`. */
export function listColumnValues(venue: ListedVenue): z.infer<typeof rowSchema> {
  const { name, address, countryCode, coordinates, source } = venue;
  return [name, address, countryCode, coordinates.lat, coordinates.lng, source];
}

function groupRowIndexesByTerm(venues: ListedVenue[]): Map<string, number[]> {
  const rowIndexesByTerm = new Map<string, number[]>();
  venues.forEach((venue, rowIndex) => {
    for (const term of listSearchTerms(venue)) {
      const rowIndexes = rowIndexesByTerm.get(term);
      if (rowIndexes) rowIndexes.push(rowIndex);
      else rowIndexesByTerm.set(term, [rowIndex]);
    }
  });
  return rowIndexesByTerm;
}

export function encodeVenueIndex(venues: ListedVenue[]): Uint8Array {
  const encoder = new TextEncoder();
  const entries = [...groupRowIndexesByTerm(venues)].sort(([first], [second]) =>
    first < second ? -1 : 1,
  );
  const unitVectors = new Float32Array(
    venues.flatMap((venue) => computeUnitVector(venue.coordinates)),
  );
  // The numeric sections come first, which keeps them 4-byte aligned for typed array views.
  return encodeBlobTable([
    new Uint8Array(unitVectors.buffer),
    encodeBlobTable(
      entries.map(([, rowIndexes]) => new Uint8Array(new Uint32Array(rowIndexes).buffer)),
    ),
    encodeBlobTable(entries.map(([term]) => encoder.encode(term))),
    encodeBlobTable(venues.map((venue) => encoder.encode(JSON.stringify(listColumnValues(venue))))),
  ]);
}

/** Takes constant time, so a large list does not block the JavaScript thread. */
export function openVenueIndex(bytes: Uint8Array): VenueIndex {
  const vectorBytes = readBlob(bytes, 0);
  const rows = readBlob(bytes, 3);
  const rowCount = countBlobs(rows);
  const unitVectors = new Float32Array(vectorBytes.buffer, vectorBytes.byteOffset, rowCount * 3);
  return { rowCount, unitVectors, postings: readBlob(bytes, 1), terms: readBlob(bytes, 2), rows };
}

function readText(table: Uint8Array, index: number): string {
  return new TextDecoder().decode(readBlob(table, index));
}

export function readListedVenue(index: VenueIndex, rowIndex: number): ListedVenue {
  const [name, address, countryCode, lat, lng, source] = rowSchema.parse(
    JSON.parse(readText(index.rows, rowIndex)),
  );
  return { name, address, countryCode, coordinates: { lat, lng }, source };
}

function findLowerBound(terms: Uint8Array, term: string): number {
  let low = 0;
  let high = countBlobs(terms);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (readText(terms, middle) < term) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the row indexes of all terms that start with `prefix`. A row can occur more than once. */
export function findRowIndexes({ terms, postings }: VenueIndex, prefix: string): Uint32Array {
  const bytes = readBlobRange(
    postings,
    findLowerBound(terms, prefix),
    findLowerBound(terms, `${prefix}\uffff`),
  );
  return new Uint32Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Uint32Array.BYTES_PER_ELEMENT,
  );
}
