import { MAX_ACTIVE_PLAYER_COUNT, MAX_SHIRT_NUMBER, type Player, type Team } from "../schemas";
import { compareText, foldText } from "../text";

type PlayerIdentity = Pick<Player, "displayName" | "shirtNumber">;

/** Returns the only text about a player that leaves the phone, such as `#7 Mateo R.`. */
export function getPlayerLabel({ displayName, shirtNumber }: PlayerIdentity): string {
  return shirtNumber === undefined ? displayName : `#${shirtNumber} ${displayName}`;
}

/** Orders by shirt number, then name. Players without a number come last. */
export function comparePlayers(left: PlayerIdentity, right: PlayerIdentity): number {
  const missingNumberRank = MAX_SHIRT_NUMBER + 1;
  return (
    (left.shirtNumber ?? missingNumberRank) - (right.shirtNumber ?? missingNumberRank) ||
    compareText(left.displayName, right.displayName)
  );
}

export function isActivePlayer(player: Player): boolean {
  return player.active && !player.archived;
}

/** Returns the players who take part in polls and call-ups, by shirt number. */
export function getActivePlayers(team: Team): Player[] {
  return team.players.filter(isActivePlayer).sort(comparePlayers);
}

/** Returns the players of `playerIds`, archived ones included, by shirt number. */
export function getPlayersById(team: Team, playerIds: readonly string[]): Player[] {
  return team.players.filter((player) => playerIds.includes(player.id)).sort(comparePlayers);
}

export type RosterConflict = "duplicateLabel" | "rosterFull";

/** Returns the reason why `player` cannot be active beside `teammates`, if there is one. */
export function findRosterConflict(
  player: PlayerIdentity,
  teammates: readonly Player[],
): RosterConflict | undefined {
  const activeTeammates = teammates.filter(isActivePlayer);
  const label = foldText(getPlayerLabel(player));
  if (activeTeammates.some((teammate) => foldText(getPlayerLabel(teammate)) === label)) {
    return "duplicateLabel";
  }
  return activeTeammates.length >= MAX_ACTIVE_PLAYER_COUNT ? "rosterFull" : undefined;
}

export function getTeammates(team: Team, playerId: string): Player[] {
  return team.players.filter((player) => player.id !== playerId);
}

/** Returns the distinct positions of the active players, in the order of their shirt numbers. */
export function listPositions(players: readonly Player[]): string[] {
  const activePlayers = players.filter(isActivePlayer).sort(comparePlayers);
  return [...new Set(activePlayers.flatMap((player) => player.position ?? []))];
}
