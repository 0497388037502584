import { checkPollPreconditions, type PollPreconditionError } from "@squadsheet/domain";
import { useCallback, useState } from "react";

import { getMatchTeam, useAppStoreApi } from "../../store";
import { useStartPoll } from "../../sync";
import type { StartPollOptions } from "../../sync/start-poll";
import { useSharePoll } from "./use-share-poll";

export type PollStartError = PollPreconditionError | "uploadFailed";

interface PollLaunch {
  startAndSharePoll: (options: StartPollOptions) => Promise<void>;
  isStarting: boolean;
  error: PollStartError | undefined;
  clearError: () => void;
}

/** Checks the match, uploads its poll, calls `onStarted` and opens the share sheet. */
export function usePollLaunch(matchId: string, onStarted?: () => void): PollLaunch {
  const store = useAppStoreApi();
  const { startPoll, isStarting } = useStartPoll();
  const sharePoll = useSharePoll(matchId);
  const [error, setError] = useState<PollStartError>();

  async function startAndSharePoll(options: StartPollOptions): Promise<void> {
    const state = store.getState();
    const match = state.matches[matchId];
    if (!match) return;
    const preconditionError = checkPollPreconditions(
      options.edit?.(match) ?? match,
      getMatchTeam(state, match),
      new Date(),
    );
    setError(preconditionError);
    if (preconditionError) return;

    if (await startPoll(matchId, options)) {
      onStarted?.();
      await sharePoll();
    } else {
      setError("uploadFailed");
    }
  }

  return {
    startAndSharePoll,
    isStarting,
    error,
    clearError: useCallback(() => setError(undefined), []),
  };
}
