import { type Team, type TeamFormValues, toTeamFormInput } from "@squadsheet/domain";
import { Banner, Button, ListScreen, Text, useShowToast } from "@squadsheet/ui";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { NotFoundScreen } from "../../../navigation/not-found-screen";
import { useDiscardGuard } from "../../../navigation/use-discard-guard";
import { useAppActions } from "../../../store";
import { useTeamArchive } from "../use-team-archive";
import { useTeam } from "../use-teams";
import { FixtureImportPrompt } from "./fixture-import-prompt";
import { EmptyRosterCard, RosterActions } from "./roster-actions";
import { listRosterItems, RosterListItem } from "./roster-list-item";
import { TeamFields } from "./team-fields";
import { TeamHeader } from "./team-header";
import { useTeamForm } from "./use-team-form";

function TeamEditor({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation("teams");
  const { updateTeam, deleteTeam } = useAppActions();
  const { restoreTeam } = useTeamArchive(team);
  const showToast = useShowToast();
  const form = useTeamForm(team);
  const { isDirty } = form.formState;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);
  const hasPlayers = team.players.length > 0;

  function saveChanges(values: TeamFormValues): void {
    updateTeam(team.id, (current) => ({ ...current, ...values }));
    form.reset(toTeamFormInput({ ...team, ...values }), { keepFieldsRef: true });
    Keyboard.dismiss();
    showToast({ message: t("team.saved") });
  }

  function confirmDeletion(): void {
    deleteTeam(team.id);
    showToast({ message: t("deleteTeam.deleted", { name: team.name }) });
    disableGuard();
    router.dismissTo("/teams");
  }

  const listHeader = (
    <>
      {team.archived && (
        <Banner
          tone="warning"
          icon={Archive}
          title={t("archiveTeam.bannerTitle")}
          message={t("archiveTeam.bannerMessage")}
          action={{ label: t("restore.action"), onPress: restoreTeam }}
        />
      )}
      {!hasPlayers && <EmptyRosterCard teamId={team.id} />}
      {!team.archived && <FixtureImportPrompt teamId={team.id} />}
      <TeamFields form={form} teamId={team.id} />
      {hasPlayers && <RosterActions team={team} />}
    </>
  );

  return (
    <>
      <TeamHeader team={team} onDelete={confirmDeletion} />
      <ListScreen
        data={listRosterItems(team)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => `${item.type}:${item.section}`}
        renderItem={({ item }) => <RosterListItem teamId={team.id} item={item} />}
        listHeader={listHeader}
        listFooter={
          team.players.some((player) => !player.archived) && (
            <Text variant="caption" textAlign="center">
              {t("roster.swipeHint")}
            </Text>
          )
        }
        footer={
          isDirty && <Button label={t("team.save")} onPress={form.handleSubmit(saveChanges)} />
        }
      />
      {discardSheet}
    </>
  );
}

export function TeamEditorScreen({ teamId }: { teamId: string }): ReactElement {
  const team = useTeam(teamId);
  return team ? <TeamEditor key={teamId} team={team} /> : <NotFoundScreen />;
}
