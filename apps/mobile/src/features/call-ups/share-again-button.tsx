import { isUpcoming, needsLinkConfirmation } from "@squadsheet/domain";
import { Button } from "@squadsheet/ui";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../store";
import type { MatchOverview } from "../matches/use-match";
import { MapLinkSheet } from "./publish-sheets";
import { useShareNotice } from "./use-share-notice";

export function ShareAgainButton({ match }: { match: MatchOverview }): ReactElement {
  const { t } = useTranslation("callUps");
  const shareNotice = useShareNotice(match.id);
  const venue = useAppStore((state) => match.callUp && state.venues[match.callUp.venue.id]);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestShare(): void {
    // An edit of the saved venue gives an upcoming match's notice a new link.
    if (venue && needsLinkConfirmation(venue) && isUpcoming(match, new Date()))
      setIsConfirming(true);
    else void shareNotice();
  }

  function closeSheetAndShare(): void {
    setIsConfirming(false);
    void shareNotice();
  }

  return (
    <>
      <Button label={t("published.shareAgain")} icon={Share} onPress={requestShare} />
      {isConfirming && venue && (
        <MapLinkSheet
          venue={venue}
          onContinue={closeSheetAndShare}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
