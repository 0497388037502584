import type { RecordKind } from "@squadsheet/domain";

/** Holds the number of the generation in use. An import writes a new generation, then this key. */
export const POINTER_KEY = "squadsheet/generation";

/** Appended to a key whose value is unreadable, so that a write never replaces that value. */
export const REPLACEMENT_SUFFIX = "/replacement";

const RECORD_KEY_PATTERN = /^squadsheet\/(\d+)\//;

export function buildKeyPrefix(generation: number, kind: RecordKind): string {
  return `squadsheet/${generation}/${kind}/`;
}

/** Returns undefined for a key that is not a record's. */
export function parseGeneration(key: string): number | undefined {
  const digits = RECORD_KEY_PATTERN.exec(key)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Returns the distinct generations of `keys` in ascending order. */
export function listGenerations(keys: readonly string[]): number[] {
  return [...new Set(keys.flatMap((key) => parseGeneration(key) ?? []))].sort(
    (left, right) => left - right,
  );
}
