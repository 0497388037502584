import { toDeviceDate, toDeviceTime } from "@squadsheet/domain";
import { Banner } from "@squadsheet/ui";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useAppStore } from "../../store";
import { usePollSync } from "../../sync";
import { useCurrentTime } from "../matches/use-current-time";
import { usePollField } from "./use-poll-field";

interface PollBannerProps {
  matchId: string;
}

function OfflineBanner({ matchId }: PollBannerProps): ReactElement | null {
  const { t } = useTranslation("polls");
  const formatDate = useFormatDate();
  const today = toDeviceDate(useCurrentTime());
  const poll = useAppStore((state) => state.matches[matchId]?.poll);
  const pendingOperation = useAppStore((state) => poll && state.pendingOperations[poll.id]);
  if (!poll) return null;

  const syncedAt = new Date(poll.syncedAt);
  const date = toDeviceDate(syncedAt);
  const datePrefix = date === today ? "" : `${formatDate(date, "short")}, `;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t("status.lastUpdated", { time: datePrefix + toDeviceTime(syncedAt) })}
      message={pendingOperation && t("status.updatePending")}
    />
  );
}

/** Says why the replies of a polling match are not live. */
export function PollStatusBanner({ matchId }: PollBannerProps): ReactElement | null {
  const { t } = useTranslation("polls");
  const state = usePollField(matchId, "state");
  const { connection } = usePollSync(matchId);
  if (state === "closed")
    return (
      <Banner
        tone="neutral"
        icon={Lock}
        title={t("status.closed")}
        message={t("status.closedMessage")}
      />
    );
  if (state === "expired")
    return (
      <Banner
        tone="warning"
        icon={Link2Off}
        title={t("status.expired")}
        message={t("status.expiredMessage")}
      />
    );
  return connection === "offline" ? <OfflineBanner matchId={matchId} /> : null;
}

/** For a published or cancelled match: says that its poll has yet to be closed. */
export function OpenLinkBanner({ matchId }: PollBannerProps): ReactElement | null {
  const { t } = useTranslation("polls");
  if (usePollField(matchId, "state") !== "open") return null;
  return (
    <Banner
      tone="warning"
      icon={LockOpen}
      title={t("status.stillOpen")}
      message={t("status.closesOnline")}
    />
  );
}
