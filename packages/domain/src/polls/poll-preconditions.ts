import { addDays } from "date-fns/addDays";

import { type Match, MAX_DAYS_AHEAD, type Team } from "../schemas";
import { isActivePlayer } from "../teams";

export type PollPreconditionError = "noActivePlayers" | "kickoffPassed" | "kickoffTooDistant";

/** Returns the reason why a poll cannot be uploaded, if there is one. */
export function checkPollPreconditions(
  match: Match,
  team: Team,
  now: Date,
): PollPreconditionError | undefined {
  const kickoff = new Date(match.startsAt);
  if (!team.players.some(isActivePlayer)) return "noActivePlayers";
  if (kickoff <= now) return "kickoffPassed";
  return kickoff > addDays(now, MAX_DAYS_AHEAD) ? "kickoffTooDistant" : undefined;
}
