import { isPublished, sortByKickoff } from "../matches";
import type { CallUp, Match, Player, PublishedMatch, Team } from "../schemas";
import { comparePlayers, isActivePlayer } from "../teams";
import { getLocalDate } from "../time";
import { type DateRange, isInRange } from "./date-range";

export interface PlayerRotation {
  player: Player;
  calledUpCount: number;
  /** Matches where the player was active and not selected, whatever their answer. */
  notCalledCount: number;
  unavailableCount: number;
  noReplyCount: number;
  /** Matches where the player was available and not selected. */
  omissionCount: number;
  /** Omissions since the last call-up. An absence neither extends nor ends the streak. */
  omissionStreak: number;
}

/** Returns the published matches of `team` whose local date is in `range`, earliest first. */
export function getPublishedMatches(
  team: Team,
  matches: readonly Match[],
  range: DateRange,
): PublishedMatch[] {
  const matchesInRange = matches.filter(
    (match) => match.teamId === team.id && isInRange(getLocalDate(match.startsAt), range),
  );
  return sortByKickoff(matchesInRange.filter(isPublished));
}

function computePlayerRotation(player: Player, callUps: readonly CallUp[]): PlayerRotation {
  const rotation = {
    player,
    calledUpCount: 0,
    notCalledCount: 0,
    unavailableCount: 0,
    noReplyCount: 0,
    omissionCount: 0,
    omissionStreak: 0,
  };
  for (const { rosterSnapshot, selectedPlayerIds } of callUps) {
    const answer = rosterSnapshot[player.id];
    if (answer === undefined) continue;
    if (answer === "unavailable") rotation.unavailableCount += 1;
    if (answer === "none") rotation.noReplyCount += 1;
    if (selectedPlayerIds.includes(player.id)) {
      rotation.calledUpCount += 1;
      rotation.omissionStreak = 0;
      continue;
    }
    rotation.notCalledCount += 1;
    if (answer === "available") {
      rotation.omissionCount += 1;
      rotation.omissionStreak += 1;
    }
  }
  return rotation;
}

/** Returns the number of matches for which the player was in the roster. */
export function getRosterMatchCount(rotation: PlayerRotation): number {
  return rotation.calledUpCount + rotation.notCalledCount;
}

/** Returns the rounded call-up percentage, or null for a player with no match. */
export function getCallUpPercentage(rotation: PlayerRotation): number | null {
  const matchCount = getRosterMatchCount(rotation);
  return matchCount === 0 ? null : Math.round((rotation.calledUpCount * 100) / matchCount);
}

/**
 * Counts from roster snapshots alone, so that joining or leaving the team changes no other match.
 * Lists, by shirt number, the active players and everyone else who has a match in `range`.
 */
export function computeRotation(
  team: Team,
  matches: readonly Match[],
  range: DateRange,
): PlayerRotation[] {
  const callUps = getPublishedMatches(team, matches, range).map((match) => match.callUp);
  return [...team.players]
    .sort(comparePlayers)
    .map((player) => computePlayerRotation(player, callUps))
    .filter((rotation) => isActivePlayer(rotation.player) || getRosterMatchCount(rotation) > 0);
}
