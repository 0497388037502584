import {
  buildMapLink,
  confirmDeclinedPlayers,
  getUnconfirmedDeclines,
  type Venue,
} from "@squadsheet/domain";
import { Button, MessageSheet, Text } from "@squadsheet/ui";
import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import UserX from "lucide-react-native/icons/user-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions } from "../../store";
import { useOpenLink } from "../venues/use-open-link";
import type { Publication } from "./publication";

interface PublishSheetProps {
  /** Resumes publishing or sharing. */
  onContinue: () => void;
  onClose: () => void;
}

export function MapLinkSheet({
  venue,
  onContinue,
  onClose,
}: PublishSheetProps & { venue: Venue }): ReactElement {
  const { t } = useTranslation("callUps");
  const { saveVenue } = useAppActions();
  const openLink = useOpenLink();

  function confirmLink(): void {
    saveVenue({ ...venue, isLinkConfirmed: true });
    onContinue();
  }

  return (
    <MessageSheet
      icon={MapPin}
      tone="warning"
      title={t("unconfirmedLink.title")}
      message={t("unconfirmedLink.message", { venueName: venue.name })}
      onClose={onClose}
    >
      <Button
        label={t("unconfirmedLink.check")}
        icon={ExternalLink}
        onPress={() => openLink(buildMapLink(venue))}
      />
      <Button label={t("unconfirmedLink.confirm")} variant="outlined" onPress={confirmLink} />
    </MessageSheet>
  );
}

export function DeclinedPlayersSheet({
  publication: { match, team, draft },
  onContinue,
  onClose,
}: PublishSheetProps & { publication: Publication }): ReactElement {
  const { t } = useTranslation("callUps");
  const { updateMatch } = useAppActions();
  // Fixed on opening, so that the coach confirms exactly the names that they have read.
  const [players] = useState(() => getUnconfirmedDeclines(draft, match, team));

  function returnToBuilder(): void {
    onClose();
    router.dismissTo(`/matches/${match.id}/call-up`);
  }

  function confirmPlayers(): void {
    const callUpDraft = confirmDeclinedPlayers(
      draft,
      players.map((player) => player.id),
    );
    updateMatch(match.id, (current) => ({ ...current, callUpDraft }));
    onContinue();
  }

  return (
    <MessageSheet
      icon={UserX}
      tone="warning"
      title={t("declined.title", { count: players.length })}
      message={t("declined.message", {
        playerNames: players.map((player) => player.displayName).join(", "),
      })}
      onClose={onClose}
    >
      <Button label={t("declined.back")} onPress={returnToBuilder} />
      <Button label={t("declined.confirm")} variant="outlined" onPress={confirmPlayers} />
    </MessageSheet>
  );
}

interface CloseFailureSheetProps extends PublishSheetProps {
  onPublishAnyway: () => void;
}

export function CloseFailureSheet({
  onContinue,
  onPublishAnyway,
  onClose,
}: CloseFailureSheetProps): ReactElement {
  const { t } = useTranslation(["callUps", "common", "polls"]);
  return (
    <MessageSheet
      icon={WifiOff}
      tone="warning"
      title={t("closeFailed.title")}
      message={t("closeFailed.message")}
      onClose={onClose}
    >
      <Button label={t("common:actions.retry")} onPress={onContinue} />
      <Button label={t("closeFailed.publishAnyway")} variant="outlined" onPress={onPublishAnyway} />
      <Text variant="caption" textAlign="center">
        {t("polls:status.closesOnline")}
      </Text>
    </MessageSheet>
  );
}
