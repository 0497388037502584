import type { AppData, Match, MatchPoll } from "@squadsheet/domain";
import type { PollDetails } from "@squadsheet/poll-client";

import type { CryptoAdapter } from "../adapters/types";
import { getMessageLanguage } from "../i18n/languages";
import { buildMatchLabel } from "../messages/match-lines";
import { getPollContent } from "../store/poll-content";

type PlayerKeys = MatchPoll["playerKeys"];

const PLAYER_KEY_BYTE_COUNT = 12;

/**
 * Builds everything about a match that leaves the phone. The returned `playerKeys` holds every
 * entry of `existingKeys`, and a new random key for each active player who had none.
 */
export function buildPollUpload(
  data: AppData,
  match: Match,
  existingKeys: PlayerKeys,
  crypto: CryptoAdapter,
): { details: PollDetails; playerKeys: PlayerKeys } {
  const { startsAt, opponent, teamName, players } = getPollContent(data, match);
  const playerKeys = { ...existingKeys };
  const details = {
    matchLabel: buildMatchLabel(match, getMessageLanguage(data.settings)),
    startsAt,
    opponent,
    teamName,
    players: players.map(({ id, label }) => {
      playerKeys[id] ??= crypto.createRandomHex(PLAYER_KEY_BYTE_COUNT);
      return { key: playerKeys[id], label };
    }),
  };
  return { details, playerKeys };
}
