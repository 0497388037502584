import type { Match } from "@squadsheet/domain";

import { getPollContent } from "../store/poll-content";
import { findMatchByPollId } from "../store/selectors";
import { buildPollUpload } from "./poll-upload";
import type { SyncDependencies } from "./sync-dependencies";

export interface StartPollOptions {
  replyByDate?: string;
  /**
   * "Ask again": uploads the edited match as a new poll. Only a successful upload applies the edit,
   * replaces the current poll and clears the replies.
   */
  edit?: (match: Match) => Match;
}

const OWNER_SECRET_BYTE_COUNT = 32;

/** Resolves to null when the match takes no poll, or was deleted or cancelled during the upload. */
export async function startPoll(
  { store, client, crypto }: SyncDependencies,
  matchId: string,
  options: StartPollOptions = {},
): Promise<Match | null> {
  const state = store.getState();
  const storedMatch = state.matches[matchId];
  if (storedMatch?.status !== "draft" && storedMatch?.status !== "polling") return null;
  // The second tap of a double tap can follow a fast upload.
  if (storedMatch.status === "polling" && !options.edit) return storedMatch;

  const { replyByDate, edit = (unedited: Match): Match => unedited } = options;
  const match = edit(storedMatch);
  const { details, playerKeys } = buildPollUpload(state, match, {}, crypto);
  const ownerSecret = crypto.createRandomHex(OWNER_SECRET_BYTE_COUNT);
  const ownerHash = await crypto.computeSha256(ownerSecret);
  const { id } = await client.createPoll({ ...details, ownerHash });

  const syncedAt = new Date().toISOString();
  state.actions.attachPoll({
    match,
    content: getPollContent(state, match),
    poll: { id, ownerSecret, playerKeys, state: "open", syncedAt, replyByDate },
    edit,
  });
  // Stores the secret before the link is shared. `hasWriteFailed` reports a rejection.
  await Promise.allSettled([state.actions.flushWrites()]);
  return findMatchByPollId(store.getState(), id) ?? null;
}
