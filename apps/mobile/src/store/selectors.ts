import type { AppData, Match, Team } from "@squadsheet/domain";

/** Every match in the store has its team: hydration withholds the others. */
export function getMatchTeam({ teams }: Pick<AppData, "teams">, match: Match): Team {
  const team = teams[match.teamId];
  if (!team) throw new Error(`Match ${match.id} refers to the missing team ${match.teamId}`);
  return team;
}

export function getTeamMatches({ matches }: AppData, teamId: string): Match[] {
  return Object.values(matches).filter((match) => match.teamId === teamId);
}

export function findMatchByPollId({ matches }: AppData, pollId: string): Match | undefined {
  return Object.values(matches).find((match) => match.poll?.id === pollId);
}

/** Picks the stored fields out of the state. Returns a new object, so it is no hook selector. */
export function pickAppData({
  teams,
  matches,
  venues,
  settings,
  pendingOperations,
}: AppData): AppData {
  return { teams, matches, venues, settings, pendingOperations };
}
