import { type DateStyle, formatDate } from "@squadsheet/domain";
import { useTranslation } from "react-i18next";

import { resolveLanguage } from "./languages";

/** Returns a function that formats a `YYYY-MM-DD` date in the interface language. */
export function useFormatDate(): (date: string, style: DateStyle) => string {
  const { i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  return (date, style) => formatDate(date, style, language);
}
