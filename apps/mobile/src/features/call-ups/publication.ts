import {
  type AppData,
  type CallUpDraft,
  getSelectedPlayers,
  getUnconfirmedDeclines,
  type Match,
  needsLinkConfirmation,
  type Team,
  type Venue,
} from "@squadsheet/domain";

import { getMatchTeam } from "../../store";

/** Everything that a call-up is published from. */
export interface Publication {
  match: Match;
  team: Team;
  draft: CallUpDraft;
  venue: Venue;
}

/** Undefined unless the match is polling and has a venue and at least one selected player. */
export function selectPublication(data: AppData, matchId: string): Publication | undefined {
  const match = data.matches[matchId];
  if (match?.status !== "polling" || !match.callUpDraft || !match.venueId) return undefined;
  const team = getMatchTeam(data, match);
  const venue = data.venues[match.venueId];
  const hasSelection = getSelectedPlayers(match.callUpDraft, team).length > 0;
  return venue && hasSelection ? { match, team, draft: match.callUpDraft, venue } : undefined;
}

export type RequiredConfirmation = "mapLink" | "declinedPlayers";

export function findRequiredConfirmation({
  match,
  team,
  draft,
  venue,
}: Publication): RequiredConfirmation | undefined {
  if (needsLinkConfirmation(venue)) return "mapLink";
  return getUnconfirmedDeclines(draft, match, team).length > 0 ? "declinedPlayers" : undefined;
}
