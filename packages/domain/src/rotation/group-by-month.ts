import { sortByKickoff } from "../matches";
import type { PublishedMatch } from "../schemas";
import { getLocalDate } from "../time";

/** Groups by the first date of the local month. Months and their matches are latest first. */
export function groupMatchesByMonth(
  matches: readonly PublishedMatch[],
): [monthStartDate: string, matches: PublishedMatch[]][] {
  const matchesByMonth = new Map<string, PublishedMatch[]>();
  for (const match of sortByKickoff(matches).reverse()) {
    const monthStartDate = `${getLocalDate(match.startsAt).slice(0, 7)}-01`;
    const monthMatches = matchesByMonth.get(monthStartDate) ?? [];
    monthMatches.push(match);
    matchesByMonth.set(monthStartDate, monthMatches);
  }
  return [...matchesByMonth];
}
