import {
  createDraftMatch,
  createTeam,
  getMatchFormDefaults,
  type Language,
} from "@squadsheet/domain";

import { getDeviceTimeZone } from "../../i18n/device-time-zone";
import { i18n } from "../../i18n/i18n";
import { buildPollMessage } from "../../messages/poll-message";
import type { Message } from "../../messages/render-message";

/** Builds the real poll message for an example match, which is never stored. */
export function buildSampleMessage(pollLink: string, language: Language): Message {
  const t = i18n.getFixedT(language, "settings", "format");
  const now = new Date();
  const origin = { id: "sample", createdAt: now.toISOString() };
  const team = createTeam({ name: t("sampleTeam") }, origin);
  const match = createDraftMatch(
    { ...getMatchFormDefaults(team, [], now), opponent: t("sampleOpponent") },
    { ...origin, timeZone: getDeviceTimeZone() },
  );
  return buildPollMessage(match, team, pollLink, language);
}
