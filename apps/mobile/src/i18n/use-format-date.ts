import { type DateStyle, formatDate } from "@squadsheet/domain";
import { useTranslation } from "react-i18next";

import { resolveLanguage } from "./languages";

const HALF_YEAR_MS = 183 * 24 * 60 * 60 * 1000;

/** A date over half a year away is ambiguous without its year, which then replaces the weekday. */
function resolveStyle(date: string, style: DateStyle): DateStyle {
  const isDistant = Math.abs(Date.parse(date) - Date.now()) > HALF_YEAR_MS;
  return isDistant && (style === "short" || style === "weekday") ? "dayMonthYear" : style;
}

/** Returns a function that formats a `YYYY-MM-DD` date in the interface language. */
export function useFormatDate(): (date: string, style: DateStyle) => string {
  const { i18n } = useTranslation();
  const language = resolveLanguage([i18n.language]);
  return (date, style) => formatDate(date, resolveStyle(date, style), language);
}
