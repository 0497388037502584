import type { PublishedMatch, SeasonStart } from "../schemas";
import { compareText } from "../text";
import { addDaysToDate, getLocalDate, toDeviceDate } from "../time";
import { type DateRange, isInRange } from "./date-range";

/** A start on 29 February falls on 1 March in other years. */
function getSeasonStartDate(year: number, { month, day }: SeasonStart): string {
  return toDeviceDate(new Date(year, month - 1, day));
}

/** Returns the season that contains `date`. */
export function getSeasonRange(date: string, seasonStart: SeasonStart): DateRange {
  const year = Number(date.slice(0, 4));
  const startYear = date >= getSeasonStartDate(year, seasonStart) ? year : year - 1;
  return {
    from: getSeasonStartDate(startYear, seasonStart),
    to: addDaysToDate(getSeasonStartDate(startYear + 1, seasonStart), -1),
  };
}

/** Returns the season of `today` and each season that has one of `matches`, latest first. */
export function listSeasons(
  matches: readonly PublishedMatch[],
  today: string,
  seasonStart: SeasonStart,
): DateRange[] {
  const seasons = [getSeasonRange(today, seasonStart)];
  for (const match of matches) {
    const date = getLocalDate(match.startsAt);
    const isListed = seasons.some((season) => isInRange(date, season));
    if (!isListed) seasons.push(getSeasonRange(date, seasonStart));
  }
  return seasons.sort((left, right) => compareText(right.from, left.from));
}

/** Returns `2026/27`, or `2027` for a season within one calendar year. */
export function formatSeasonYears({ from, to }: DateRange): string {
  const startYear = from.slice(0, 4);
  return to.startsWith(startYear) ? startYear : `${startYear}/${to.slice(2, 4)}`;
}

/** Returns the day and month of the `YYYY-MM-DD` `date`. */
export function toSeasonStart(date: string): SeasonStart {
  return { month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}
