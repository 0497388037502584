import {
  Button,
  EmptyState,
  ListScreen,
  PitchIllustration,
  Screen,
  Spinner,
  TextButton,
  XStack,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBackupImport } from "../../settings/data/use-backup-import";
import { useTeams } from "../use-teams";
import { ArchivedTeams } from "./archived-teams";
import { TeamCard } from "./team-card";

export function TeamListScreen(): ReactElement {
  const { t } = useTranslation("teams");
  const teams = useTeams();
  const { startImport, isReadingFile, importSheet } = useBackupImport();
  const newTeamAction = { label: t("list.newTeam"), onPress: () => router.navigate("/teams/new") };
  return (
    <>
      {teams.length === 0 ? (
        <Screen>
          <EmptyState
            illustration={<PitchIllustration />}
            title={t("list.emptyTitle")}
            message={t("list.emptyMessage")}
          >
            <Button {...newTeamAction} icon={Plus} />
            <XStack justifyContent="center" gap={8}>
              {isReadingFile && <Spinner />}
              <TextButton label={t("list.restoreBackup")} onPress={startImport} />
            </XStack>
          </EmptyState>
        </Screen>
      ) : (
        <ListScreen
          data={teams.filter((team) => !team.archived)}
          keyExtractor={(team) => team.id}
          renderItem={({ item, index }) => (
            <YStack paddingTop={index === 0 ? 0 : 12}>
              <TeamCard team={item} />
            </YStack>
          )}
          listFooter={<ArchivedTeams teams={teams.filter((team) => team.archived)} />}
          floatingAction={newTeamAction}
        />
      )}
      {importSheet}
    </>
  );
}
