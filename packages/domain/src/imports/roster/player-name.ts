import { normalizeLine } from "../../schemas/form-fields";
import type { RosterEntry } from "./roster-entry";

export type PlayerName = Pick<RosterEntry, "displayName" | "firstName">;

/** `Jr.`, `III` or an initial */
const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|\p{L})\.?$/iu;
/** `ann@example.com` or `<ann@example.com>`. The group is the separator before it. */
const EMAIL_ADDRESS = /(^|[\s,;|(])[^\s,;|(@]+@[^\s,;|)]+/g;
/** `12/03/2015`, `2015-03-12` */
const DATE = /\b\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b/g;
/** Seven or more digits: `+44 7700 900123`, `(555) 010-0100` */
const PHONE_NUMBER = /[+(]{0,2}\d(?:[ ./()-]{0,2}\d){6,}/g;

/** Removes email addresses, phone numbers and dates of birth. */
export function removePersonalDetails(text: string): string {
  return normalizeLine(
    text.replace(EMAIL_ADDRESS, "$1").replace(PHONE_NUMBER, "").replace(DATE, ""),
  );
}

export function joinName(firstName: string, lastName: string): PlayerName {
  if (firstName === "") return { displayName: lastName };
  return { displayName: `${firstName} ${lastName}`.trim(), firstName };
}

/** Reads "De Rossi Marco" as "Marco De Rossi". */
export function moveLastWordFirst(fullName: string): PlayerName {
  const words = fullName.split(" ");
  return joinName(words.slice(-1).join(""), words.slice(0, -1).join(" "));
}

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && word !== word.toLowerCase();
}

/** Puts the first name first where the spelling marks the last name: "Hart, Finn" and "HART Finn". */
export function parseFullName(fullName: string): PlayerName {
  const [beforeComma = "", afterComma, ...otherParts] = fullName.split(/ ?, ?/);
  if (afterComma && otherParts.length === 0 && !NAME_SUFFIX.test(afterComma)) {
    return joinName(afterComma, beforeComma);
  }
  const words = fullName.split(" ");
  const firstNameIndex = words.findIndex((word) => !isUpperCase(word));
  const lastName = words.slice(0, Math.max(0, firstNameIndex)).join(" ");
  const firstName = words.slice(firstNameIndex).join(" ");
  // Two capitals are a first name, as in "TJ Hart".
  const hasMarkedLastName =
    /\p{L}{3}/u.test(lastName) && /^\p{Lu}/u.test(firstName) && !NAME_SUFFIX.test(firstName);
  return hasMarkedLastName ? joinName(firstName, lastName) : { displayName: fullName };
}
