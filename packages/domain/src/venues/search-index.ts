import type { Coordinates } from "../schemas";
import { computeUnitVector } from "./distance";
import type { SearchQuery } from "./search-terms";
import { findRowIndexes, type VenueIndex } from "./venue-index";

// A one-letter query matches most rows and Hermes has no JIT, so the loops over rows use counters
// and typed arrays, with no iterator, callback or allocation per row.

interface RankedRow {
  rowIndex: number;
  cost: number;
}

/** Added for each matched word. It exceeds any sum of matcher scores, so a score counts its words. */
const WORD_SCORE = 100;

/** Scales a squared chord length, at most 4, below 1, so that distance only breaks ties in score. */
const DISTANCE_WEIGHT = 0.2;

/** A list sorted by region would displace the best rows constantly if it were read in one pass. */
const INTERLEAVED_PASS_COUNT = 32;

/** Returns null when no row matches every word. */
function scoreRows(index: VenueIndex, query: SearchQuery): Uint16Array | null {
  const scores = new Uint16Array(index.rowCount);
  for (const rowIndex of findRowIndexes(index, query.fullNameTerm)) scores[rowIndex] = 1;

  for (const [wordIndex, matchers] of query.wordMatchers.entries()) {
    // A score in this range belongs to a row that has matched every earlier word, but not this one.
    const minScore = wordIndex * WORD_SCORE;
    const maxScore = minScore + WORD_SCORE - 1;
    let hasMatch = false;
    for (const matcher of matchers) {
      const rowIndexes = findRowIndexes(index, matcher.prefix);
      const increment = WORD_SCORE + matcher.score;
      for (let offset = rowIndexes.length - 1; offset >= 0; offset--) {
        const rowIndex = rowIndexes[offset] ?? 0;
        const score = scores[rowIndex] ?? 0;
        if (score < minScore || score > maxScore) continue;
        scores[rowIndex] = score + increment;
        hasMatch = true;
      }
    }
    if (!hasMatch) return null;
  }
  return scores;
}

/** Inserts `row` by ascending cost, and returns the cost below which a further row qualifies. */
function insertRankedRow(rankedRows: RankedRow[], row: RankedRow, limit: number): number {
  const insertionIndex = rankedRows.findIndex(({ cost }) => cost > row.cost);
  rankedRows.splice(insertionIndex === -1 ? rankedRows.length : insertionIndex, 0, row);
  if (rankedRows.length > limit) rankedRows.pop();
  return rankedRows[limit - 1]?.cost ?? Infinity;
}

/** Returns the indexes of the best `limit` rows, by score, then by distance from `origin`. */
export function searchIndex(
  index: VenueIndex,
  query: SearchQuery,
  origin: Coordinates | undefined,
  limit: number,
): number[] {
  const scores = scoreRows(index, query);
  if (!scores) return [];
  const { rowCount, unitVectors } = index;
  const [originX, originY, originZ] = origin ? computeUnitVector(origin) : [0, 0, 0];
  const rankedRows: RankedRow[] = [];
  let minScore = query.wordMatchers.length * WORD_SCORE;
  let maxCost = Infinity;

  for (let passIndex = 0; passIndex < INTERLEAVED_PASS_COUNT; passIndex++) {
    for (let rowIndex = passIndex; rowIndex < rowCount; rowIndex += INTERLEAVED_PASS_COUNT) {
      const score = scores[rowIndex] ?? 0;
      if (score < minScore) continue;
      let cost = -score;
      if (origin) {
        const deltaZ = (unitVectors[rowIndex * 3 + 2] ?? 0) - originZ;
        cost += DISTANCE_WEIGHT * deltaZ * deltaZ;
        if (cost >= maxCost) continue;
        const deltaX = (unitVectors[rowIndex * 3] ?? 0) - originX;
        const deltaY = (unitVectors[rowIndex * 3 + 1] ?? 0) - originY;
        cost += DISTANCE_WEIGHT * (deltaX * deltaX + deltaY * deltaY);
      }
      if (cost >= maxCost) continue;
      maxCost = insertRankedRow(rankedRows, { rowIndex, cost }, limit);
      minScore = Math.max(minScore, Math.ceil(-maxCost));
    }
  }
  return rankedRows.map(({ rowIndex }) => rowIndex);
}
