import { format } from "date-fns/format";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { pt } from "date-fns/locale/pt";
import { parseISO } from "date-fns/parseISO";

import type { Language } from "../schemas";

const DEFAULT_PATTERNS = {
  long: "EEEE d MMMM",
  short: "EEE d MMM",
  shortWithYear: "EEE d MMM yyyy",
  dayMonth: "d MMMM",
  dayMonthYear: "d MMM yyyy",
  monthYear: "LLLL yyyy",
  month: "LLL",
  day: "d",
  weekday: "EEE",
};

const IBERIAN_PATTERNS = {
  ...DEFAULT_PATTERNS,
  long: "EEEE, d 'de' MMMM",
  dayMonth: "d 'de' MMMM",
  monthYear: "LLLL 'de' yyyy",
};

const GERMAN_PATTERNS = {
  ...DEFAULT_PATTERNS,
  long: "EEEE, d. MMMM",
  short: "EEE, d. MMM",
  shortWithYear: "EEE, d. MMM yyyy",
  dayMonth: "d. MMMM",
  dayMonthYear: "d. MMM yyyy",
};

const FORMATS = {
  en: { locale: enGB, patterns: DEFAULT_PATTERNS },
  es: { locale: es, patterns: IBERIAN_PATTERNS },
  it: { locale: it, patterns: DEFAULT_PATTERNS },
  fr: { locale: fr, patterns: DEFAULT_PATTERNS },
  de: { locale: de, patterns: GERMAN_PATTERNS },
  pt: { locale: pt, patterns: IBERIAN_PATTERNS },
};

export type DateStyle = keyof typeof DEFAULT_PATTERNS;

/** Formats a `YYYY-MM-DD` date. The result does not depend on the device's zone. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  const { locale, patterns } = FORMATS[language];
  return format(parseISO(date), patterns[style], { locale });
}
