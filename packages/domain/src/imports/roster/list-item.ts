import { hasContent, hasLetter, removeDecoration } from "../input/input-text";
import { isKeyword } from "../input/keywords";
import { parseFullName, type PlayerName, removePersonalDetails } from "./player-name";
import { hasStaffTitle, isStaffRole } from "./roster-entry";
import { PLAYER_KEYWORDS, POSITION_KEYWORDS, STAFF_KEYWORDS } from "./roster-keywords";

/** One person in a list without a header row. */
export interface ListItem {
  name: PlayerName;
  position?: string;
  /** The number before the name, which may count the list's lines. */
  leadingNumber?: string;
  /** The leading number is written `1.` or `1)`. */
  hasOrdinalMark: boolean;
  otherNumbers: string[];
  hasBullet: boolean;
  isStaff: boolean;
}

/** `- `, `• `, `a) ` */
const BULLET = /^(?:[-–—•·◦‣●○>] ?|[*+] |[a-z]\) )/;
/** `7`, a spreadsheet's `7.0`, or `7.` and `7)` with an ordinal mark */
const LEADING_NUMBER = /^(\d{1,4})(?:\.0\b|([.)º°])|\b)/;
/** `#7`, `Nr. 7`, `nº 7` */
const MARKED_NUMBER = /(?:#|\bn[or]\.?|\bn\.?[º°]) ?(\d+)/gi;
const TRAILING_NUMBER = / (\d{1,3})$/;
const NUMBER_PART = /^\p{N}{1,3}(?:\.0)?$/u;
/** A capitalised word is a position or role only after a full name: "Tom Keeper" has neither. */
const LABELLED_NAME_PATTERNS = [
  /^(?<name>\S+ .+) (?<label>\S+ \S+)$/, // Kai Ng Left Back
  /^(?<name>\S+ .+) (?<label>\S+)$/, // Kai Ng Keeper
  /^(?<name>.+) (?<label>[A-Z]{2,3}|\p{Ll}+)$/u, // Kai GK, Kai keeper
  /^(?<label>[A-Z]{2,3}) (?<name>.+)$/, // GK Kai
];
/** Punctuation between a name, a number and a remark, but not inside `Jean-Luc` or `10:30` */
const PART_SEPARATOR = /[;,|()[\]]|(?<!\d):|:(?!\d)| [-/](?: |$)|^ ?-|[–—·]/;
/** Bounds the work on a line. Later parts are other columns or remarks. */
const MAX_PART_COUNT = 20;

function splitNameAndLabel(part: string): string[] {
  for (const pattern of LABELLED_NAME_PATTERNS) {
    const { name, label } = pattern.exec(part)?.groups ?? {};
    if (name && label && (isPlayerLabel(label) || isKeyword(label, STAFF_KEYWORDS)))
      return [name, label];
  }
  return [part];
}

function splitParts(text: string): string[] {
  return text
    .replace(MARKED_NUMBER, ";$1;")
    .split(PART_SEPARATOR)
    .map((part) => part.trim())
    .filter(hasContent)
    .slice(0, MAX_PART_COUNT)
    .flatMap((part) => (isPlayerLabel(part) ? [part] : splitNameAndLabel(part)));
}

export function isPlayerLabel(part: string): boolean {
  return [POSITION_KEYWORDS, PLAYER_KEYWORDS].some((keywords) => isKeyword(part, keywords));
}

/** Joins a name that spans two cells. Any further text is a remark or another column. */
function readName(text: string, [first = "", second]: string[]): PlayerName {
  if (second === undefined) return parseFullName(first);
  if (text.includes(`${first}, ${second}`)) return parseFullName(`${first}, ${second}`);
  const separator = text.slice(text.indexOf(first) + first.length, text.lastIndexOf(second));
  const isSplitName = !first.includes(" ") && /^ ?[;,|] ?$/.test(separator);
  return parseFullName(isSplitName ? `${first} ${second}` : first);
}

export function parseListItem(itemText: string): ListItem {
  const text = removeDecoration(
    removePersonalDetails(itemText.replace(BULLET, "").replaceAll('"', "")),
  );
  const [prefix = "", leadingNumber, ordinalMark] = LEADING_NUMBER.exec(text) ?? [];
  const parts = splitParts(text.slice(prefix.length));
  const otherNumbers = parts.filter((part) => NUMBER_PART.test(part));
  const [firstPart = "", ...otherParts] = parts.filter(
    (part) => hasLetter(part) && !isPlayerLabel(part),
  );

  const hasShirtNumber = otherNumbers.length > 0 || (leadingNumber !== undefined && !ordinalMark);
  const trailingNumber = hasShirtNumber ? undefined : TRAILING_NUMBER.exec(firstPart)?.[1];
  const namePart = trailingNumber ? firstPart.replace(TRAILING_NUMBER, "") : firstPart;
  return {
    name: readName(text, [namePart, ...otherParts]),
    position: parts.find((part) => isKeyword(part, POSITION_KEYWORDS)),
    leadingNumber,
    hasOrdinalMark: ordinalMark !== undefined,
    otherNumbers: trailingNumber ? [trailingNumber] : otherNumbers,
    hasBullet: BULLET.test(itemText),
    // In "Kai Ng, parent: Ann", the role is another person's.
    isStaff:
      hasStaffTitle(firstPart) ||
      otherParts.some((part) => isStaffRole(part) && !text.includes(`${part}:`)),
  };
}
