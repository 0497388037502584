import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "./limits";

// The error messages of form schemas are keys of the "validation" translation namespace.

/** Collapses white space, and drops the control characters and lone surrogates that the server refuses. */
export function normalizeLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
}

function omitEmptyText(text: string): string | undefined {
  return text === "" ? undefined : text;
}

const lineField = z.string().overwrite(normalizeLine).max(MAX_NAME_LENGTH, "lineTooLong");

export function createRequiredLineField(errorKey: string): z.ZodString {
  return lineField.min(1, errorKey);
}

export const optionalLineField = lineField.transform(omitEmptyText);

export const optionalNoteField = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, "noteTooLong")
  .transform(omitEmptyText);
