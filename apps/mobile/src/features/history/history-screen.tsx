import { findLastUsedTeam, getInitialSort } from "@squadsheet/domain";
import { SCREEN_MARGIN, SegmentedControl, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { StatusScreen } from "../../navigation/status-screen";
import { useActiveTeams, useTeams } from "../teams/use-teams";
import { PastMatchesView } from "./past-matches-view";
import { RotationView } from "./rotation-view";
import { usePublishedMatches } from "./use-published-matches";
import { useRangeFilter } from "./use-range-filter";

const VIEWS = ["matches", "rotation"] as const;

function NoTeamScreen(): ReactElement {
  const { t } = useTranslation("history");
  return (
    <>
      <ScreenHeader />
      <StatusScreen
        icon={ChartNoAxesColumn}
        title={t("empty.noTeamTitle")}
        message={t("empty.noTeamMessage")}
        action={{ label: t("empty.newTeam"), onPress: () => router.navigate("/teams/new") }}
      />
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation("history");
  const teams = useTeams();
  const activeTeams = useActiveTeams();
  const matches = usePublishedMatches();
  const rangeFilter = useRangeFilter(matches);
  const [view, setView] = useState<(typeof VIEWS)[number]>("matches");
  const [teamId, setTeamId] = useState<string>();
  const [sort, setSort] = useState(getInitialSort("percentage"));

  const selectedTeam = teams.length === 1 ? teams[0] : teams.find((team) => team.id === teamId);
  // Rotation compares teammates, so it has no view of all teams.
  const rotationTeam = selectedTeam ?? findLastUsedTeam(activeTeams, matches) ?? teams[0];
  if (!rotationTeam) return <NoTeamScreen />;

  const viewProps = { matches, rangeFilter, onTeamChange: setTeamId };
  return (
    <YStack flex={1} backgroundColor="$background">
      <YStack paddingHorizontal={SCREEN_MARGIN} paddingVertical={4}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </YStack>
      {view === "matches" ? (
        <PastMatchesView {...viewProps} team={selectedTeam} />
      ) : (
        <RotationView {...viewProps} team={rotationTeam} sort={sort} onSortChange={setSort} />
      )}
    </YStack>
  );
}
