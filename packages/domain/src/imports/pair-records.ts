/**
 * Pairs each stored record with at most one imported record, and the reverse. `rules` run from
 * strictest to loosest, so that a loose match never takes the partner of an exact one.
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

export function groupRecords<T>(
  records: readonly T[],
  getKey: (record: T) => string,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
