import { isUpcoming, sortByKickoff } from "../matches/schedule";
import { isInRoster } from "../rotation/player-outcomes";
import type { Match } from "../schemas";

/** Returns the earliest upcoming match that is not cancelled. */
export function findNextMatch(teamMatches: readonly Match[], now: Date): Match | undefined {
  return sortByKickoff(
    teamMatches.filter((match) => match.status !== "cancelled" && isUpcoming(match, now)),
  )[0];
}

export function countOpenPolls(teamMatches: readonly Match[]): number {
  return teamMatches.filter((match) => match.status === "polling" && match.poll?.state === "open")
    .length;
}

/** Whether a call-up's roster snapshot has the player, selected or not. */
export function isPlayerInHistory(teamMatches: readonly Match[], playerId: string): boolean {
  return teamMatches.some(({ callUp }) => callUp !== undefined && isInRoster(playerId, callUp));
}
