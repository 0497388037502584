import { encodeVenueIndex, openVenueIndex, searchVenues } from "@squadsheet/domain";
import { buildVenue } from "@squadsheet/domain/factories";

import { readVenues } from "./read-venues";

const SAMPLE_COUNT = 40;
const SAVED_VENUE_COUNT = 30;

function measureMilliseconds(operation: () => unknown): number {
  const startTime = performance.now();
  operation();
  return performance.now() - startTime;
}

function listPrefixes(text: string): string[] {
  return Array.from(text, (_, index) => text.slice(0, index + 1));
}

function getPercentile(durations: number[], fraction: number): number {
  const duration = durations.toSorted((first, second) => first - second)[
    Math.ceil(durations.length * fraction) - 1
  ];
  return Number(duration?.toFixed(1));
}

const venues = readVenues();
const bytes = encodeVenueIndex(venues);
const samples = venues.filter((_, index) => index % Math.ceil(venues.length / SAMPLE_COUNT) === 0);
const openDuration = measureMilliseconds(() => openVenueIndex(bytes));
const options = {
  index: openVenueIndex(bytes),
  savedVenues: samples
    .slice(0, SAVED_VENUE_COUNT)
    .map(({ name, address, coordinates }) => buildVenue({ name, address, coordinates })),
  origin: { lat: 47.2, lng: -1.55 },
};

const queriesByKind = {
  empty: [""],
  "one letter": [..."abcdefghijklmnopqrstuvwxyz"],
  "typing a name": samples.flatMap(({ name }) => listPrefixes(name)),
  "typing an address": samples.flatMap(({ address }) => listPrefixes(address)),
  "frequent initials": listPrefixes("s d r l c p m a"),
  "no match": samples.flatMap(({ name }) => [`${name} qzx`, `qzx${name}`]),
};

console.log(
  `${venues.length} venues, ${bytes.length} bytes, opened in ${openDuration.toFixed(1)} ms`,
);
console.table(
  Object.entries(queriesByKind).map(([kind, queries]) => {
    const durations = queries.map((query) =>
      measureMilliseconds(() => searchVenues(query, options)),
    );
    return {
      kind,
      queryCount: queries.length,
      medianMs: getPercentile(durations, 0.5),
      p99Ms: getPercentile(durations, 0.99),
      maxMs: getPercentile(durations, 1),
    };
  }),
);
