import { groupRecords } from "../../group-records";
import type { Player } from "../../schemas";
import { splitWords } from "../input/keywords";
import { pairRecords } from "../pair-records";
import type { RosterEntry } from "./roster-entry";
import { splitName } from "./short-names";

/** `V`, `Vi.` or no last name */
const ABBREVIATED_LAST_NAME = /^\p{L}?$|\.$/u;

interface Identity<T = unknown> {
  record: T;
  shirtNumber?: number;
  firstWord: string;
  /** The whole name without spacing, accents and particles. */
  key: string;
  /** The name ends in an initial, or is a first name alone. */
  isAbbreviated: boolean;
}

function toIdentity<T extends RosterEntry>(record: T): Identity<T> {
  const { firstNameKey, lastNameKey, lastName } = splitName(record);
  return {
    record,
    shirtNumber: record.shirtNumber,
    firstWord: splitWords(record.displayName)[0] ?? "",
    key: firstNameKey + lastNameKey,
    isAbbreviated: ABBREVIATED_LAST_NAME.test(lastName),
  };
}

function isAbbreviationOf(short: Identity, long: Identity): boolean {
  return short.isAbbreviated && long.key.startsWith(short.key);
}

function haveCompatibleNames(left: Identity, right: Identity): boolean {
  return left.key === right.key || isAbbreviationOf(left, right) || isAbbreviationOf(right, left);
}

function isEitherNumberMissing(left: Identity, right: Identity): boolean {
  return left.shirtNumber === undefined || right.shirtNumber === undefined;
}

const IDENTITY_RULES: ((entry: Identity, player: Identity) => boolean)[] = [
  (entry, player) => entry.key === player.key && entry.shirtNumber === player.shirtNumber,
  (entry, player) =>
    entry.key === player.key && (isEitherNumberMissing(entry, player) || !entry.isAbbreviated),
  (entry, player) => haveCompatibleNames(entry, player) && entry.shirtNumber === player.shirtNumber,
  (entry, player) => haveCompatibleNames(entry, player) && isEitherNumberMissing(entry, player),
];

/** Returns, for each of `entries`, the player that it names. No player is returned twice. */
export function findExistingPlayers(
  entries: readonly RosterEntry[],
  players: readonly Player[],
): (Player | undefined)[] {
  // Longest key first, so that "Mia Vidal" pairs with "Mia Vi." rather than "Mia V.".
  const playerIdentities = players
    .map(toIdentity)
    .sort((left, right) => right.key.length - left.key.length);
  const playersByFirstWord = groupRecords(playerIdentities, ({ firstWord }) => firstWord);
  const identities = entries.map(toIdentity);
  const pairs = pairRecords<Identity, Identity<Player>>(
    identities,
    ({ firstWord }) => playersByFirstWord.get(firstWord),
    IDENTITY_RULES,
  );
  return identities.map((identity) => pairs.get(identity)?.record);
}
