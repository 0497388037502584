import { groupMatches, type Match, MATCH_GROUPS, type MatchGroup } from "@squadsheet/domain";
import {
  flattenSections,
  IconButton,
  ListScreen,
  OptionSheet,
  RowFrame,
  Screen,
  SectionHeader,
  type SectionListItem,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../navigation/screen-header";
import { useActiveTeams } from "../teams/use-teams";
import { MatchListEmptyState } from "./match-list-empty-state";
import { MatchRow } from "./match-row";
import { PollingMatchCard } from "./polling-match-card";
import { TeamFilter } from "./team-filter";
import { useCurrentTime } from "./use-current-time";
import { useMatchesWhileFocused } from "./use-matches-while-focused";

function MatchListItem({ item }: { item: SectionListItem<MatchGroup, Match> }): ReactElement {
  const { t } = useTranslation("matches");
  if (item.type === "header") return <SectionHeader title={t(`groups.${item.section}`)} />;
  if (item.section === "polling") {
    return (
      <YStack paddingTop={item.isFirst ? 0 : 12}>
        <PollingMatchCard match={item.row} />
      </YStack>
    );
  }
  return (
    <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
      <MatchRow match={item.row} />
    </RowFrame>
  );
}

function openFixtureImport(teamId: string): void {
  router.navigate(`/teams/${teamId}/import-fixtures`);
}

export function MatchListScreen(): ReactElement {
  const { t } = useTranslation("matches");
  const teams = useActiveTeams();
  const matches = useMatchesWhileFocused();
  const now = useCurrentTime();
  const [filterTeamId, setFilterTeamId] = useState<string>();
  const [isChoosingImportTeam, setIsChoosingImportTeam] = useState(false);

  const filterTeam = teams.find((team) => team.id === filterTeamId);
  const visibleTeamIds = (filterTeam ? [filterTeam] : teams).map((team) => team.id);
  const groups = groupMatches(
    Object.values(matches).filter((match) => visibleTeamIds.includes(match.teamId)),
    now,
  );
  const items = flattenSections(
    MATCH_GROUPS.map((group) => [group, groups[group]] as const),
    (match) => match.id,
  );

  function startImport(): void {
    const [teamId, ...otherTeamIds] = visibleTeamIds;
    if (teamId && otherTeamIds.length === 0) openFixtureImport(teamId);
    else setIsChoosingImportTeam(true);
  }

  const hasTeam = teams.length > 0;
  const newMatchAction = {
    label: t("list.newMatch"),
    onPress: () =>
      router.navigate({ pathname: "/matches/new", params: { teamId: filterTeam?.id } }),
  };
  const importAction = { label: t("list.importFixtures"), onPress: startImport };
  const teamFilter = teams.length > 1 && (
    <TeamFilter teams={teams} teamId={filterTeam?.id} onChange={setFilterTeamId} />
  );

  return (
    <>
      <ScreenHeader action={hasTeam && <IconButton {...importAction} icon={CalendarArrowDown} />} />
      {items.length === 0 ? (
        <Screen>
          {teamFilter}
          <MatchListEmptyState
            hasTeam={hasTeam}
            newMatchAction={newMatchAction}
            importAction={importAction}
          />
        </Screen>
      ) : (
        <ListScreen
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => `${item.type}:${item.section}`}
          renderItem={({ item }) => <MatchListItem item={item} />}
          listHeader={teamFilter}
          floatingAction={newMatchAction}
        />
      )}
      {isChoosingImportTeam && (
        <OptionSheet
          title={t("list.importTeam")}
          options={teams.map((team) => ({ value: team.id, label: team.name }))}
          onChange={openFixtureImport}
          onClose={() => setIsChoosingImportTeam(false)}
        />
      )}
    </>
  );
}
