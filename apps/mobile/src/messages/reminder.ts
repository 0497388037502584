import { getLocalTime, type Language, type Match, type Team } from "@squadsheet/domain";

import type { Reminder } from "../adapters/types";
import { i18n } from "../i18n/i18n";

const REMINDER_LEAD_MS = 24 * 60 * 60 * 1000;

export function buildReminder(match: Match, team: Team, language: Language): Reminder {
  const t = i18n.getFixedT(language, "messages", "reminder");
  return {
    matchId: match.id,
    title: t("title"),
    body: t("body", {
      teamName: team.name,
      opponent: match.opponent,
      time: getLocalTime(match.startsAt),
    }),
    firesAt: new Date(Date.parse(match.startsAt) - REMINDER_LEAD_MS).toISOString(),
  };
}
