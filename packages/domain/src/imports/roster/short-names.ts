import { toComparisonKey } from "../input/keywords";
import type { PlayerName } from "./player-name";

/** Lower-case particles give no initial: "Jan van der Berg" is "Jan B.". */
const LEADING_PARTICLES = /^(?:(?:d[aeiou]s?|de[lnr]|della|l[ae]s?|los|v[ao]n|te[nr]?|zu) )+/;
/** Splits `O'Neill` into `O`, `'N`, `e` and so on. */
const LETTER_WITH_PUNCTUATION = /[^\p{L}\p{N}]*[\p{L}\p{N}]\p{M}*/gu;

export interface NameParts {
  firstName: string;
  lastName: string;
  firstNameKey: string;
  lastNameKey: string;
}

export function splitName({ displayName, firstName: knownFirstName }: PlayerName): NameParts {
  // An initial ends a name, so everything before it is the first name: "Juan Carlos G.".
  const beforeInitial = /^(.+) \p{L}\.?$/u.exec(displayName)?.[1];
  const firstName = knownFirstName ?? beforeInitial ?? displayName.replace(/ .*/, "");
  const lastName = displayName.slice(firstName.length).trim().replace(LEADING_PARTICLES, "");
  return {
    firstName,
    lastName,
    firstNameKey: toComparisonKey(firstName),
    lastNameKey: toComparisonKey(lastName),
  };
}

function countSharedCharacters(left: string, right = ""): number {
  let count = 0;
  while (count < left.length && left[count] === right[count]) count += 1;
  return count;
}

function toSortKey({ firstNameKey, lastNameKey }: NameParts): string {
  return `${firstNameKey} ${lastNameKey}`;
}

/** Maps each key to the length of the longest prefix that it shares with a different key. */
function measureSharedPrefixes(keys: string[]): Map<string, number> {
  // In sorted order, the longest shared prefix is with a neighbour.
  const sortedKeys = [...new Set(keys)].sort();
  return new Map(
    sortedKeys.map((key, index) => [
      key,
      Math.max(
        countSharedCharacters(key, sortedKeys[index - 1]),
        countSharedCharacters(key, sortedKeys[index + 1]),
      ),
    ]),
  );
}

function abbreviateLastName(lastName: string, letterCount: number): string {
  const letters = lastName.match(LETTER_WITH_PUNCTUATION) ?? [];
  return letters.length <= letterCount ? lastName : `${letters.slice(0, letterCount).join("")}.`;
}

/** "J. Hart" and "Player 12" would lose what identifies them. */
function canShorten({ firstName, lastName }: NameParts): boolean {
  return /^\p{L}/u.test(lastName) && !/^\p{L}$|\.$/u.test(firstName);
}

/**
 * Returns each of `names` as first name and initial. An initial gains letters until it differs
 * from the other `names` and from `reservedNames`: "Mia Vi." and "Mia Vo.".
 */
export function shortenNames(
  names: readonly PlayerName[],
  reservedNames: readonly PlayerName[] = [],
): string[] {
  const allParts = [...names, ...reservedNames].map(splitName);
  const sharedLengths = measureSharedPrefixes(allParts.map(toSortKey));
  return names.map(({ displayName }, index) => {
    const parts = allParts[index];
    if (!parts || !canShorten(parts)) return displayName;
    const sharedLength = sharedLengths.get(toSortKey(parts)) ?? 0;
    const letterCount = Math.max(1, sharedLength - parts.firstNameKey.length);
    return `${parts.firstName} ${abbreviateLastName(parts.lastName, letterCount)}`;
  });
}
