import { checkPollPreconditions, type PollPreconditionError } from "@squadsheet/domain";
import { useNavigation } from "expo-router";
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
  const navigation = useNavigation();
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

    const pollingMatch = await startPoll(matchId, options);
    // The coach may have left the screen during a slow upload.
    if (!navigation.isFocused()) return;
    if (pollingMatch) {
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
