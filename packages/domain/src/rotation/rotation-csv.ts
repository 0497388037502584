import Papa from "papaparse";

import { getCallUpPercentage, type PlayerRotation } from "./compute-rotation";
import type { DateRange } from "./date-range";
import { ROTATION_COUNT_COLUMNS } from "./sort-rotation";

const CSV_COLUMNS = [
  "player",
  "shirtNumber",
  ...ROTATION_COUNT_COLUMNS,
  "omissionCount",
  "percentage",
] as const;

interface RotationCsvOptions {
  getHeader: (column: (typeof CSV_COLUMNS)[number]) => string;
  /** The decimal separator of the device's region. */
  decimalSeparator: string | null;
}

function toCsvRow(rotation: PlayerRotation): unknown[] {
  const cells = {
    ...rotation,
    player: rotation.player.displayName,
    shirtNumber: rotation.player.shirtNumber,
    percentage: getCallUpPercentage(rotation),
  };
  return CSV_COLUMNS.map((column) => cells[column]);
}

/** Serializes `rotations` in their order. A missing shirt number or percentage is an empty cell. */
export function serializeRotationCsv(
  rotations: readonly PlayerRotation[],
  { getHeader, decimalSeparator }: RotationCsvOptions,
): string {
  const csv = Papa.unparse(
    { fields: CSV_COLUMNS.map((column) => getHeader(column)), data: rotations.map(toCsvRow) },
    {
      // Excel splits on semicolons in regions with a decimal comma.
      delimiter: decimalSeparator === "," ? ";" : ",",
      // A spreadsheet that splits on both delimiters must not start a new cell inside a name.
      quotes: (value) => typeof value === "string",
      escapeFormulae: true,
    },
  );
  // Excel decodes a file as UTF-8 only after a byte order mark.
  return Papa.BYTE_ORDER_MARK + csv;
}

/** Keeps only the letters and digits of `title`, which can contain path separators. */
export function getRotationFileName(title: string, { from, to }: DateRange): string {
  return `${title} ${from} ${to}`.replace(/[^\p{L}\p{M}\p{N}]+/gu, "-").concat(".csv");
}
