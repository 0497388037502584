import { type DateRange, formatSeasonYears, isSameRange } from "@squadsheet/domain";
import { Chip, OptionSheet } from "@squadsheet/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CustomRangeSheet } from "./custom-range-sheet";
import { useFormatRange } from "./use-format-range";
import type { RangeFilter } from "./use-range-filter";

const CUSTOM_RANGE_VALUE = "custom";

export function RangeChip({ range, seasons, setRange }: RangeFilter): ReactElement {
  const { t } = useTranslation("history");
  const formatRange = useFormatRange();
  const [openSheet, setOpenSheet] = useState<"seasons" | "customRange">();

  function formatSeason(season: DateRange): string {
    return t("range.season", { years: formatSeasonYears(season) });
  }

  function selectOption(value: string): void {
    const season = seasons.find(({ from }) => from === value);
    if (season) setRange(season);
    else setOpenSheet("customRange");
  }

  const isSeason = seasons.some((season) => isSameRange(season, range));
  const label = isSeason ? formatSeason(range) : formatRange(range);
  const seasonOptions = seasons.map((season) => ({
    value: season.from,
    label: formatSeason(season),
    description: formatRange(season),
  }));
  const customOption = {
    value: CUSTOM_RANGE_VALUE,
    label: t("range.custom"),
    description: isSeason ? undefined : label,
  };

  return (
    <>
      <Chip
        label={label}
        accessibleName={t("range.filter", { range: label })}
        hasMenu
        onPress={() => setOpenSheet("seasons")}
      />
      {openSheet === "seasons" && (
        <OptionSheet
          title={t("range.title")}
          options={[...seasonOptions, customOption]}
          value={isSeason ? range.from : CUSTOM_RANGE_VALUE}
          onChange={selectOption}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === "customRange" && (
        <CustomRangeSheet
          range={range}
          onChange={setRange}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
