import { formatDate, getLocalTime, type Language, type Match, type Team } from "@squadsheet/domain";

import { i18n } from "../i18n/i18n";
import { buildDateLine, buildFixtureLine } from "./match-lines";
import type { Message } from "./render-message";

export function buildPollMessage(
  match: Match,
  team: Team,
  pollLink: string,
  language: Language,
): Message {
  const t = i18n.getFixedT(language, "messages", "poll");
  const message: Message = [
    [
      { kind: "heading", text: t("title", { teamName: team.name }) },
      buildFixtureLine(match, language),
    ],
    [
      buildDateLine(match, language),
      { emoji: "⏰", text: t("kickoff", { time: getLocalTime(match.startsAt) }) },
    ],
    [{ text: t("instruction") }, { kind: "link", text: pollLink }],
  ];
  if (match.poll?.replyByDate) {
    const date = formatDate(match.poll.replyByDate, "long", language);
    message.push([{ emoji: "⏳", text: t("replyBy", { date }) }]);
  }
  return message;
}
