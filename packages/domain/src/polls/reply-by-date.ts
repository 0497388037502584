import type { Match } from "../schemas";

export function setReplyByDate(match: Match, replyByDate: string | undefined): Match {
  return match.poll ? { ...match, poll: { ...match.poll, replyByDate } } : match;
}
