import { MAX_NAME_LENGTH } from "../../schemas";
import { hasLetter } from "../input/input-text";
import { containsKeyword, foldCell, isKeyword, startsWithKeyword } from "../input/keywords";
import { type RowSource, type SkippedRow, skipRow } from "../skipped-row";
import { PLAYER_KEYWORDS, STAFF_KEYWORDS } from "./roster-keywords";

export interface ImportedPlayer {
  displayName: string;
  shirtNumber?: number;
  position?: string;
}

/** What the preview needs to know about a player. None of it is stored. */
export interface PlayerHints {
  /** The start of `displayName`, where the input separates first and last name. */
  firstName?: string;
  /** The player's number in a list numbered 1, 2, 3, which may or may not be a shirt number. */
  listNumber?: number;
  /** The input has a number for the player that is invalid or ambiguous. */
  hasUnreadableNumber?: boolean;
}

export type RosterEntry = ImportedPlayer & PlayerHints;

/** `7`, `#07`, `nr. 7`, or a spreadsheet's `'07` and `7.0` */
const SHIRT_NUMBER = /^'?(?:#|n[or°]?\.?)? ?0?(\d{1,2})(?:[.,]0*)?$/;
/** An empty cell, `-`, `n/a`, `tbc` */
const MISSING_VALUE = /^(?:[-–—?./]*|n\/?a|tb[acd]|none)$/;
/** Not a keyword, because only its full stop distinguishes it from the English "all". */
const ITALIAN_COACH_TITLE = /^all\./i;

export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE.test(cell.toLowerCase());
}

export function parseShirtNumber(cell: string): number | undefined {
  const digits = SHIRT_NUMBER.exec(foldCell(cell))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** "Assistant coach" and "Non-player" are staff. "Player, Admin" is a player. */
export function isStaffRole(role: string): boolean {
  return (
    (containsKeyword(role, STAFF_KEYWORDS) || ITALIAN_COACH_TITLE.test(role)) &&
    !role.split(/[,/&+]/).some((part) => isKeyword(part, PLAYER_KEYWORDS))
  );
}

/** "Coach Pat" has a staff title. "Tom Trainer" has a last name. */
export function hasStaffTitle(name: string): boolean {
  return startsWithKeyword(name, STAFF_KEYWORDS) || ITALIAN_COACH_TITLE.test(name);
}

export function validateEntry(entry: RosterEntry, source: RowSource): RosterEntry | SkippedRow {
  const { displayName, position = "" } = entry;
  if (!hasLetter(displayName)) return skipRow(source, "missingName");
  const isTooLong = Math.max(displayName.length, position.length) > MAX_NAME_LENGTH;
  return isTooLong ? skipRow(source, "nameTooLong") : entry;
}
