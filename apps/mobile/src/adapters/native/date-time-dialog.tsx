import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { DateTimePickerProps } from "../types";
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from "./picker-value";

/** Android's date or time dialog. */
export function DateTimeDialog({ mode, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const { t } = useTranslation();
  // Opening the dialog again resets its selection, so a re-render must not repeat the effect.
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const cancelDialog = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      positiveButton: { label: t("actions.done") },
      negativeButton: { label: t("actions.cancel") },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
