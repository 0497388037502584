import type { Match, Reply } from "../schemas";
import { isNewerReply } from "./replies";

/**
 * Stores the server's votes as family replies. The greater `updatedAt` wins in any arrival order.
 * Returns `match` itself when no vote is new, so that nothing is written or rendered again.
 */
export function mergeVotes(match: Match, votes: readonly (Reply & { playerKey: string })[]): Match {
  const playerIdsByKey = new Map(
    Object.entries(match.poll?.playerKeys ?? {}).map(([playerId, key]) => [key, playerId]),
  );
  let { replies } = match;
  for (const { playerKey, answer, updatedAt } of votes) {
    const playerId = playerIdsByKey.get(playerKey);
    if (playerId === undefined) continue;
    const family = { answer, updatedAt };
    const storedReply = replies[playerId]?.family;
    if (storedReply && !isNewerReply(family, storedReply)) continue;
    replies = { ...replies, [playerId]: { ...replies[playerId], family } };
  }
  return replies === match.replies ? match : { ...match, replies };
}
