export type SectionListItem<Section, Row> =
  | { type: "header"; key: string; section: Section; rowCount: number }
  | { type: "row"; key: string; section: Section; row: Row; isFirst: boolean; isLast: boolean };

/** Turns sections into the flat items of a `ListScreen`. A section with no rows is omitted. */
export function flattenSections<Section extends string, Row>(
  sections: readonly (readonly [Section, readonly Row[]])[],
  getRowKey: (row: Row) => string,
): SectionListItem<Section, Row>[] {
  return sections
    .filter(([, rows]) => rows.length > 0)
    .flatMap(([section, rows]) => [
      { type: "header" as const, key: `header:${section}`, section, rowCount: rows.length },
      ...rows.map((row, index) => ({
        type: "row" as const,
        key: getRowKey(row),
        section,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}
