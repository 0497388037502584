import { nextSaturday } from "date-fns/nextSaturday";

import type { HomeAway, Match, Team } from "../schemas";
import { getLocalTime, toDeviceDate } from "../time";
import type { MatchFormInput } from "./match-form";

const DEFAULT_KICKOFF_TIME = "10:00";

function sortByNewestCreation(matches: readonly Match[]): Match[] {
  return [...matches].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
}

/** Returns the team among `teams` with the most recently created match, else the first. */
export function findLastUsedTeam(
  teams: readonly Team[],
  matches: readonly Match[],
): Team | undefined {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const lastMatch = sortByNewestCreation(matches).find((match) => teamsById.has(match.teamId));
  return lastMatch ? teamsById.get(lastMatch.teamId) : teams[0];
}

export function getDefaultVenueId(team: Team | undefined, homeAway: HomeAway): string | undefined {
  return homeAway === "home" ? team?.defaultVenueId : undefined;
}

export function getMatchFormDefaults(
  team: Team,
  matches: readonly Match[],
  now: Date,
): MatchFormInput {
  const lastMatch = sortByNewestCreation(matches).find((match) => match.teamId === team.id);
  return {
    teamId: team.id,
    opponent: "",
    date: toDeviceDate(nextSaturday(now)),
    time: lastMatch ? getLocalTime(lastMatch.startsAt) : DEFAULT_KICKOFF_TIME,
    homeAway: "home",
    venueId: team.defaultVenueId ?? "",
    notes: "",
  };
}
