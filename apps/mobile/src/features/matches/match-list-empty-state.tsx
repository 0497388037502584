import { type Action, Button, EmptyState, PitchIllustration, TextButton } from "@squadsheet/ui";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface MatchListEmptyStateProps {
  hasTeam: boolean;
  newMatchAction: Action;
  importAction: Action;
}

export function MatchListEmptyState({
  hasTeam,
  newMatchAction,
  importAction,
}: MatchListEmptyStateProps): ReactElement {
  const { t } = useTranslation("matches");
  if (!hasTeam) {
    return (
      <EmptyState
        illustration={<PitchIllustration />}
        title={t("list.welcomeTitle")}
        message={t("list.welcomeMessage")}
      >
        <Button
          label={t("list.newTeam")}
          icon={Plus}
          onPress={() => router.navigate("/teams/new")}
        />
        <TextButton {...newMatchAction} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<PitchIllustration icon={CalendarDays} />}
      title={t("list.emptyTitle")}
      message={t("list.emptyMessage")}
    >
      <Button {...newMatchAction} icon={Plus} />
      <TextButton {...importAction} />
    </EmptyState>
  );
}
