import {
  type DateRange,
  formatSeasonYears,
  getLocalDate,
  getSeasonRange,
  sortByKickoff,
  type Team,
} from "@squadsheet/domain";
import {
  type Action,
  Button,
  EmptyState,
  IconTile,
  PitchIllustration,
  useIsNarrowLayout,
} from "@squadsheet/ui";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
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

interface EmptyViewStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

function EmptyViewState({ icon, title, message, action }: EmptyViewStateProps): ReactElement {
  // Below the filters of a small screen, the pitch would push the action out of view.
  const illustration = useIsNarrowLayout() ? (
    <IconTile icon={icon} tone="brand" size={56} isRound />
  ) : (
    <PitchIllustration icon={icon} />
  );
  return (
    <EmptyState illustration={illustration} title={title} message={message}>
      <Button {...action} />
    </EmptyState>
  );
}

interface EmptyRangeStateProps {
  view: keyof typeof VIEW_ICONS;
  /** Undefined selects all teams. */
  team: Team | undefined;
  onRangeChange: (range: DateRange) => void;
}

/** Offers the season of the latest published match of `team`, or else the Matches tab. */
export function EmptyRangeState({ view, team, onRangeChange }: EmptyRangeStateProps): ReactElement {
  const { t } = useTranslation("history");
  const formatDate = useFormatDate();
  const seasonStart = useAppStore((state) => state.settings.seasonStart);
  const teamMatches = usePublishedMatches().filter((match) => !team || match.teamId === team.id);
  const latestMatch = sortByKickoff(teamMatches).at(-1);
  if (!latestMatch) {
    return (
      <EmptyViewState
        icon={VIEW_ICONS[view]}
        title={t("empty.noCallUpTitle")}
        message={t(`empty.noCallUpMessage.${view}`)}
        action={{ label: t("empty.goToMatches"), onPress: () => router.navigate("/") }}
      />
    );
  }

  const latestDate = getLocalDate(latestMatch.startsAt);
  const season = getSeasonRange(latestDate, seasonStart);
  return (
    <EmptyViewState
      icon={CalendarSearch}
      title={t("empty.outOfRangeTitle")}
      message={t("empty.outOfRangeMessage", { date: formatDate(latestDate, "dayMonthYear") })}
      action={{
        label: t("empty.showSeason", { years: formatSeasonYears(season) }),
        onPress: () => onRangeChange(season),
      }}
    />
  );
}

export function UpcomingOnlyState({ nextMatchId }: { nextMatchId: string }): ReactElement {
  const { t } = useTranslation("history");
  return (
    <EmptyViewState
      icon={CalendarClock}
      title={t("empty.upcomingTitle")}
      message={t("empty.upcomingMessage")}
      action={{
        label: t("empty.openNextMatch"),
        onPress: () => router.navigate(`/matches/${nextMatchId}`),
      }}
    />
  );
}
