import {
  buildMapLink,
  getLocalTime,
  getPlayersById,
  type Language,
  type Player,
  type PublishedMatch,
  type Settings,
  type Team,
} from "@squadsheet/domain";

import { i18n } from "../i18n/i18n";
import { getMessageLanguage } from "../i18n/languages";
import { buildDateLine, buildFixtureLine } from "./match-lines";
import { type Message, type MessageLine, renderMessage } from "./render-message";

function buildPlayerLine({ displayName, shirtNumber }: Player, index: number): MessageLine {
  const suffix = shirtNumber === undefined ? "" : ` (#${shirtNumber})`;
  return { text: `${index + 1}. ${displayName}${suffix}` };
}

export function buildNoticeMessage(match: PublishedMatch, team: Team, language: Language): Message {
  const t = i18n.getFixedT(language, "messages", "notice");
  const { meetAt, kit, venue, note, selectedPlayerIds } = match.callUp;
  const players = getPlayersById(team, selectedPlayerIds);
  const times = { meetTime: getLocalTime(meetAt), kickoffTime: getLocalTime(match.startsAt) };
  const message: Message = [
    [
      { kind: "heading", text: t("title", { teamName: team.name }) },
      buildFixtureLine(match, language),
    ],
    [
      buildDateLine(match, language),
      { emoji: "⏰", text: t("times", times) },
      { emoji: "📍", text: venue.address ? `${venue.name}, ${venue.address}` : venue.name },
      { kind: "link", text: buildMapLink(venue) },
      { emoji: "👕", text: t("kit", { kit }) },
    ],
    [
      { kind: "heading", text: t("squad", { playerCount: players.length }) },
      ...players.map(buildPlayerLine),
    ],
  ];
  if (note) message.push([{ text: note }]);
  return message;
}

/** Returns `match` with its `noticeText` generated from the current names, times and settings. */
export function regenerateNoticeText(
  match: PublishedMatch,
  team: Team,
  settings: Settings,
): PublishedMatch {
  const message = buildNoticeMessage(match, team, getMessageLanguage(settings));
  const noticeText = renderMessage(message, settings.messageFormat);
  return { ...match, callUp: { ...match.callUp, noticeText } };
}
