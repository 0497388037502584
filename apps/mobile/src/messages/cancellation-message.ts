import { formatDate, getLocalDate, type Language, type Match, type Team } from "@squadsheet/domain";

import { i18n } from "../i18n/i18n";
import type { Message } from "./render-message";

export function buildCancellationMessage(
  match: Pick<Match, "opponent" | "startsAt">,
  team: Team,
  language: Language,
): Message {
  const t = i18n.getFixedT(language, "messages", "cancellation");
  const date = formatDate(getLocalDate(match.startsAt), "long", language);
  return [
    [
      { kind: "heading", text: t("title", { teamName: team.name }) },
      { text: t("body", { opponent: match.opponent, date }) },
    ],
  ];
}
