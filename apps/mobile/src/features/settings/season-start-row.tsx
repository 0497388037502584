import { getSeasonRange, toDeviceDate, toSeasonStart } from "@squadsheet/domain";
import { ListRow } from "@squadsheet/ui";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { useFormatDate } from "../../i18n/use-format-date";
import { useAppActions, useAppStore } from "../../store";
import { useCurrentTime } from "../matches/use-current-time";

/** Shows the current season's first day. Only the day and month of a picked date are kept. */
export function SeasonStartRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { DateTimePicker } = useAdapters();
  const { updateSettings } = useAppActions();
  const formatDate = useFormatDate();
  const seasonStart = useAppStore((state) => state.settings.seasonStart);
  const startDate = getSeasonRange(toDeviceDate(useCurrentTime()), seasonStart).from;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t("seasonStart")}
        detail={formatDate(startDate, "dayMonth")}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t("seasonStart")}
          value={startDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            updateSettings({ seasonStart: toSeasonStart(date) });
          }}
        />
      )}
    </>
  );
}
