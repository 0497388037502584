import { normalizeLine } from "../../schemas/form-fields";
import { decodeUtf8 } from "../../text";
import { assertByteCount, assertRowCount, ImportError } from "../import-error";
import type { RowSource } from "../skipped-row";

/** Bounds the input of every regular expression that reads a cell or a line. */
const MAX_CELL_LENGTH = 300;

/** Byte order marks, soft hyphens, zero-width spaces and the direction marks that chat apps insert. */
const INVISIBLE_CHARACTERS = /[\ufeff\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Markdown code fences and Excel's separator hint. */
const MARKUP_LINES = /^(?:```\w*|"?sep=.?"?)$/gm;

/** What WhatsApp puts before each of several copied messages: `[08/01, 18:45] Pat: `. */
const MESSAGE_PREFIX = /^\[\d[\d\s/.,:apm-]{8,30}\] [^:]{1,40}: /i;

/** Emoji, arrows, shapes and check marks. */
const PICTOGRAPHS =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|[\u2190-\u21ff\u25a0-\u27bf]|\u200d|\ufe0f|\u20e3/gu;

export function decodeImportFile(bytes: Uint8Array): string {
  assertByteCount(bytes.length);
  const text = decodeUtf8(bytes);
  if (text === null) throw new ImportError({ code: "notUtf8" });
  return text;
}

/** Checks the size and encoding of `text`, and returns it with LF line endings. Line numbers stay. */
export function normalizeInput(text: string): string {
  assertByteCount(text.length);
  assertByteCount(new TextEncoder().encode(text).length);
  // U+FFFD is what a lenient decoder leaves of another encoding.
  if (text.includes("\ufffd")) throw new ImportError({ code: "notUtf8" });
  if (/^(?:https?|webcal):\/\/\S+$/.test(text.trim())) throw new ImportError({ code: "linkOnly" });
  return text.replace(INVISIBLE_CHARACTERS, "").replace(/\r\n?/g, "\n").replace(MARKUP_LINES, "");
}

export function normalizeCell(text: string): string {
  if (text === "") return text;
  const cell = normalizeLine(text);
  const isTooLong = cell.length > MAX_CELL_LENGTH;
  return (isTooLong ? `${normalizeLine(cell.slice(0, MAX_CELL_LENGTH))}…` : cell).normalize("NFC");
}

/** Removes pictographs and the bold, italic and strikethrough marks of chat apps. */
export function removeDecoration(text: string): string {
  return normalizeLine(
    text.replace("🔟", "10").replace("🆚", " vs ").replace(PICTOGRAPHS, "").replace(/[*_~]/g, " "),
  );
}

export function isCalendar(text: string): boolean {
  return /^ *BEGIN:V(?:CALENDAR|EVENT)/im.test(text);
}

/** Returns false for white space, separators and rules such as `---`. */
export function hasContent(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** Returns the lines that have content. A tab becomes a semicolon, which survives `normalizeCell`. */
export function readLines(text: string): RowSource[] {
  const lines: RowSource[] = [];
  text.split("\n").forEach((line, index) => {
    if (line === "" || !hasContent(line)) return;
    const content = line.trim().replace(MESSAGE_PREFIX, "").replace(/\t+/g, "; ");
    // A whole squad on one line is longer than a cell.
    for (const part of content.length > MAX_CELL_LENGTH ? content.split(", ") : [content]) {
      lines.push({ lineNumber: index + 1, text: normalizeCell(part) });
      assertRowCount(lines.length);
    }
  });
  if (lines.length === 0) throw new ImportError({ code: "empty" });
  return lines;
}
