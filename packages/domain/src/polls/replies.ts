import type { Answer, Match, Player, PlayerReplies, Reply } from "../schemas";

export type AnswerCounts = Record<Answer, number>;

/** The coach's reply overrides the family's. */
export function getEffectiveAnswer(replies: PlayerReplies | undefined): Answer {
  return (replies?.coach ?? replies?.family)?.answer ?? "none";
}

/** Whether the family answered after the coach's reply, and differently. */
export function hasReplyConflict(replies: PlayerReplies | undefined): boolean {
  const { coach, family } = replies ?? {};
  if (!coach || !family || family.answer === "none") return false;
  return family.answer !== coach.answer && isNewerReply(family, coach);
}

/** Whether the player is unavailable, or the family has said so since the coach's reply. */
export function hasDeclined(replies: PlayerReplies | undefined): boolean {
  if (getEffectiveAnswer(replies) === "unavailable") return true;
  return hasReplyConflict(replies) && replies?.family?.answer === "unavailable";
}

/** Whether the player is available, with no newer family answer to the contrary. */
export function isAvailable(replies: PlayerReplies | undefined): boolean {
  return getEffectiveAnswer(replies) === "available" && !hasReplyConflict(replies);
}

export function isNewerReply(reply: Reply, other: Reply): boolean {
  return Date.parse(reply.updatedAt) > Date.parse(other.updatedAt);
}

export function countAnswers(replies: Match["replies"], players: readonly Player[]): AnswerCounts {
  const counts = { available: 0, unavailable: 0, none: 0 };
  for (const player of players) counts[getEffectiveAnswer(replies[player.id])] += 1;
  return counts;
}

/** An undefined `reply` clears the coach's reply, so that the family's applies again. */
export function setCoachReply(match: Match, playerId: string, reply: Reply | undefined): Match {
  const playerReplies = { ...match.replies[playerId], coach: reply };
  return { ...match, replies: { ...match.replies, [playerId]: playerReplies } };
}
