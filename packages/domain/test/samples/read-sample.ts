import { readFileSync } from "node:fs";
import { join } from "node:path";

import { decodeImportFile, ImportError, type ImportProblem } from "../../src/imports";

export function readSample(fileName: string): string {
  return decodeImportFile(readFileSync(join(__dirname, fileName)));
}

/** Returns the problem of the `ImportError` that `parse` throws. */
export function catchProblem(parse: () => unknown): ImportProblem | undefined {
  try {
    parse();
    return undefined;
  } catch (error) {
    if (error instanceof ImportError) return error.problem;
    throw error;
  }
}
