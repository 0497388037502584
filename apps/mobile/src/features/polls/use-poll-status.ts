import { toDeviceDate, toDeviceTime } from "@squadsheet/domain";
import type { Banner } from "@squadsheet/ui";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useAppStore } from "../../store";
import { usePollSync } from "../../sync";
import { useCurrentTime } from "../matches/use-current-time";
import { usePollField } from "./use-poll-field";

/** Describes why the replies of a polling match are not live. Undefined while they are. */
export function usePollStatus(matchId: string): ComponentProps<typeof Banner> | undefined {
  const { t } = useTranslation("polls");
  const formatDate = useFormatDate();
  const today = toDeviceDate(useCurrentTime());
  const pollState = usePollField(matchId, "state");
  const isOffline = usePollSync(matchId).connection === "offline";
  // Each live vote changes the poll, and must not re-render the caller.
  const offlinePoll = useAppStore((state) =>
    isOffline ? state.matches[matchId]?.poll : undefined,
  );
  const pendingOperation = useAppStore(
    (state) => offlinePoll && state.pendingOperations[offlinePoll.id],
  );

  if (pollState === "closed") {
    return {
      tone: "neutral",
      icon: Lock,
      title: t("status.closed"),
      message: t("status.closedMessage"),
    };
  }
  if (pollState === "expired") {
    return {
      tone: "warning",
      icon: Link2Off,
      title: t("status.expired"),
      message: t("status.expiredMessage"),
    };
  }
  if (!offlinePoll) return undefined;

  const syncedAt = new Date(offlinePoll.syncedAt);
  const date = toDeviceDate(syncedAt);
  const datePrefix = date === today ? "" : `${formatDate(date, "short")}, `;
  return {
    tone: "warning",
    icon: WifiOff,
    title: t("status.lastUpdated", { time: datePrefix + toDeviceTime(syncedAt) }),
    message: pendingOperation && t("status.updatePending"),
  };
}
