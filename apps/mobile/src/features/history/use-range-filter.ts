import {
  type DateRange,
  getSeasonRange,
  isSameRange,
  listSeasons,
  type PublishedMatch,
  toDeviceDate,
} from "@squadsheet/domain";
import { useState } from "react";

import { useAppStore } from "../../store";
import { useCurrentTime } from "../matches/use-current-time";

export interface RangeFilter {
  range: DateRange;
  /** The selectable seasons, latest first. */
  seasons: DateRange[];
  setRange: (range: DateRange) => void;
}

export function useRangeFilter(matches: readonly PublishedMatch[]): RangeFilter {
  const seasonStart = useAppStore((state) => state.settings.seasonStart);
  const today = toDeviceDate(useCurrentTime());
  const currentSeason = getSeasonRange(today, seasonStart);
  // The current season is stored as undefined, so that it follows `today` and `seasonStart`.
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  return {
    range: selectedRange ?? currentSeason,
    seasons: listSeasons(matches, today, seasonStart),
    setRange: (range) => setSelectedRange(isSameRange(range, currentSeason) ? undefined : range),
  };
}
