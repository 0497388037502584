import { getTeammates, type Player, type PlayerFormValues, type Team } from "@squadsheet/domain";
import { Banner, Button, Screen } from "@squadsheet/ui";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../../navigation/not-found-screen";
import { ScreenHeader } from "../../../navigation/screen-header";
import { useDiscardGuard } from "../../../navigation/use-discard-guard";
import { useRetainedRecord } from "../../../navigation/use-retained-record";
import { useAppActions } from "../../../store";
import { useTeam } from "../use-teams";
import { PlayerFields } from "./player-fields";
import { PlayerRemovalRows } from "./player-removal-rows";
import { usePlayerArchive } from "./use-player-archive";
import { usePlayerForm } from "./use-player-form";

function PlayerEditor({ team, player }: { team: Team; player: Player }): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const { savePlayers } = useAppActions();
  const { restorePlayer } = usePlayerArchive(team.id, player);
  const teammates = getTeammates(team, player.id);
  const form = usePlayerForm(teammates, player);
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  function returnToTeam(): void {
    router.dismissTo(`/teams/${team.id}`);
  }

  function closeEditor(): void {
    disableGuard();
    returnToTeam();
  }

  function savePlayer(values: PlayerFormValues): void {
    savePlayers(team.id, [{ ...player, ...values }]);
    closeEditor();
  }

  function restoreAndReturn(): void {
    restorePlayer();
    returnToTeam();
  }

  return (
    <Screen
      footer={<Button label={t("common:actions.save")} onPress={form.handleSubmit(savePlayer)} />}
    >
      <ScreenHeader title={t("player.editTitle")} />
      {player.archived && (
        <Banner
          tone="warning"
          icon={Archive}
          title={t("archivePlayer.bannerTitle")}
          message={t("archivePlayer.bannerMessage")}
          action={{ label: t("restore.action"), onPress: restoreAndReturn }}
        />
      )}
      <PlayerFields form={form} teammates={teammates} />
      <PlayerRemovalRows
        teamId={team.id}
        player={player}
        onArchived={returnToTeam}
        onDeleted={closeEditor}
      />
      {discardSheet}
    </Screen>
  );
}

interface PlayerEditorScreenProps {
  teamId: string;
  playerId: string;
}

export function PlayerEditorScreen({ teamId, playerId }: PlayerEditorScreenProps): ReactElement {
  const team = useTeam(teamId);
  const player = useRetainedRecord(team?.players.find(({ id }) => id === playerId));
  if (!team || !player) return <NotFoundScreen />;
  return <PlayerEditor key={playerId} team={team} player={player} />;
}
