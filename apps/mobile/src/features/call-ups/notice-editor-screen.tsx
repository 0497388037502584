import { zodResolver } from "@hookform/resolvers/zod";
import {
  applyPublishedForm,
  callUpFormSchema,
  type CallUpFormValues,
  isPublished,
  type PublishedMatch,
  toPublishedFormInput,
} from "@squadsheet/domain";
import { Button, IconLabel, Screen, useShowToast } from "@squadsheet/ui";
import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { regenerateNoticeText } from "../../messages/notice-message";
import { NotFoundScreen } from "../../navigation/not-found-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { useDiscardGuard } from "../../navigation/use-discard-guard";
import { useAppActions, useAppStore } from "../../store";
import { type MatchProps, useMatch } from "../matches/use-match";
import { CallUpFields } from "./call-up-fields";

function NoticeEditor({ match, team }: MatchProps<PublishedMatch>): ReactElement {
  const { t } = useTranslation("callUps");
  const { updateMatch } = useAppActions();
  const settings = useAppStore((state) => state.settings);
  const showToast = useShowToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(callUpFormSchema),
    mode: "onChange",
    defaultValues: toPublishedFormInput(match),
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);

  function saveNotice(values: CallUpFormValues): void {
    updateMatch(match.id, (current) =>
      isPublished(current)
        ? regenerateNoticeText(applyPublishedForm(current, values), team, settings)
        : current,
    );
    showToast({ message: t("published.saved") });
    disableGuard();
    router.dismissTo(`/matches/${match.id}`);
  }

  return (
    <Screen footer={<Button label={t("published.save")} onPress={handleSubmit(saveNotice)} />}>
      <ScreenHeader title={t("published.editTitle")} />
      <CallUpFields control={control} />
      <IconLabel icon={Lock} label={t("published.editHint")} />
      {discardSheet}
    </Screen>
  );
}

export function NoticeEditorScreen({ matchId }: { matchId: string }): ReactElement {
  const matchProps = useMatch(matchId);
  if (!matchProps || !isPublished(matchProps.match)) return <NotFoundScreen />;
  return <NoticeEditor match={matchProps.match} team={matchProps.team} />;
}
