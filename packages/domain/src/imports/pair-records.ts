/**
 * Pairs each stored record with at most one imported record, and the reverse. `rules` run from
 * strictest to loosest, so that a loose match never claims a record that has an exact one.
 */
export function pairRecords<Imported, Stored>(
  importedRecords: readonly Imported[],
  getCandidates: (imported: Imported) => readonly Stored[] | undefined,
  rules: readonly ((imported: Imported, stored: Stored) => boolean)[],
): Map<Imported, Stored> {
  const pairs = new Map<Imported, Stored>();
  const pairedRecords = new Set<Stored>();
  for (const isMatch of rules) {
    for (const imported of importedRecords) {
      if (pairs.has(imported)) continue;
      const stored = getCandidates(imported)?.find(
        (candidate) => !pairedRecords.has(candidate) && isMatch(imported, candidate),
      );
      if (stored === undefined) continue;
      pairs.set(imported, stored);
      pairedRecords.add(stored);
    }
  }
  return pairs;
}
