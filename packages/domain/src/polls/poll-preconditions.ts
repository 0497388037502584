import { addDays } from "date-fns/addDays";

import { type Match, MAX_DAYS_AHEAD, type Team } from "../schemas";
import { isActivePlayer } from "../teams";

type KickoffError = "kickoffPassed" | "kickoffTooDistant";

export type PollPreconditionError = KickoffError | "noActivePlayers";

export function checkPollKickoff(startsAt: string, now: Date): KickoffError | undefined {
  const kickoff = new Date(startsAt);
  if (kickoff <= now) return "kickoffPassed";
  return kickoff > addDays(now, MAX_DAYS_AHEAD) ? "kickoffTooDistant" : undefined;
}

/** Returns the reason why a poll cannot be uploaded, if there is one. */
export function checkPollPreconditions(
  match: Match,
  team: Team,
  now: Date,
): PollPreconditionError | undefined {
  return team.players.some(isActivePlayer)
    ? checkPollKickoff(match.startsAt, now)
    : "noActivePlayers";
}
