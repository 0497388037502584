import {
  computeRotation,
  dateRangeSchema,
  getPlayerOutcomes,
  getPublishedMatches,
  isInRoster,
} from "@squadsheet/domain";
import { router } from "expo-router";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../navigation/not-found-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { StatusScreen } from "../../navigation/status-screen";
import { useAppStore } from "../../store";
import { MonthList } from "./month-list";
import { OutcomeBadges } from "./player-outcomes";
import { PlayerSummary } from "./player-summary";
import { usePublishedMatches } from "./use-published-matches";

export type PlayerSeasonParams = {
  teamId: string;
  playerId: string;
  /** Unvalidated ends of the date range. */
  from?: string;
  to?: string;
};

export function PlayerSeasonScreen({
  teamId,
  playerId,
  from,
  to,
}: PlayerSeasonParams): ReactElement {
  const { t } = useTranslation("history");
  const team = useAppStore((state) => state.teams[teamId]);
  const matches = usePublishedMatches();
  const range = dateRangeSchema.safeParse({ from, to }).data;
  if (!team || !range) return <NotFoundScreen />;

  const rotation = computeRotation(team, matches, range).find(
    ({ player }) => player.id === playerId,
  );
  if (!rotation) return <NotFoundScreen />;

  const playerMatches = getPublishedMatches(team, matches, range).filter(({ callUp }) =>
    isInRoster(playerId, callUp),
  );
  return (
    <>
      <ScreenHeader title={t("player.title")} />
      {playerMatches.length > 0 ? (
        <MonthList
          matches={playerMatches}
          renderBadge={({ callUp }) => (
            <OutcomeBadges outcomes={getPlayerOutcomes(playerId, callUp)} />
          )}
          listHeader={<PlayerSummary teamName={team.name} range={range} rotation={rotation} />}
        />
      ) : (
        <StatusScreen
          icon={CalendarSearch}
          title={t("empty.outOfRangeTitle")}
          message={t("player.emptyMessage", { player: rotation.player.displayName })}
          action={{ label: t("player.emptyAction"), onPress: () => router.dismissTo("/history") }}
        />
      )}
    </>
  );
}
