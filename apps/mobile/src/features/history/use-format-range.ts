import type { DateRange } from "@squadsheet/domain";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";

export function useFormatRange(): (range: DateRange) => string {
  const { t } = useTranslation("history");
  const formatDate = useFormatDate();
  return ({ from, to }) =>
    t("range.dates", {
      from: formatDate(from, "dayMonthYear"),
      to: formatDate(to, "dayMonthYear"),
    });
}
