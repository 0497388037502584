import { Button, Text, useShowToast, XStack, YStack } from "@squadsheet/ui";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import QrCode from "lucide-react-native/icons/qr-code";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePollLink } from "../../sync";
import { PollQrSheet } from "./poll-qr-sheet";
import { useSharePoll } from "./use-share-poll";

interface PollLinkActionsProps {
  matchId: string;
  pollId: string;
}

export function PollLinkActions({ matchId, pollId }: PollLinkActionsProps): ReactElement {
  const { t } = useTranslation("polls");
  const pollLink = usePollLink(pollId);
  const sharePoll = useSharePoll(matchId);
  const showToast = useShowToast();
  const [isQrOpen, setIsQrOpen] = useState(false);

  async function copyLink(): Promise<void> {
    if (await setStringAsync(pollLink)) showToast({ message: t("link.copied") });
  }

  return (
    <YStack gap={8}>
      <XStack flexWrap="wrap" gap={8}>
        <Button
          label={t("link.share")}
          icon={Share}
          variant="outlined"
          isCompact
          isFlexible
          onPress={sharePoll}
        />
        <Button
          label={t("link.copy")}
          icon={Copy}
          variant="outlined"
          isCompact
          isFlexible
          onPress={copyLink}
        />
        <Button
          label={t("link.qr")}
          icon={QrCode}
          variant="outlined"
          isCompact
          isFlexible
          onPress={() => setIsQrOpen(true)}
        />
      </XStack>
      <Text variant="caption" fontSize={12} textAlign="center" numberOfLines={1}>
        {pollLink}
      </Text>
      {isQrOpen && <PollQrSheet pollLink={pollLink} onClose={() => setIsQrOpen(false)} />}
    </YStack>
  );
}
