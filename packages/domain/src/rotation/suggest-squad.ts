import { findLastPublishedMatch } from "../call-ups";
import { isAvailable } from "../polls";
import type { Match, Team } from "../schemas";
import { comparePlayers, getActivePlayers, isActivePlayer } from "../teams";
import type { PlayerRotation } from "./compute-rotation";

const DEFAULT_SQUAD_SIZE = 10;

function getOmissionRate({ omissionCount, calledUpCount }: PlayerRotation): number {
  return omissionCount === 0 ? 0 : omissionCount / (omissionCount + calledUpCount);
}

/** Orders players so that whoever has been left out most comes first. */
export function compareSelectionPriority(left: PlayerRotation, right: PlayerRotation): number {
  return (
    right.omissionStreak - left.omissionStreak ||
    getOmissionRate(right) - getOmissionRate(left) ||
    left.calledUpCount - right.calledUpCount ||
    comparePlayers(left.player, right.player)
  );
}

/** Returns the team's chosen size, else that of its last call-up, and at most its roster's. */
export function getSquadSize(team: Team, matches: readonly Match[]): number {
  const squadSize =
    team.squadSize ??
    findLastPublishedMatch(team, matches)?.callUp.selectedPlayerIds.length ??
    DEFAULT_SQUAD_SIZE;
  return Math.min(squadSize, getActivePlayers(team).length);
}

interface SquadRequest {
  rotations: readonly PlayerRotation[];
  replies: Match["replies"];
  selectedPlayerIds: readonly string[];
  squadSize: number;
}

/** Keeps `selectedPlayerIds` and fills up to `squadSize` from the available players. */
export function suggestSquad({
  rotations,
  replies,
  selectedPlayerIds,
  squadSize,
}: SquadRequest): string[] {
  const candidateIds = rotations
    .filter(({ player }) => isActivePlayer(player) && !selectedPlayerIds.includes(player.id))
    .sort(compareSelectionPriority)
    .map(({ player }) => player.id)
    .filter((playerId) => isAvailable(replies[playerId]));
  const vacancyCount = Math.max(0, squadSize - selectedPlayerIds.length);
  return [...selectedPlayerIds, ...candidateIds.slice(0, vacancyCount)];
}
