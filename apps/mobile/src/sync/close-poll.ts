import type { Match } from "@squadsheet/domain";
import { hasErrorCode, type PollCredentials } from "@squadsheet/poll-client";

import { recordExpiry, recordVotes } from "./poll-responses";
import type { SyncDependencies } from "./sync-dependencies";

/** Closes the poll on the server and stores its final votes. An expired poll counts as closed. */
export async function sendClose(
  { store, client }: SyncDependencies,
  credentials: PollCredentials,
): Promise<void> {
  try {
    recordVotes(store, credentials.pollId, await client.closePoll(credentials), { isFinal: true });
  } catch (error) {
    if (!hasErrorCode(error, "notFound")) throw error;
    recordExpiry(store, credentials.pollId);
  }
}

/** Resolves to the match with its final votes. Sends nothing unless its poll is open. */
export async function closePoll(
  dependencies: SyncDependencies,
  matchId: string,
): Promise<Match | null> {
  const { store } = dependencies;
  const poll = store.getState().matches[matchId]?.poll;
  if (poll?.state === "open") {
    await sendClose(dependencies, { pollId: poll.id, ownerSecret: poll.ownerSecret });
  }
  return store.getState().matches[matchId] ?? null;
}
