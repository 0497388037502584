import { ImportError } from "../import-error";
import { removeDecoration } from "../input/input-text";
import { containsKeyword, isKeyword, YES_KEYWORDS } from "../input/keywords";
import type { Table, TableRow } from "../input/table";
import { isSkippedRow, type RowSource, type SkippedRow, skipRow } from "../skipped-row";
import {
  joinName,
  moveLastWordFirst,
  parseFullName,
  type PlayerName,
  removePersonalDetails,
} from "./player-name";
import { isChildNameHeader, isLastNameFirstHeader, type RosterField } from "./roster-columns";
import {
  hasStaffTitle,
  isMissingValue,
  isStaffRole,
  parseShirtNumber,
  type RosterEntry,
  validateEntry,
} from "./roster-entry";
import {
  HEADING_KEYWORDS,
  PLAYER_KEYWORDS,
  POSITION_KEYWORDS,
  STAFF_KEYWORDS,
} from "./roster-keywords";

type RosterTableRow = TableRow<RosterField>;

const NAME_FIELDS = ["firstName", "name", "lastName"] as const;
const YEAR = /\b20\d\d\b/;
const REMARKS = /\([^()]*\)/g;

function readName(row: RosterTableRow, header: RosterTableRow): PlayerName {
  const [firstName = "", name = "", lastName = ""] = NAME_FIELDS.map((field) => {
    const cell = row.getCell(field);
    return isMissingValue(cell)
      ? ""
      : removeDecoration(removePersonalDetails(cell.replace(REMARKS, "")));
  });
  if (name === "") return joinName(firstName, lastName);
  if (firstName && lastName) {
    const isParentName = isChildNameHeader(header.getCell("name")) && !name.includes(firstName);
    return isParentName ? parseFullName(name) : joinName(firstName, lastName);
  }
  // "Name" is the last name beside "Vorname", and "Nombre" the first name beside "Apellidos".
  if (firstName && !name.startsWith(`${firstName} `)) return joinName(firstName, name);
  if (lastName && !name.endsWith(` ${lastName}`)) return joinName(name, lastName);

  const fullName = parseFullName(name);
  const isReversed = !fullName.firstName && isLastNameFirstHeader(header.getCell("name"));
  return isReversed ? moveLastWordFirst(name) : fullName;
}

function readPosition(row: RosterTableRow): string | undefined {
  const position = row.getCell("position");
  if (!isMissingValue(position) && !isKeyword(position, PLAYER_KEYWORDS)) return position;
  return isKeyword(row.getCell("role"), POSITION_KEYWORDS) ? row.getCell("role") : undefined;
}

function joinCells(row: RosterTableRow, fields: readonly RosterField[]): string {
  return [...new Set(fields.map(row.getCell))].filter(Boolean).join(" ");
}

function isStaffRow(row: RosterTableRow): boolean {
  const name = joinCells(row, NAME_FIELDS);
  const roles = [row.getCell("role"), row.getCell("position"), row.getCell("shirtNumber")];
  return (
    [...roles, ...(name.match(REMARKS) ?? [])].some(isStaffRole) ||
    hasStaffTitle(name) ||
    isKeyword(row.getCell("isNonPlayer"), YES_KEYWORDS)
  );
}

function isSectionHeading(row: RosterTableRow): boolean {
  if (isKeyword(joinCells(row, NAME_FIELDS), HEADING_KEYWORDS)) return true;
  const hasOneCell = row.cells.filter(Boolean).length === 1;
  return (
    hasOneCell &&
    (isKeyword(row.text, STAFF_KEYWORDS) ||
      containsKeyword(row.text, HEADING_KEYWORDS) ||
      YEAR.test(row.text.replace(REMARKS, "")))
  );
}

/** Leaves out the other columns, which hold parents' names and addresses. */
function describeRow(row: RosterTableRow): RowSource {
  const text =
    joinCells(row, ["shirtNumber", ...NAME_FIELDS]) || joinCells(row, ["position", "role"]);
  return { lineNumber: row.lineNumber, text };
}

function readEntry(row: RosterTableRow, header: RosterTableRow): RosterEntry {
  const numberCell = row.getCell("shirtNumber");
  const shirtNumber = parseShirtNumber(numberCell);
  return {
    ...readName(row, header),
    shirtNumber,
    position: readPosition(row),
    hasUnreadableNumber: shirtNumber === undefined && !isMissingValue(numberCell),
  };
}

export function readRosterTable({
  header,
  rows,
}: Table<RosterField>): (RosterEntry | SkippedRow)[] {
  if (!NAME_FIELDS.some(header.getCell)) throw new ImportError({ code: "missingNameColumn" });
  let isStaffSection = false;
  return rows.map((row) => {
    if (isSkippedRow(row)) return row;
    if (isSectionHeading(row)) {
      isStaffSection = isStaffRole(row.text);
      return skipRow(row, "heading");
    }
    const entry = readEntry(row, header);
    if (entry.shirtNumber !== undefined) isStaffSection = false;
    const source = describeRow(row);
    return isStaffSection || isStaffRow(row)
      ? skipRow(source, "staff")
      : validateEntry(entry, source);
  });
}
