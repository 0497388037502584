import type { Coordinates } from "../schemas";
import { computeUnitVector } from "./distance";
import type { SearchQuery } from "./search-terms";
import { findRowIndexes, type VenueIndex } from "./venue-index";

// A one-letter query matches most rows and Hermes has no JIT, so the loops over rows use counters
// and typed arrays, with no iterator, callback or allocation per row.

interface RowScores {
  /** The number of query words that each row matches, counted up to its first mismatch. */
  wordCounts: Uint8Array;
  scores: Uint8Array;
}

interface RankedRow {
  rowIndex: number;
  cost: number;
}

/** Exceeds the largest squared chord length, 4, so that distance only breaks ties in score. */
const SCORE_WEIGHT = 5;

/** Returns null when no row matches every word. */
function scoreRows(index: VenueIndex, query: SearchQuery): RowScores | null {
  const wordCounts = new Uint8Array(index.rowCount);
  const scores = new Uint8Array(index.rowCount);
  for (const rowIndex of findRowIndexes(index, query.fullNameTerm)) scores[rowIndex] = 1;

  for (const [wordIndex, matchers] of query.wordMatchers.entries()) {
    let hasMatch = false;
    for (const { prefix, score } of matchers) {
      const rowIndexes = findRowIndexes(index, prefix);
      for (let offset = rowIndexes.length - 1; offset >= 0; offset--) {
        const rowIndex = rowIndexes[offset] ?? 0;
        if (wordCounts[rowIndex] !== wordIndex) continue;
        wordCounts[rowIndex] = wordIndex + 1;
        scores[rowIndex] = (scores[rowIndex] ?? 0) + score;
        hasMatch = true;
      }
    }
    if (!hasMatch) return null;
  }
  return { wordCounts, scores };
}

/** Inserts `row` by ascending cost, and returns the cost below which a further row qualifies. */
function insertRankedRow(rankedRows: RankedRow[], row: RankedRow, limit: number): number {
  const position = rankedRows.findIndex(({ cost }) => cost > row.cost);
  rankedRows.splice(position === -1 ? rankedRows.length : position, 0, row);
  if (rankedRows.length > limit) rankedRows.pop();
  return rankedRows[limit - 1]?.cost ?? Infinity;
}

/** Returns the indexes of the best `limit` rows, by score, then distance from `origin`, then index. */
export function searchIndex(
  index: VenueIndex,
  query: SearchQuery,
  origin: Coordinates | undefined,
  limit: number,
): number[] {
  const rowScores = scoreRows(index, query);
  if (!rowScores) return [];
  const { wordCounts, scores } = rowScores;
  const { rowCount, unitVectors } = index;
  const queryWordCount = query.wordMatchers.length;
  const [originX, originY, originZ] = origin ? computeUnitVector(origin) : [0, 0, 0];
  const rankedRows: RankedRow[] = [];
  let maxCost = Infinity;

  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (wordCounts[rowIndex] !== queryWordCount) continue;
    let cost = -SCORE_WEIGHT * (scores[rowIndex] ?? 0);
    if (origin && cost < maxCost) {
      const deltaX = (unitVectors[rowIndex * 3] ?? 0) - originX;
      const deltaY = (unitVectors[rowIndex * 3 + 1] ?? 0) - originY;
      const deltaZ = (unitVectors[rowIndex * 3 + 2] ?? 0) - originZ;
      cost += deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
    }
    if (cost < maxCost) maxCost = insertRankedRow(rankedRows, { rowIndex, cost }, limit);
  }
  return rankedRows.map(({ rowIndex }) => rowIndex);
}
