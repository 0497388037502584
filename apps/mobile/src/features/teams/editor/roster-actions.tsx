import { getActivePlayers, type Team } from "@squadsheet/domain";
import {
  Button,
  Card,
  PitchIllustration,
  SectionHeader,
  Text,
  XStack,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface RosterButtonsProps {
  teamId: string;
  isImportPrimary?: boolean;
}

function RosterButtons({ teamId, isImportPrimary }: RosterButtonsProps): ReactElement {
  const { t } = useTranslation("teams");
  return (
    <XStack flexWrap="wrap" gap={8}>
      <Button
        label={t("roster.addPlayer")}
        icon={UserPlus}
        variant="tonal"
        isCompact
        isFlexible
        onPress={() => router.navigate(`/teams/${teamId}/players/new`)}
      />
      <Button
        label={t("roster.importList")}
        icon={ClipboardList}
        variant={isImportPrimary ? "primary" : "outlined"}
        isCompact
        isFlexible
        onPress={() => router.navigate(`/teams/${teamId}/import-roster`)}
      />
    </XStack>
  );
}

/** The heading and the buttons above a roster that has players. */
export function RosterActions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation("teams");
  return (
    <YStack paddingBottom={12}>
      <SectionHeader title={t("roster.title", { playerCount: getActivePlayers(team).length })} />
      <RosterButtons teamId={team.id} />
    </YStack>
  );
}

export function EmptyRosterCard({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation("teams");
  return (
    <Card>
      <YStack alignItems="center" gap={8} paddingBottom={4}>
        <PitchIllustration />
        <Text role="heading" variant="heading" textAlign="center" marginTop={4}>
          {t("roster.emptyTitle")}
        </Text>
        <Text color="$textMuted" textAlign="center">
          {t("roster.emptyMessage")}
        </Text>
      </YStack>
      <RosterButtons teamId={teamId} isImportPrimary />
    </Card>
  );
}
