import type { CallUp } from "../schemas";

export type PlayerOutcome = "calledUp" | "omitted" | "unavailable" | "noReply";

export function isInRoster(playerId: string, callUp: CallUp): boolean {
  return callUp.rosterSnapshot[playerId] !== undefined;
}

/** A player who was selected without being available has two outcomes, as in `computeRotation`. */
export function getPlayerOutcomes(playerId: string, callUp: CallUp): PlayerOutcome[] {
  const answer = callUp.rosterSnapshot[playerId];
  const outcomes: PlayerOutcome[] = [];
  if (callUp.selectedPlayerIds.includes(playerId)) outcomes.push("calledUp");
  else if (answer === "available") outcomes.push("omitted");
  if (answer === "unavailable") outcomes.push("unavailable");
  if (answer === "none") outcomes.push("noReply");
  return outcomes;
}
