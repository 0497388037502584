import type { SeasonStart } from "../schemas";
import { addDaysToDate, toDeviceDate } from "../time";

/** `YYYY-MM-DD` dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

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
