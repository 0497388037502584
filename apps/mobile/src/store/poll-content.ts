import { type AppData, getActivePlayers, getPlayerLabel, type Match } from "@squadsheet/domain";

import { getMatchTeam } from "./selectors";

/** Every value that a poll's upload is built from. */
export interface PollContent extends Pick<Match, "opponent" | "startsAt" | "homeAway"> {
  teamName: string;
  players: { id: string; label: string }[];
}

export function getPollContent(data: AppData, match: Match): PollContent {
  const team = getMatchTeam(data, match);
  return {
    opponent: match.opponent,
    startsAt: match.startsAt,
    homeAway: match.homeAway,
    teamName: team.name,
    players: getActivePlayers(team).map((player) => ({
      id: player.id,
      label: getPlayerLabel(player),
    })),
  };
}

export function isSamePollContent(left: PollContent, right: PollContent): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
