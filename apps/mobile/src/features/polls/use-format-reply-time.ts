import { addDaysToDate, toDeviceDate, toDeviceTime } from "@squadsheet/domain";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useCurrentTime } from "../matches/use-current-time";

const MINUTE_MS = 60_000;

/** Returns a function that formats an instant relative to now, such as "2 min ago". */
export function useFormatReplyTime(): (timestamp: string) => string {
  const { t } = useTranslation("polls");
  const formatDate = useFormatDate();
  const now = useCurrentTime();
  return (timestamp) => {
    const instant = new Date(timestamp);
    const minuteCount = Math.floor((now.getTime() - instant.getTime()) / MINUTE_MS);
    if (minuteCount < 1) return t("time.justNow");
    if (minuteCount < 60) return t("time.minutesAgo", { minuteCount });

    const date = toDeviceDate(instant);
    const today = toDeviceDate(now);
    if (date === today) return t("time.today", { time: toDeviceTime(instant) });
    return date === addDaysToDate(today, -1) ? t("time.yesterday") : formatDate(date, "short");
  };
}
