import { createTeam, type TeamFormValues } from "@squadsheet/domain";
import { Button, Screen, Text } from "@squadsheet/ui";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { ScreenHeader } from "../../../navigation/screen-header";
import { useDiscardGuard } from "../../../navigation/use-discard-guard";
import { useAppActions } from "../../../store";
import { TeamFields } from "./team-fields";
import { useTeamForm } from "./use-team-form";

export function NewTeamScreen(): ReactElement {
  const { t } = useTranslation("teams");
  const { crypto } = useAdapters();
  const { saveTeam } = useAppActions();
  // One id for the screen's lifetime, so that a double tap saves one team.
  const [teamId] = useState(crypto.createUuid);
  const form = useTeamForm();
  const { discardSheet, disableGuard } = useDiscardGuard(form.formState.isDirty);

  function addTeam(values: TeamFormValues): void {
    saveTeam(createTeam(values, { id: teamId, createdAt: new Date().toISOString() }));
    disableGuard();
    router.replace(`/teams/${teamId}`);
  }

  return (
    <Screen footer={<Button label={t("team.create")} onPress={form.handleSubmit(addTeam)} />}>
      <ScreenHeader title={t("list.newTeam")} />
      <TeamFields form={form} />
      <Text variant="caption">{t("team.newTeamHint")}</Text>
      {discardSheet}
    </Screen>
  );
}
