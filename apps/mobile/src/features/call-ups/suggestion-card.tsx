import { getSquadSize, type PlayerRotation, selectPlayers, suggestSquad } from "@squadsheet/domain";
import { Button, Icon, IconButton, Text, useShowToast, XStack, YStack } from "@squadsheet/ui";
import { selectionAsync } from "expo-haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions, useStoreSnapshot } from "../../store";
import type { MatchProps } from "../matches/use-match";
import type { DraftEditor } from "./use-call-up-draft";

interface SuggestionCardProps extends MatchProps, DraftEditor {
  rotations: readonly PlayerRotation[];
}

export function SuggestionCard({
  match,
  team,
  draft,
  updateDraft,
  rotations,
}: SuggestionCardProps): ReactElement {
  const { t } = useTranslation("callUps");
  const { saveTeam } = useAppActions();
  const showToast = useShowToast();
  const { matches } = useStoreSnapshot();
  const squadSize = useMemo(() => getSquadSize(team, Object.values(matches)), [team, matches]);

  function applySuggestion(): void {
    const { selectedPlayerIds } = draft;
    const playerIds = suggestSquad({
      rotations,
      replies: match.replies,
      selectedPlayerIds,
      squadSize,
    });
    updateDraft((current) => selectPlayers(current, playerIds));
    void selectionAsync();
    if (selectedPlayerIds.length >= squadSize) {
      showToast({ message: t("suggestion.alreadyFull") });
    } else if (playerIds.length < squadSize) {
      showToast({ message: t("suggestion.shortfall", { count: squadSize - playerIds.length }) });
    }
  }

  return (
    <YStack gap={10} padding={14} borderRadius="$card" backgroundColor="$primaryContainer">
      <XStack alignItems="center" gap={12}>
        <Icon icon={Scale} color="primaryText" size={24} />
        <YStack flex={1}>
          <Text variant="strong" color="$primaryText">
            {t("suggestion.title", { squadSize })}
          </Text>
          <Text variant="caption" color="$primaryText">
            {t("suggestion.message")}
          </Text>
        </YStack>
      </XStack>
      <XStack flexWrap="wrap" gap={10}>
        <XStack alignItems="center" borderRadius="$input" backgroundColor="$surface">
          <IconButton
            label={t("suggestion.decrease")}
            icon={Minus}
            isDisabled={squadSize <= 1}
            onPress={() => saveTeam({ ...team, squadSize: squadSize - 1 })}
          />
          <Text variant="button" minWidth={24} textAlign="center">
            {squadSize}
          </Text>
          <IconButton
            label={t("suggestion.increase")}
            icon={Plus}
            isDisabled={squadSize >= rotations.length}
            onPress={() => saveTeam({ ...team, squadSize: squadSize + 1 })}
          />
        </XStack>
        <Button label={t("suggestion.action")} isCompact isFlexible onPress={applySuggestion} />
      </XStack>
    </YStack>
  );
}
