import type { Team } from "@squadsheet/domain";
import { IconTile, RowGroup, SectionHeader, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ArchivedRow } from "../archived-row";
import { useTeamArchive } from "../use-team-archive";
import { useTeamSummary } from "./use-team-summary";

function ArchivedTeamRow({ team }: { team: Team }): ReactElement {
  const { restoreTeam } = useTeamArchive(team);
  return (
    <ArchivedRow
      leading={<IconTile icon={Shield} tone="neutral" size={40} />}
      title={team.name}
      subtitle={useTeamSummary(team)}
      onPress={() => router.navigate(`/teams/${team.id}`)}
      onRestore={restoreTeam}
    />
  );
}

export function ArchivedTeams({ teams }: { teams: readonly Team[] }): ReactElement | null {
  const { t } = useTranslation("teams");
  if (teams.length === 0) return null;
  return (
    <YStack>
      <SectionHeader title={t("list.archived")} />
      <RowGroup>
        {teams.map((team) => (
          <ArchivedTeamRow key={team.id} team={team} />
        ))}
      </RowGroup>
    </YStack>
  );
}
