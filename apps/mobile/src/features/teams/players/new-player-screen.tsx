import {
  getActivePlayers,
  getPlayerLabel,
  getTeammates,
  type Player,
  type Team,
  toPlayerFormInput,
} from "@squadsheet/domain";
import {
  Button,
  IconLabel,
  Screen,
  useAnnouncement,
  useIsNarrowLayout,
  XStack,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { NotFoundScreen } from "../../../navigation/not-found-screen";
import { ScreenHeader } from "../../../navigation/screen-header";
import { useDiscardGuard } from "../../../navigation/use-discard-guard";
import { useAppActions } from "../../../store";
import { useTeam } from "../use-teams";
import { PlayerFields } from "./player-fields";
import { usePlayerForm } from "./use-player-form";

/** Part of the footer, because a toast above the keyboard would cover the fields. */
function AddedPlayerLabel({ team, player }: { team: Team; player: Player }): ReactElement {
  const { t } = useTranslation("teams");
  const message = t("player.added", {
    label: getPlayerLabel(player),
    count: getActivePlayers(team).length,
  });
  useAnnouncement(message);
  return <IconLabel icon={CircleCheck} color="successText" label={message} />;
}

function NewPlayerForm({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const { crypto } = useAdapters();
  const { savePlayers } = useAppActions();
  const isNarrow = useIsNarrowLayout();
  // One id until the form is cleared, so that a double tap saves one player.
  const [playerId, setPlayerId] = useState(crypto.createUuid);
  const [lastAddedPlayer, setLastAddedPlayer] = useState<Player>();
  const teammates = getTeammates(team, playerId);
  const form = usePlayerForm(teammates);
  const { isDirty } = form.formState;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  /** Resolves to undefined when the input is invalid. */
  const savePlayer = form.handleSubmit((values): Player => {
    const player = { ...values, id: playerId, archived: false };
    savePlayers(team.id, [player]);
    return player;
  });

  function closeEditor(): void {
    disableGuard();
    router.dismissTo(`/teams/${team.id}`);
  }

  async function saveAndClose(): Promise<void> {
    if (await savePlayer()) closeEditor();
  }

  async function saveAndAddAnother(): Promise<void> {
    const player = await savePlayer();
    if (!player) return;
    setLastAddedPlayer(player);
    setPlayerId(crypto.createUuid());
    form.reset(toPlayerFormInput(), { keepFieldsRef: true });
    form.setFocus("displayName");
  }

  const closeAction =
    lastAddedPlayer && !isDirty
      ? { label: t("common:actions.done"), onPress: closeEditor }
      : { label: t("common:actions.save"), onPress: saveAndClose };

  const footer = (
    <>
      {lastAddedPlayer && <AddedPlayerLabel team={team} player={lastAddedPlayer} />}
      <XStack gap={8}>
        <YStack flex={1}>
          <Button
            label={t("player.saveAndAddAnother")}
            variant="tonal"
            isCompact={isNarrow}
            isFlexible
            onPress={saveAndAddAnother}
          />
        </YStack>
        <Button {...closeAction} isCompact={isNarrow} />
      </XStack>
    </>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title={t("player.newTitle")} />
      <PlayerFields form={form} teammates={teammates} autoFocus onNext={saveAndAddAnother} />
      {discardSheet}
    </Screen>
  );
}

export function NewPlayerScreen({ teamId }: { teamId: string }): ReactElement {
  const team = useTeam(teamId);
  return team ? <NewPlayerForm team={team} /> : <NotFoundScreen />;
}
