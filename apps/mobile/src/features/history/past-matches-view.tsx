import {
  getPublishedMatches,
  isUpcoming,
  type PublishedMatch,
  sortByKickoff,
  type Team,
} from "@squadsheet/domain";
import { Screen } from "@squadsheet/ui";
import type { ReactElement } from "react";

import { ScreenHeader } from "../../navigation/screen-header";
import { useCurrentTime } from "../matches/use-current-time";
import { useTeams } from "../teams/use-teams";
import { EmptyRangeState, UpcomingOnlyState } from "./empty-states";
import { FilterBar } from "./filter-bar";
import { MonthList } from "./month-list";
import { RangeChip } from "./range-chip";
import { TeamChip } from "./team-chip";
import type { RangeFilter } from "./use-range-filter";

interface PastMatchesViewProps {
  /** Undefined selects all teams. */
  team: Team | undefined;
  matches: readonly PublishedMatch[];
  rangeFilter: RangeFilter;
  onTeamChange: (teamId: string | undefined) => void;
}

export function PastMatchesView({
  team,
  matches,
  rangeFilter,
  onTeamChange,
}: PastMatchesViewProps): ReactElement {
  const teams = useTeams();
  const now = useCurrentTime();
  const matchesInRange = (team ? [team] : teams).flatMap((visibleTeam) =>
    getPublishedMatches(visibleTeam, matches, rangeFilter.range),
  );
  const pastMatches = matchesInRange.filter((match) => !isUpcoming(match, now));

  const filterBar = (
    <FilterBar matchCount={pastMatches.length}>
      <TeamChip team={team} hasAllTeamsOption={teams.length > 1} onChange={onTeamChange} />
      <RangeChip {...rangeFilter} />
    </FilterBar>
  );

  function renderEmptyState(): ReactElement {
    const [nextMatch] = sortByKickoff(matchesInRange);
    if (nextMatch) return <UpcomingOnlyState nextMatchId={nextMatch.id} />;
    return <EmptyRangeState view="matches" team={team} onRangeChange={rangeFilter.setRange} />;
  }

  return (
    <>
      <ScreenHeader />
      {pastMatches.length > 0 ? (
        <MonthList matches={pastMatches} listHeader={filterBar} />
      ) : (
        <Screen>
          {filterBar}
          {renderEmptyState()}
        </Screen>
      )}
    </>
  );
}
