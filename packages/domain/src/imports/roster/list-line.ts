import { hasContent, removeDecoration } from "../input/input-text";
import { containsKeyword, isKeyword } from "../input/keywords";
import { isPlayerLabel, type ListItem, parseListItem } from "./list-item";
import { hasStaffTitle } from "./roster-entry";
import { HEADING_KEYWORDS, STANDALONE_HEADING_KEYWORDS } from "./roster-keywords";

/** Splits `Noah, Mateo and Kai` and `Noah / Kai`. */
const NAME_SEPARATOR = /[,;] ?| \/ | (?:and|y|e|et|und|&) (?=[^,;]*$)/;
/** `- Mia & Mila Vidal` */
const SIBLINGS = /^([-•*] |)(\p{Lu}\S*) (?:and|y|e|et|und|[&+]) (\p{Lu}\S*)(.*)/u;

export interface ListLine {
  /** The text before a colon that applies to all of `items`, such as "Defenders" or "Coaches". */
  label?: string;
  items: ListItem[];
}

function splitLabel(lineText: string): { label?: string; body: string } {
  const [, label = "", body = ""] = /^([^:]*):(.*)/.exec(removeDecoration(lineText)) ?? [];
  const isGroupLabel =
    isPlayerLabel(label) ||
    hasStaffTitle(label) ||
    containsKeyword(label, HEADING_KEYWORDS) ||
    isKeyword(label, STANDALONE_HEADING_KEYWORDS);
  return label && (isGroupLabel || !hasContent(body))
    ? { label, body: body.trim() }
    : { body: lineText };
}

/** Distinguishes "Noah B., Mateo R. and Kai N." from "García López, Juan Carlos" and "Finn Hart, 8, Forward". */
function isEnumeration(items: ListItem[], isFreeText: boolean): boolean {
  const hasUniformCase = [/^\p{Lu}/u, /^\p{Ll}/u].some((initial) =>
    items.every(({ name }) => initial.test(name.displayName)),
  );
  if (!hasUniformCase) return false;
  if (isFreeText && items.length > 2) return true;
  return items.every(
    ({ name: { displayName }, leadingNumber, otherNumbers }) =>
      leadingNumber !== undefined ||
      otherNumbers.length > 0 ||
      (displayName.includes(" ") && (isFreeText || displayName.endsWith("."))),
  );
}

/** Reads "Mia & Mila Vidal" as two names. */
function splitSiblings(itemText: string): string[] {
  const [, bullet, firstName, otherFirstName, lastName] = SIBLINGS.exec(itemText) ?? [];
  return firstName
    ? [firstName, otherFirstName].map((name) => `${bullet}${name}${lastName}`)
    : [itemText];
}

export function parseListLine(lineText: string, hasColumns: boolean): ListLine {
  const { label, body } = splitLabel(lineText);
  if (!hasContent(body)) return { label, items: [] };
  const itemTexts = /[,;]| \/ /.test(body) ? body.split(NAME_SEPARATOR).filter(hasContent) : [];
  const items = itemTexts.map(parseListItem);
  const isFreeText = !hasColumns || (items.length > 2 && !/;|,\S/.test(body));
  const hasSeveralNames =
    items.length > 1 && (label !== undefined || isEnumeration(items, isFreeText));
  return {
    label,
    items: (hasSeveralNames ? itemTexts : [body]).flatMap(splitSiblings).map(parseListItem),
  };
}
