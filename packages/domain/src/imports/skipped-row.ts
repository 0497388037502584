export type SkipReason =
  | "heading"
  | "extraCells"
  | "nameTooLong"
  | "missingName"
  | "staff"
  | "cancelled"
  | "notMatch"
  | "bye"
  | "otherTeams"
  | "missingOpponent"
  | "invalidDate"
  | "unsupportedRecurrence"
  | "endlessRecurrence";

export interface RowSource {
  /** Counted from 1. A calendar event has none. */
  lineNumber?: number;
  /** The part of the row by which the coach recognises it. */
  text: string;
}

export interface SkippedRow extends RowSource {
  reason: SkipReason;
}

export function skipRow({ lineNumber, text }: RowSource, reason: SkipReason): SkippedRow {
  return { lineNumber, text, reason };
}

export function isSkippedRow(row: object): row is SkippedRow {
  return "reason" in row;
}

export function omitSkippedRows<T extends object>(rows: readonly (T | SkippedRow)[]): T[] {
  return rows.filter((row): row is T => !isSkippedRow(row));
}
