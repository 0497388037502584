import {
  type DateRange,
  getPlayerLabel,
  getRosterMatchCount,
  type PlayerRotation,
} from "@squadsheet/domain";
import { BrandCard, IconLabel, Text } from "@squadsheet/ui";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutcomeCounters } from "./player-outcomes";
import { COLUMN_ICONS } from "./rotation-columns";
import { useFormatRange } from "./use-format-range";

interface PlayerSummaryProps {
  teamName: string;
  range: DateRange;
  rotation: PlayerRotation;
}

export function PlayerSummary({ teamName, range, rotation }: PlayerSummaryProps): ReactElement {
  const { t } = useTranslation("history");
  const formatRange = useFormatRange();
  const summary = t("player.summary", {
    calledUpCount: rotation.calledUpCount,
    count: getRosterMatchCount(rotation),
  });
  return (
    <>
      <BrandCard>
        <Text variant="label" color="$onBrandSurfaceMuted">
          {teamName}
        </Text>
        <Text role="heading" variant="title" color="$onBrandSurface">
          {getPlayerLabel(rotation.player)}
        </Text>
        <IconLabel icon={COLUMN_ICONS.calledUpCount} label={summary} color="onBrandSurfaceMuted" />
        <IconLabel icon={CalendarDays} label={formatRange(range)} color="onBrandSurfaceMuted" />
      </BrandCard>
      <OutcomeCounters rotation={rotation} />
      <Text variant="caption" paddingHorizontal={4}>
        {t("player.explanation")}
      </Text>
    </>
  );
}
