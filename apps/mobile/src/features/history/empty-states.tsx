import {
  type DateRange,
  formatSeasonYears,
  getLocalDate,
  getSeasonRange,
  sortByKickoff,
  type Team,
} from "@squadsheet/domain";
import { Button, EmptyState, PitchIllustration } from "@squadsheet/ui";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useAppStore } from "../../store";
import { usePublishedMatches } from "./use-published-matches";

const VIEW_ICONS = { matches: CalendarCheck, rotation: ChartNoAxesColumn };

interface EmptyRangeStateProps {
  view: keyof typeof VIEW_ICONS;
  /** Undefined selects all teams. */
  team: Team | undefined;
  onRangeChange: (range: DateRange) => void;
}

function NoCallUpState({ view }: Pick<EmptyRangeStateProps, "view">): ReactElement {
  const { t } = useTranslation("history");
  return (
    <EmptyState
      illustration={<PitchIllustration icon={VIEW_ICONS[view]} />}
      title={t("empty.noCallUpTitle")}
      message={t(`empty.noCallUpMessage.${view}`)}
    >
      <Button label={t("empty.goToMatches")} onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}

/** Offers the season of the latest published match of `team`, or else the Matches tab. */
export function EmptyRangeState({ view, team, onRangeChange }: EmptyRangeStateProps): ReactElement {
  const { t } = useTranslation("history");
  const formatDate = useFormatDate();
  const seasonStart = useAppStore((state) => state.settings.seasonStart);
  const teamMatches = usePublishedMatches().filter((match) => !team || match.teamId === team.id);
  const latestMatch = sortByKickoff(teamMatches).at(-1);
  if (!latestMatch) return <NoCallUpState view={view} />;

  const latestDate = getLocalDate(latestMatch.startsAt);
  const season = getSeasonRange(latestDate, seasonStart);
  return (
    <EmptyState
      illustration={<PitchIllustration icon={CalendarSearch} />}
      title={t("empty.outOfRangeTitle")}
      message={t("empty.outOfRangeMessage", { date: formatDate(latestDate, "dayMonthYear") })}
    >
      <Button
        label={t("empty.showSeason", { years: formatSeasonYears(season) })}
        onPress={() => onRangeChange(season)}
      />
    </EmptyState>
  );
}

export function UpcomingOnlyState({ nextMatchId }: { nextMatchId: string }): ReactElement {
  const { t } = useTranslation("history");
  return (
    <EmptyState
      illustration={<PitchIllustration icon={CalendarClock} />}
      title={t("empty.upcomingTitle")}
      message={t("empty.upcomingMessage")}
    >
      <Button
        label={t("empty.openNextMatch")}
        onPress={() => router.navigate(`/matches/${nextMatchId}`)}
      />
    </EmptyState>
  );
}
