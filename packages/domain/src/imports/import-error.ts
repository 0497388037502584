export const MAX_IMPORT_BYTE_COUNT = 2_000_000;
export const MAX_IMPORT_ROW_COUNT = 5000;

/** A reason why the input is unreadable as a whole. */
export type ImportFailure =
  | { code: "empty" | "tooLarge" | "tooManyRows" | "notUtf8" }
  | { code: "invalidCalendar" | "calendarAsRoster" | "linkOnly" | "repeatedColumns" }
  | { code: "missingNameColumn" | "missingDateColumn" | "missingOpponentColumn" }
  | { code: "invalidQuotes"; lineNumber: number }
  | { code: "mixedDateOrder"; dayFirstText: string; monthFirstText: string };

/** An ambiguity that an option of `parseFixtures` resolves. */
export type ImportQuestion =
  | { code: "ambiguousDateOrder"; dateText: string; dayFirstDate: string; monthFirstDate: string }
  | { code: "missingYear"; dateText: string; month: number; day: number }
  | { code: "ambiguousTeam"; teamNames: string[] };

export type ImportProblem = ImportFailure | ImportQuestion;

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`Cannot import text: ${JSON.stringify(problem)}`);
    this.name = "ImportError";
    this.problem = problem;
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new ImportError({ code: "tooManyRows" });
}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError({ code: "tooLarge" });
}
