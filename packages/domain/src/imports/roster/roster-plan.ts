import { MAX_ACTIVE_PLAYER_COUNT, type Player } from "../../schemas";
import { findRosterConflict, isActivePlayer, type RosterConflict } from "../../teams";
import { findExistingPlayers } from "./existing-players";
import type { ParsedRoster } from "./parse-roster";
import { moveLastWordFirst } from "./player-name";
import type { ImportedPlayer, RosterEntry } from "./roster-entry";
import { shortenNames } from "./short-names";

export interface RosterOptions {
  shouldShortenNames: boolean;
  hasLastNameFirst: boolean;
  shouldUseListNumbers: boolean;
}

/** The coach's changes in the preview. Both maps are keyed by index in `ParsedRoster.players`. */
export interface RosterChoices extends RosterOptions {
  editedPlayers: Record<number, ImportedPlayer>;
  selections: Record<number, boolean>;
}

export const DEFAULT_ROSTER_CHOICES: RosterChoices = {
  shouldShortenNames: true,
  hasLastNameFirst: false,
  shouldUseListNumbers: false,
  editedPlayers: {},
  selections: {},
};

export interface PlannedPlayer {
  index: number;
  player: ImportedPlayer;
  /** Only `new` players are imported. */
  status: "new" | "existing" | "deselected" | RosterConflict;
  existingPlayer?: Player;
  hasUnreadableNumber: boolean;
}

function toEntries({ players, playerHints }: ParsedRoster): RosterEntry[] {
  return players.map((player, index) => ({ ...player, ...playerHints[index] }));
}

function hasUnknownNameOrder({ displayName, firstName }: RosterEntry): boolean {
  return firstName === undefined && / [^ .]{2,}$/.test(displayName);
}

/** Returns the options worth offering for `roster`: the last two only where it is ambiguous. */
export function getRosterOptionNames(roster: ParsedRoster): (keyof RosterOptions)[] {
  const entries = toEntries(roster);
  const optionNames: (keyof RosterOptions)[] = ["shouldShortenNames"];
  if (entries.some(hasUnknownNameOrder)) optionNames.push("hasLastNameFirst");
  const hasShirtNumbers = entries.some((entry) => entry.shirtNumber !== undefined);
  if (!hasShirtNumbers && entries.some((entry) => entry.listNumber))
    optionNames.push("shouldUseListNumbers");
  return optionNames;
}

function applyOptions(entry: RosterEntry, options: RosterOptions): RosterEntry {
  return {
    ...entry,
    ...(options.hasLastNameFirst &&
      hasUnknownNameOrder(entry) &&
      moveLastWordFirst(entry.displayName)),
    ...(options.shouldUseListNumbers && { shirtNumber: entry.listNumber }),
  };
}

export function createImportedPlayer(player: ImportedPlayer, id: string): Player {
  return { ...player, id, active: true, archived: false };
}

/** Decides what becomes of each parsed player in a team that already has `teamPlayers`. */
export function planRosterImport(
  roster: ParsedRoster,
  teamPlayers: readonly Player[],
  choices: RosterChoices,
): PlannedPlayer[] {
  const entries = toEntries(roster).map(
    (entry, index): RosterEntry => choices.editedPlayers[index] ?? applyOptions(entry, choices),
  );
  const existingPlayers = findExistingPlayers(entries, teamPlayers);
  // By selecting a recognised name, the coach says that it is another child.
  const listedPlayers = new Set(existingPlayers.filter((_, index) => !choices.selections[index]));
  const unlistedPlayers = teamPlayers.filter((player) => !listedPlayers.has(player));
  const shortNames = choices.shouldShortenNames ? shortenNames(entries, unlistedPlayers) : [];
  const teammates = teamPlayers.filter(isActivePlayer);

  function getStatus(player: ImportedPlayer, index: number): PlannedPlayer["status"] {
    const isExisting = existingPlayers[index] !== undefined;
    const isSelected = choices.selections[index] ?? !isExisting;
    if (!isSelected) return isExisting ? "existing" : "deselected";
    // Checked first so that the rest of a long list is not compared with every teammate.
    if (teammates.length >= MAX_ACTIVE_PLAYER_COUNT) return "rosterFull";
    const unshortenedPlayer = entries[index] ?? player;
    return (
      findRosterConflict(player, teammates) ??
      findRosterConflict(unshortenedPlayer, teammates) ??
      "new"
    );
  }

  return entries.map(
    ({ displayName, shirtNumber, position, hasUnreadableNumber = false }, index) => {
      const player = choices.editedPlayers[index] ?? {
        displayName: shortNames[index] ?? displayName,
        shirtNumber,
        position,
      };
      const status = getStatus(player, index);
      if (status === "new") teammates.push(createImportedPlayer(player, String(index)));
      return { index, player, status, existingPlayer: existingPlayers[index], hasUnreadableNumber };
    },
  );
}
