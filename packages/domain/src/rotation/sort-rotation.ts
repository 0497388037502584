import { comparePlayers } from "../teams";
import { compareText } from "../text";
import { getCallUpPercentage, type PlayerRotation } from "./compute-rotation";

export const ROTATION_COUNT_COLUMNS = [
  "calledUpCount",
  "notCalledCount",
  "unavailableCount",
  "noReplyCount",
] as const;

export const ROTATION_COLUMNS = ["player", ...ROTATION_COUNT_COLUMNS, "percentage"] as const;

export type RotationColumn = (typeof ROTATION_COLUMNS)[number];

export interface RotationSort {
  column: RotationColumn;
  direction: "ascending" | "descending";
}

/** A count starts with its highest value, the name with A and the percentage with its lowest. */
export function getInitialSort(column: RotationColumn): RotationSort {
  const isAscending = column === "player" || column === "percentage";
  return { column, direction: isAscending ? "ascending" : "descending" };
}

/** Reverses `sort` if it is on `column`, and otherwise returns the initial sort of `column`. */
export function toggleSort(sort: RotationSort, column: RotationColumn): RotationSort {
  if (sort.column !== column) return getInitialSort(column);
  return { column, direction: sort.direction === "ascending" ? "descending" : "ascending" };
}

function compareRotations(
  left: PlayerRotation,
  right: PlayerRotation,
  { column, direction }: RotationSort,
): number {
  const sign = direction === "ascending" ? 1 : -1;
  if (column === "player") {
    return sign * compareText(left.player.displayName, right.player.displayName);
  }
  if (column !== "percentage") return sign * (left[column] - right[column]);

  const leftPercentage = getCallUpPercentage(left);
  const rightPercentage = getCallUpPercentage(right);
  if (leftPercentage === null || rightPercentage === null) {
    return Number(leftPercentage === null) - Number(rightPercentage === null);
  }
  return sign * (leftPercentage - rightPercentage);
}

/** Returns a sorted copy. In both directions, ties are by shirt number and a null percentage is last. */
export function sortRotation(
  rotations: readonly PlayerRotation[],
  sort: RotationSort,
): PlayerRotation[] {
  return [...rotations].sort(
    (left, right) =>
      compareRotations(left, right, sort) || comparePlayers(left.player, right.player),
  );
}
