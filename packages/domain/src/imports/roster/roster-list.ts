import { assertRowCount } from "../import-error";
import { readLines, removeDecoration } from "../input/input-text";
import { containsKeyword, isKeyword, startsWithKeyword } from "../input/keywords";
import { type RowSource, type SkippedRow, skipRow } from "../skipped-row";
import type { ListItem } from "./list-item";
import { type ListLine, parseListLine } from "./list-line";
import { isStaffRole, parseShirtNumber, type RosterEntry, validateEntry } from "./roster-entry";
import {
  GREETING_KEYWORDS,
  HEADING_KEYWORDS,
  STAFF_KEYWORDS,
  STANDALONE_HEADING_KEYWORDS,
} from "./roster-keywords";

const MAX_NAME_WORD_COUNT = 7;
/** Precedes each message of an exported WhatsApp chat: `08/01/2027, 18:45 - Pat: `. */
const CHAT_EXPORT_PREFIX = /^[\d/.-]{6,10},? \d{1,2}:\d\d(?: [ap]\.? ?m\.?)? - [^:]{1,40}: /i;
const TRAILING_YEAR = / 20\d\d$/;
const LOWER_CASE_LAST_WORD = / \p{Ll}+\.?$/u;
/** `9:45`, `14.30`, `14h`, `10am` or `10 Uhr`, but not the date `12.03.2015` */
const CLOCK_TIME = /(?:^| )\d{1,2}(?:[:.h]\d\d(?![:.]?\d)|(?:h|[ap]m| Uhr)\b)/;
/** `Coaching staff:`, `Assistant coaches`, `Staff tecnico` */
const STAFF_HEADING = /^\W*(?:\w+ (?:staff|coaches)|staff \w+)\W*$/i;

type SourceLine = ListLine & RowSource;

function hasListMark(item: ListItem): boolean {
  return item.hasBullet || item.leadingNumber !== undefined || item.otherNumbers.length > 0;
}

function isGreeting(text: string): boolean {
  return startsWithKeyword(removeDecoration(text), GREETING_KEYWORDS);
}

function isHeading({ label, items, text }: SourceLine): boolean {
  const [item] = items;
  if (!item || isKeyword(text, STAFF_KEYWORDS) || isKeyword(text, STANDALONE_HEADING_KEYWORDS))
    return true;
  // A time in brackets is a remark about a player: "Kai (from 10:30)".
  if (CLOCK_TIME.test(text.replace(/\(.*/, ""))) return true;
  if (label === undefined && !hasListMark(item) && isGreeting(text)) return true;
  const name = item.name.displayName;
  if (items.length > 1 || item.isStaff || item.leadingNumber !== undefined) return false;
  if (item.hasBullet) return isKeyword(name, HEADING_KEYWORDS);
  if (containsKeyword(name, HEADING_KEYWORDS) || /^(?:under|sub)$/i.test(name)) return true;
  const isSentence = /[\d!?]/.test(name) || name.split(" ").length > MAX_NAME_WORD_COUNT;
  return !hasListMark(item) && (name === "" ? item.position !== undefined : isSentence);
}

function isMarkedLine({ items }: SourceLine): boolean {
  return items.some((item) => item.hasBullet || item.hasOrdinalMark);
}

/** "Kit: red" and "Bring shin pads" are remarks. "Jan van Dijk" is not. */
function isRemark({ text, items }: SourceLine): boolean {
  return text.includes(":") || LOWER_CASE_LAST_WORD.test(items[0]?.name.displayName ?? "");
}

/** Whether every player is bulleted or counted, so that the other lines are titles and remarks. */
function hasMarkedPlayersOnly(lines: SourceLine[]): boolean {
  const firstIndex = lines.findIndex(isMarkedLine);
  const followingLines = firstIndex === -1 ? [] : lines.slice(firstIndex + 1);
  return (
    followingLines.length > 0 &&
    followingLines.every((line) => isMarkedLine(line) || isRemark(line) || isHeading(line))
  );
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
  return isKeyword(text, STAFF_KEYWORDS) || STAFF_HEADING.test(text);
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

function matchesMostLines(sources: RowSource[], pattern: RegExp): boolean {
  return sources.filter(({ text }) => pattern.test(text)).length > Math.max(1, sources.length / 2);
}

function parseLines(text: string): SourceLine[] {
  const sources = readLines(text).map((source) => ({
    ...source,
    text: source.text.replace(CHAT_EXPORT_PREFIX, ""),
  }));
  const hasColumns = matchesMostLines(sources, /[,;]/);
  const hasBirthYears = matchesMostLines(sources, TRAILING_YEAR);
  let itemCount = 0;
  return sources.map((source) => {
    const line = parseListLine(
      hasBirthYears ? source.text.replace(TRAILING_YEAR, "") : source.text,
      hasColumns,
    );
    itemCount += line.items.length;
    assertRowCount(itemCount);
    return { ...source, ...line };
  });
}

/** Reads text without a header row: a chat message, or cells copied from a spreadsheet. */
export function readRosterList(text: string): (RosterEntry | SkippedRow)[] {
  const lines = parseLines(text);
  const signatureLine =
    lines.length > 3 && isGreeting(lines.at(-2)?.text ?? "") ? lines.at(-1) : undefined;
  const isMarkedList = hasMarkedPlayersOnly(lines);
  const isNumberedList = hasListNumbering(lines.flatMap((line) => line.items));

  let isStaffSection = false;
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1];
    const isOutsideList = (isMarkedList && !isMarkedLine(line)) || line === signatureLine;
    if (isHeading(line) || (isOutsideList && !line.label && !hasShirtNumber(line))) {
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
