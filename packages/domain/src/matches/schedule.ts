import type { Match, PublishedMatch } from "../schemas";
import { getEndOfLocalDay, getLocalDate, toZonedTimestamp } from "../time";

/** A match stays upcoming until the end of its local day. */
export function isUpcoming(match: Pick<Match, "startsAt">, now: Date): boolean {
  return now <= getEndOfLocalDay(match.startsAt);
}

export function isPublished(match: Match): match is PublishedMatch {
  return match.callUp !== undefined;
}

/** Returns a copy of `matches`, earliest first. */
export function sortByKickoff<T extends Match>(matches: readonly T[]): T[] {
  return matches
    .map((match) => ({ match, kickoff: Date.parse(match.startsAt) }))
    .sort((left, right) => left.kickoff - right.kickoff)
    .map(({ match }) => match);
}

/** Returns the zoned timestamp of the local `time` on the day of `match`. */
export function toMatchDayTimestamp(match: Match, time: string): string {
  return toZonedTimestamp(getLocalDate(match.startsAt), time, match.timeZone);
}

export const MATCH_GROUPS = ["draft", "polling", "published", "past"] as const;

export type MatchGroup = (typeof MATCH_GROUPS)[number];

/** Upcoming groups are earliest first. `past` is latest first and includes cancelled matches. */
export function groupMatches(matches: readonly Match[], now: Date): Record<MatchGroup, Match[]> {
  const groups: Record<MatchGroup, Match[]> = { draft: [], polling: [], published: [], past: [] };
  for (const match of sortByKickoff(matches)) {
    const group = match.status === "cancelled" || !isUpcoming(match, now) ? "past" : match.status;
    groups[group].push(match);
  }
  groups.past.reverse();
  return groups;
}
