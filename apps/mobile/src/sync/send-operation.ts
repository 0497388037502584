import type { PendingOperation } from "@squadsheet/domain";
import { hasErrorCode } from "@squadsheet/poll-client";
import { shallow } from "zustand/vanilla/shallow";

import { findMatchByPollId } from "../store/selectors";
import { sendClose } from "./close-poll";
import { recordExpiry, recordVotes } from "./poll-responses";
import { buildPollUpload } from "./poll-upload";
import type { SyncDependencies } from "./sync-dependencies";
import type { SyncStatusStore } from "./sync-status";

async function sendUpdate(
  { store, client, crypto }: SyncDependencies,
  operation: PendingOperation,
): Promise<void> {
  const { pollId } = operation;
  const state = store.getState();
  const match = findMatchByPollId(state, pollId);
  if (!match?.poll) return;

  const { details, playerKeys } = buildPollUpload(state, match, match.poll.playerKeys, crypto);
  if (!shallow(playerKeys, match.poll.playerKeys)) {
    state.actions.updatePollMatch(pollId, (_, poll) => ({
      ...match,
      poll: { ...poll, playerKeys },
    }));
    // A vote for a key that the phone has lost could never be attributed to its player.
    await state.actions.flushWrites();
  }

  try {
    await client.updatePoll(operation, details);
  } catch (error) {
    if (!hasErrorCode(error, "closed")) throw error;
    recordVotes(store, pollId, await client.getVotes(operation), { isFinal: true });
  }
}

const SENDERS: Record<PendingOperation["kind"], typeof sendUpdate> = {
  update: sendUpdate,
  close: sendClose,
  delete: ({ client }, operation) => client.deletePoll(operation),
};

/** Sends `operation` and removes it from the queue. Rejects, leaving it queued, if a retry can help. */
export async function sendOperation(
  dependencies: SyncDependencies,
  statusStore: SyncStatusStore,
  operation: PendingOperation,
): Promise<void> {
  const { store } = dependencies;
  const { kind, pollId } = operation;
  const { flushWrites, completeOperation } = store.getState().actions;

  // The server must not get ahead of storage: a restart would restore a match without its poll.
  await flushWrites();
  if (store.getState().pendingOperations[pollId] !== operation) return;

  try {
    await SENDERS[kind](dependencies, operation);
  } catch (error) {
    if (hasErrorCode(error, "notFound")) {
      recordExpiry(store, pollId);
    } else if (hasErrorCode(error, "refused") || hasErrorCode(error, "closed")) {
      const refusal = { kind, matchId: findMatchByPollId(store.getState(), pollId)?.id };
      statusStore.setState(({ refusals }) => ({ refusals: [...refusals, refusal] }));
    } else {
      throw error;
    }
  }
  completeOperation(operation);
}
