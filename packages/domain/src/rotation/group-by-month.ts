import { groupRecords } from "../group-records";
import { sortByKickoff } from "../matches";
import type { PublishedMatch } from "../schemas";
import { getLocalDate } from "../time";

/** Groups by the first date of the local month. Months and their matches are latest first. */
export function groupMatchesByMonth(
  matches: readonly PublishedMatch[],
): [monthStartDate: string, matches: PublishedMatch[]][] {
  const matchesByMonth = groupRecords(
    sortByKickoff(matches).reverse(),
    (match) => `${getLocalDate(match.startsAt).slice(0, 7)}-01`,
  );
  return [...matchesByMonth];
}
