import type { Language } from "@squadsheet/domain";
import { Button, Screen, SectionHeader, YStack } from "@squadsheet/ui";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { buildCancellationMessage } from "../../messages/cancellation-message";
import type { Message } from "../../messages/render-message";
import { OpenLinkBanner } from "../polls/poll-banners";
import { MessagePreview } from "../sharing/message-preview";
import { useShare } from "../sharing/use-share";
import { MatchCard } from "./match-card";
import type { MatchOverview, MatchProps } from "./use-match";

export function CancelledMatchView({ match, team }: MatchProps<MatchOverview>): ReactElement {
  const { t } = useTranslation("matches");
  const { shareMessage } = useShare();
  const buildMessage = (language: Language): Message =>
    buildCancellationMessage(match, team, language);
  return (
    <Screen
      footer={
        <Button label={t("cancel.share")} icon={Share} onPress={() => shareMessage(buildMessage)} />
      }
    >
      <OpenLinkBanner matchId={match.id} />
      <YStack>
        <MatchCard match={match} team={team} />
        <SectionHeader title={t("cancel.previewTitle")} />
        <MessagePreview buildMessage={buildMessage} />
      </YStack>
    </Screen>
  );
}
