import { mergeVotes } from "@squadsheet/domain";
import type { Vote } from "@squadsheet/poll-client";

import type { AppStore } from "../store/app-store";

/** A poll becomes "closed" only together with its final votes, so a closed poll lacks none. */
export function recordVotes(
  store: AppStore,
  pollId: string,
  votes: Vote[],
  { isFinal = false } = {},
): void {
  store.getState().actions.updatePollMatch(pollId, (match, poll) => ({
    ...mergeVotes(match, votes),
    poll: { ...poll, state: isFinal ? "closed" : poll.state, syncedAt: new Date().toISOString() },
  }));
}

export function recordExpiry(store: AppStore, pollId: string): void {
  store.getState().actions.updatePollMatch(pollId, (match, poll) => ({
    ...match,
    poll: { ...poll, state: "expired" },
  }));
}
