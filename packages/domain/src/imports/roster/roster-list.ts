import { readLines } from "../input/input-text";
import { containsKeyword, isKeyword } from "../input/keywords";
import { type RowSource, type SkippedRow, skipRow } from "../skipped-row";
import type { ListItem } from "./list-item";
import { type ListLine, parseListLine } from "./list-line";
import { isStaffRole, parseShirtNumber, type RosterEntry, validateEntry } from "./roster-entry";
import { HEADING_KEYWORDS, STAFF_KEYWORDS } from "./roster-keywords";

const MAX_NAME_WORD_COUNT = 7;

type SourceLine = ListLine & RowSource;

function hasListMark(item: ListItem): boolean {
  return item.hasBullet || item.leadingNumber !== undefined || item.otherNumbers.length > 0;
}

function isHeading({ items, text }: SourceLine): boolean {
  const [item] = items;
  if (!item || isKeyword(text, STAFF_KEYWORDS)) return true;
  const name = item.name.displayName;
  if (items.length > 1 || item.isStaff || item.leadingNumber !== undefined) return false;
  if (item.hasBullet) return isKeyword(name, HEADING_KEYWORDS);
  if (containsKeyword(name, HEADING_KEYWORDS) || /^(?:under|sub)$/i.test(name)) return true;
  const isSentence = /[\d!?]/.test(name) || name.split(" ").length > MAX_NAME_WORD_COUNT;
  return !hasListMark(item) && (name === "" ? item.position !== undefined : isSentence);
}

/** Counts the lines above a list in which every player is bulleted or counted. */
function countTitleLines(lines: SourceLine[]): number {
  const isListed = (line: SourceLine): boolean =>
    line.items.some((item) => item.hasBullet || item.hasOrdinalMark);
  const titleLineCount = Math.max(0, lines.findIndex(isListed));
  const listLines = lines.slice(titleLineCount);
  return listLines.length > 1 && listLines.every((line) => isListed(line) || isHeading(line))
    ? titleLineCount
    : 0;
}

/** Whether the leading numbers count the lines: 1, 2, 3, starting again in each section. */
function hasListNumbering(items: ListItem[]): boolean {
  const numberedItems = items.filter((item) => item.leadingNumber !== undefined);
  const numbers = numberedItems.map((item) => Number(item.leadingNumber));
  return (
    numbers.every((number, index) => number === 1 || number - 1 === numbers[index - 1]) &&
    numberedItems.some((item) => item.hasOrdinalMark || item.otherNumbers.length > 0)
  );
}

function toEntry(item: ListItem, isNumberedList: boolean): RosterEntry {
  const { name, position, leadingNumber, otherNumbers } = item;
  const numbers =
    leadingNumber === undefined || isNumberedList ? otherNumbers : [leadingNumber, ...otherNumbers];
  const candidates = [...new Set(numbers.map(parseShirtNumber))];
  // With two numbers, either may be an age.
  const shirtNumber = candidates.length === 1 ? candidates[0] : undefined;
  return {
    ...name,
    position,
    shirtNumber,
    listNumber: isNumberedList ? parseShirtNumber(leadingNumber ?? "") : undefined,
    hasUnreadableNumber: shirtNumber === undefined && numbers.length > 0,
  };
}

/** "Coaching staff:" starts a section. "Hello parents, here is the list:" does not. */
function isStaffHeading({ text }: SourceLine): boolean {
  return (
    isKeyword(text, STAFF_KEYWORDS) || /^\W*(?:\w+ (?:staff|coaches)|staff \w+)\W*$/i.test(text)
  );
}

function hasShirtNumber({ items }: SourceLine): boolean {
  return items.some((item) => toEntry(item, item.hasOrdinalMark).shirtNumber !== undefined);
}

function endsSection(line: SourceLine, previousLine: SourceLine): boolean {
  const followsEmptyLine = line.lineNumber !== (previousLine.lineNumber ?? 0) + 1;
  return (
    line.label !== undefined ||
    hasShirtNumber(line) ||
    (followsEmptyLine && !isHeading(previousLine))
  );
}

/** Reads text without a header row: a chat message, or cells copied from a spreadsheet. */
export function readRosterList(text: string): (RosterEntry | SkippedRow)[] {
  const sources = readLines(text);
  const separatedLineCount = sources.filter((source) => /[,;]/.test(source.text)).length;
  const hasColumns = separatedLineCount > Math.max(1, sources.length / 2);
  const lines = sources.map((source) => ({
    ...source,
    ...parseListLine(source.text, hasColumns),
  }));
  const titleLineCount = countTitleLines(lines);
  const isNumberedList = hasListNumbering(lines.flatMap((line) => line.items));

  let isStaffSection = false;
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1];
    const isTitle = index < titleLineCount && !line.label && !hasShirtNumber(line);
    if (isHeading(line) || isTitle) {
      isStaffSection = isStaffHeading(line);
      return [skipRow(line, "heading")];
    }
    if (isStaffSection && previousLine && endsSection(line, previousLine)) isStaffSection = false;
    const isStaffLine = isStaffSection || isStaffRole(line.label ?? "");
    return line.items.map((item) =>
      isStaffLine || item.isStaff
        ? skipRow(line, "staff")
        : validateEntry(toEntry(item, isNumberedList), line),
    );
  });
}
