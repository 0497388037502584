import {
  computeRotation,
  getPublishedMatches,
  isUpcoming,
  type PublishedMatch,
  sortRotation,
  type Team,
} from "@squadsheet/domain";
import { Screen, Text, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useCurrentTime } from "../matches/use-current-time";
import { EmptyRangeState } from "./empty-states";
import { FilterBar } from "./filter-bar";
import { RangeChip } from "./range-chip";
import { RotationExportButton } from "./rotation-export-button";
import type { SortProps } from "./rotation-header";
import { RotationTable } from "./rotation-table";
import { TeamChip } from "./team-chip";
import type { RangeFilter } from "./use-range-filter";

function RotationNotes({ matches }: { matches: readonly PublishedMatch[] }): ReactElement {
  const { t } = useTranslation("history");
  const now = useCurrentTime();
  const upcomingCount = matches.filter((match) => isUpcoming(match, now)).length;
  return (
    <YStack gap={8} paddingHorizontal={4} paddingTop={12}>
      {upcomingCount > 0 && (
        <Text variant="caption">{t("rotation.upcoming", { count: upcomingCount })}</Text>
      )}
      <Text variant="caption">{t("rotation.explanation")}</Text>
    </YStack>
  );
}

interface RotationViewProps extends SortProps {
  team: Team;
  matches: readonly PublishedMatch[];
  rangeFilter: RangeFilter;
  onTeamChange: (teamId: string | undefined) => void;
}

export function RotationView({
  team,
  matches,
  rangeFilter,
  sort,
  onTeamChange,
  onSortChange,
}: RotationViewProps): ReactElement {
  const { range } = rangeFilter;
  const matchesInRange = getPublishedMatches(team, matches, range);
  const filterBar = (
    <FilterBar matchCount={matchesInRange.length}>
      <TeamChip team={team} onChange={onTeamChange} />
      <RangeChip {...rangeFilter} />
    </FilterBar>
  );

  if (matchesInRange.length === 0) {
    return (
      <Screen>
        <ScreenHeader />
        {filterBar}
        <EmptyRangeState view="rotation" team={team} onRangeChange={rangeFilter.setRange} />
      </Screen>
    );
  }

  const rotations = sortRotation(computeRotation(team, matchesInRange, range), sort);
  return (
    <>
      <ScreenHeader
        action={<RotationExportButton teamName={team.name} range={range} rotations={rotations} />}
      />
      <RotationTable
        rotations={rotations}
        sort={sort}
        filterBar={filterBar}
        notes={<RotationNotes matches={matchesInRange} />}
        onSortChange={onSortChange}
        onPlayerPress={(playerId) =>
          router.navigate({
            pathname: "/history/[teamId]/[playerId]",
            params: { teamId: team.id, playerId, ...range },
          })
        }
      />
    </>
  );
}
