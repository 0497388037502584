import { publishCallUp } from "@squadsheet/domain";
import { Button, Screen, Text } from "@squadsheet/ui";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { buildNoticeMessage } from "../../messages/notice-message";
import { NotFoundScreen } from "../../navigation/not-found-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { useRetainedRecord } from "../../navigation/use-retained-record";
import { useAppStore } from "../../store";
import { MatchStepper } from "../matches/match-stepper";
import { useCurrentTime } from "../matches/use-current-time";
import { MessagePreview } from "../sharing/message-preview";
import { selectPublication } from "./publication";
import { CloseFailureSheet, DeclinedPlayersSheet, MapLinkSheet } from "./publish-sheets";
import { usePublishCallUp } from "./use-publish-call-up";

export function NoticePreviewScreen({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation("callUps");
  const now = useCurrentTime();
  const publication = useRetainedRecord(
    useAppStore(useShallow((state) => selectPublication(state, matchId))),
  );
  const { closePollAndPublish, publishAndShare, isClosing, prompt, dismissPrompt } =
    usePublishCallUp(matchId);
  if (!publication) return <NotFoundScreen />;

  const previewMatch = publishCallUp(publication.match, { ...publication, now });
  const sheetProps = { onContinue: closePollAndPublish, onClose: dismissPrompt };
  return (
    <>
      <ScreenHeader title={t("notice.title")} />
      <Screen
        footer={
          <>
            {publication.match.poll?.state === "open" && (
              <Text variant="caption" textAlign="center">
                {t("notice.closesPoll")}
              </Text>
            )}
            <Button
              label={t("notice.publish")}
              icon={Share}
              isLoading={isClosing}
              onPress={closePollAndPublish}
            />
          </>
        }
      >
        <MatchStepper currentStep="notice" />
        <MessagePreview
          buildMessage={(language) => buildNoticeMessage(previewMatch, publication.team, language)}
        />
      </Screen>
      {prompt === "mapLink" && <MapLinkSheet {...sheetProps} venue={publication.venue} />}
      {prompt === "declinedPlayers" && (
        <DeclinedPlayersSheet {...sheetProps} publication={publication} />
      )}
      {prompt === "closeFailure" && (
        <CloseFailureSheet {...sheetProps} onPublishAnyway={publishAndShare} />
      )}
    </>
  );
}
