import NativeDateTimePicker from "@react-native-community/datetimepicker";
import type { Language } from "@squadsheet/domain";
import { Button, Sheet, useIsNarrowLayout, useThemeColors, useThemeName } from "@squadsheet/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { resolveLanguage } from "../../i18n/languages";
import type { DateTimePickerProps } from "../types";
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from "./picker-value";

/** iOS takes the hour cycle from the locale, so each of these has a 24-hour clock. */
const PICKER_LOCALES: Record<Language, string> = {
  en: "en_GB",
  es: "es_ES",
  it: "it_IT",
  fr: "fr_FR",
  de: "de_DE",
  pt: "pt_PT",
};

/** The iOS date or time picker, in a sheet. */
export function DateTimeSheet({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const colors = useThemeColors();
  const themeName = useThemeName();
  const isNarrow = useIsNarrowLayout();
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" && !isNarrow ? "inline" : "spinner"}
        value={selectedDate}
        timeZoneName={PICKER_TIME_ZONE}
        locale={PICKER_LOCALES[resolveLanguage([i18n.language])]}
        themeVariant={themeName}
        accentColor={colors.primary}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button
        label={t("actions.done")}
        onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
      />
    </Sheet>
  );
}
