import { formatDate, getLocalDate, type Language, type Match } from "@squadsheet/domain";

import { i18n } from "../i18n/i18n";
import type { MessageLine } from "./render-message";

/** Returns the short title that families see, such as "vs Rivals FC". */
export function buildMatchLabel({ homeAway, opponent }: Match, language: Language): string {
  return i18n.getFixedT(language, "common")(`matchLabel.${homeAway}`, { opponent });
}

export function buildFixtureLine({ homeAway, opponent }: Match, language: Language): MessageLine {
  return { text: i18n.getFixedT(language, "messages")(`fixture.${homeAway}`, { opponent }) };
}

export function buildDateLine(match: Match, language: Language): MessageLine {
  const date = formatDate(getLocalDate(match.startsAt), "long", language);
  return { emoji: "📅", text: date.charAt(0).toUpperCase() + date.slice(1) };
}
