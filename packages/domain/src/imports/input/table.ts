import Papa from "papaparse";

import { groupRecords } from "../../group-records";
import { assertRowCount, ImportError, MAX_IMPORT_ROW_COUNT } from "../import-error";
import { type RowSource, type SkippedRow, skipRow } from "../skipped-row";
import { hasContent, normalizeCell } from "./input-text";
import { type Keywords, toComparisonKey } from "./keywords";

const DELIMITERS = ["\t", ";", ",", "|"];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 16_000;

/** Bounds the work on empty rows, which do not count towards the row limit. */
const MAX_LINE_COUNT = 100_000;

/** Gives the rank of a header's comparison key, or undefined for another field's header. */
export type HeaderRanks = Pick<Keywords, "get">;

/** Of several entries for one field, the first that matches a header applies. */
export type ColumnHeaders<Field extends string> = readonly [Field, HeaderRanks][];

export interface TableRow<Field extends string> extends RowSource {
  cells: string[];
  /** Returns an empty string when the table has no column for `field`. */
  getCell(field: Field): string;
}

export interface Table<Field extends string> {
  header: TableRow<Field>;
  /** Every row but the header, in the order of the input. */
  rows: (TableRow<Field> | SkippedRow)[];
}

interface CsvRow {
  lineNumber: number;
  cells: string[];
  hasInvalidQuotes: boolean;
}

interface Layout<Field extends string> {
  delimiter: string;
  headerIndex: number;
  columnIndexes: Map<Field, number>;
}

/** Returns at most `maxRowCount` rows that have content. */
function readCsvRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  // Papa Parse reads a quote after `, ` as text, which would shift the cells that follow.
  Papa.parse<string[]>(text.replaceAll(`${delimiter} "`, `${delimiter}"`), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }, parser) => {
      const rowText = data.join("");
      if (hasContent(rowText)) {
        rows.push({
          lineNumber,
          cells: data.map(normalizeCell),
          hasInvalidQuotes: errors.length > 0,
        });
      }
      lineNumber += rowText.split("\n").length;
      if (lineNumber > MAX_LINE_COUNT) throw new ImportError({ code: "tooManyRows" });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** Returns the index of the key with the lowest rank in `keywords`. Of equal keys, it prefers an unused one. */
function findColumnIndex(
  keys: string[],
  keywords: HeaderRanks,
  usedIndexes: number[],
): number | undefined {
  const [bestColumn] = keys
    .flatMap((key, index) => {
      const rank = keywords.get(key);
      return rank === undefined ? [] : [{ index, rank, isUsed: usedIndexes.includes(index) }];
    })
    .sort((left, right) => left.rank - right.rank || Number(left.isUsed) - Number(right.isUsed));
  return bestColumn?.index;
}

function findColumnIndexes<Field extends string>(
  cells: string[],
  columns: ColumnHeaders<Field>,
): Map<Field, number> {
  const keys = cells.map(toComparisonKey);
  const keysWithoutHints = cells.map((cell) => toComparisonKey(cell.replace(/[([].*/, "")));
  const columnIndexes = new Map<Field, number>();
  for (const [field, keywords] of columns) {
    if (columnIndexes.has(field)) continue;
    const usedIndexes = [...columnIndexes.values()];
    const index =
      findColumnIndex(keys, keywords, usedIndexes) ??
      findColumnIndex(keysWithoutHints, keywords, usedIndexes);
    if (index !== undefined) columnIndexes.set(field, index);
  }
  return columnIndexes;
}

/** A single keyword may also be a title ("Players") or a value ("Kai Ng,Player,7"). */
function isPlausibleLayout(
  { headerIndex, columnIndexes }: Layout<string>,
  [firstRow, ...otherRows]: CsvRow[],
): boolean {
  const [columnIndex, otherColumnIndex] = columnIndexes.values();
  if (otherColumnIndex !== undefined) return true;
  if (columnIndex === undefined || headerIndex > 0 || !firstRow) return false;
  return (
    firstRow.cells.filter(Boolean).length > 1 &&
    !firstRow.cells.some((cell) => /^\d/.test(cell)) &&
    !otherRows.some(({ cells }) => cells[columnIndex] === firstRow.cells[columnIndex])
  );
}

// Papa Parse guesses a delimiter from equal cell counts, which title rows and ragged rows defeat.
function findLayout<Field extends string>(
  text: string,
  columns: ColumnHeaders<Field>,
): Layout<Field> | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  const layouts = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).flatMap(
    (delimiter) =>
      readCsvRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT).flatMap(
        ({ cells }, headerIndex, rows) => {
          const layout = {
            delimiter,
            headerIndex,
            columnIndexes: findColumnIndexes(cells, columns),
          };
          return isPlausibleLayout(layout, rows) ? [layout] : [];
        },
      ),
  );
  return layouts.sort((left, right) => right.columnIndexes.size - left.columnIndexes.size)[0];
}

function toTableRow<Field extends string>(row: CsvRow, layout: Layout<Field>): TableRow<Field> {
  const { lineNumber, cells } = row;
  if (row.hasInvalidQuotes) throw new ImportError({ code: "invalidQuotes", lineNumber });
  return {
    lineNumber,
    cells,
    text: normalizeCell(cells.filter(Boolean).join(" · ")),
    getCell: (field) => cells[layout.columnIndexes.get(field) ?? -1] ?? "",
  };
}

/** "No, Name, No, Name" heads two tables, of which only the first would be read. */
function hasRepeatedColumns(headerCells: string[]): boolean {
  const groups = groupRecords(headerCells.filter(Boolean), toComparisonKey);
  return [...groups.values()].every((group) => group.length > 1);
}

/** Reads delimited text by its header row. Returns undefined when it has none. */
export function readTable<Field extends string>(
  text: string,
  columns: ColumnHeaders<Field>,
): Table<Field> | undefined {
  const layout = findLayout(text, columns);
  if (!layout) return undefined;

  const firstDataIndex = layout.headerIndex + 1;
  const csvRows = readCsvRows(text, layout.delimiter, firstDataIndex + MAX_IMPORT_ROW_COUNT + 1);
  assertRowCount(csvRows.length - firstDataIndex);
  const allRows = csvRows.map((row) => toTableRow(row, layout));
  const header = allRows[layout.headerIndex];
  if (!header) return undefined;
  if (hasRepeatedColumns(header.cells)) throw new ImportError({ code: "repeatedColumns" });

  const rows = allRows
    .filter((row) => row !== header)
    .map((row, index) => {
      if (index < layout.headerIndex || row.text === header.text) return skipRow(row, "heading");
      // An unquoted delimiter inside a cell has shifted the cells that follow it.
      return row.cells.slice(header.cells.length).some(Boolean) ? skipRow(row, "extraCells") : row;
    });
  return { header, rows };
}
