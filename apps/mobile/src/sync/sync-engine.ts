import type { Match } from "@squadsheet/domain";
import { PollRequestError } from "@squadsheet/poll-client";

import { closePoll } from "./close-poll";
import { createLiveVotes } from "./live-votes";
import { startOperationQueue } from "./operation-queue";
import { startReminders } from "./reminders";
import { startPoll, type StartPollOptions } from "./start-poll";
import type { SyncDependencies } from "./sync-dependencies";
import { createSyncStatusStore, type SyncStatusStore } from "./sync-status";

export interface SyncEngine {
  statusStore: SyncStatusStore;
  /** Starts live votes, the operation queue and reminders. Returns the function that stops them. */
  start: () => () => void;
  /** Resolves to the polling match, or to null when the upload failed and nothing has changed. */
  startPoll: (matchId: string, options?: StartPollOptions) => Promise<Match | null>;
  /** Resolves to the match with its final votes, or to null when the poll could not be closed. */
  closePoll: (matchId: string) => Promise<Match | null>;
  refreshVotes: (matchId: string) => Promise<boolean>;
  buildLink: (pollId: string) => string;
}

function convertRequestErrorToNull(error: unknown): null {
  if (error instanceof PollRequestError) return null;
  throw error;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const statusStore = createSyncStatusStore();
  const liveVotes = createLiveVotes(dependencies, statusStore);
  const uploadsByMatchId = new Map<string, Promise<Match | null>>();

  return {
    statusStore,

    start() {
      const stopFunctions = [
        liveVotes.start(),
        startOperationQueue(dependencies, statusStore),
        startReminders(dependencies),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },

    startPoll(matchId, options) {
      // A double tap shares the upload in flight.
      const upload =
        uploadsByMatchId.get(matchId) ??
        startPoll(dependencies, matchId, options)
          .catch(convertRequestErrorToNull)
          .finally(() => uploadsByMatchId.delete(matchId));
      uploadsByMatchId.set(matchId, upload);
      return upload;
    },

    closePoll: (matchId) => closePoll(dependencies, matchId).catch(convertRequestErrorToNull),
    refreshVotes: liveVotes.refreshVotes,
    buildLink: dependencies.client.buildLink,
  };
}
