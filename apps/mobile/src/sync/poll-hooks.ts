import { useCallback } from "react";
import { useStore } from "zustand";

import { useAppStore } from "../store";
import type { SyncEngine } from "./sync-engine";
import { useSyncEngine } from "./sync-provider";
import type { OperationRefusal, PollConnection } from "./sync-status";
import { usePendingAction } from "./use-pending-action";

export function useStartPoll(): { startPoll: SyncEngine["startPoll"]; isStarting: boolean } {
  const [startPoll, isStarting] = usePendingAction(useSyncEngine().startPoll);
  return { startPoll, isStarting };
}

export function useClosePoll(): { closePoll: SyncEngine["closePoll"]; isClosing: boolean } {
  const [closePoll, isClosing] = usePendingAction(useSyncEngine().closePoll);
  return { closePoll, isClosing };
}

interface PollSync {
  /** Meaningful only while the match is polling and its poll is open. */
  connection: PollConnection;
  /** Resolves to false when the votes could not be fetched. */
  refreshVotes: () => Promise<boolean>;
  /** True during `refreshVotes` only, never during a background refetch. */
  isRefreshing: boolean;
}

/** An arriving vote does not re-render the caller. */
export function usePollSync(matchId: string): PollSync {
  const engine = useSyncEngine();
  const pollId = useAppStore((state) => state.matches[matchId]?.poll?.id);
  const connection = useStore(engine.statusStore, ({ connections }) =>
    pollId === undefined ? undefined : connections[pollId],
  );
  const [refreshVotes, isRefreshing] = usePendingAction(
    useCallback(() => engine.refreshVotes(matchId), [engine, matchId]),
  );
  return { connection: connection ?? "connecting", refreshVotes, isRefreshing };
}

/** For a handler that needs the link of a poll that it has just started. */
export function useBuildPollLink(): (pollId: string) => string {
  return useSyncEngine().buildLink;
}

export function usePollLink(pollId: string): string {
  return useBuildPollLink()(pollId);
}

interface OperationRefusals {
  /** The oldest refusal that the coach has not dismissed. */
  refusal: OperationRefusal | undefined;
  dismissRefusal: () => void;
}

export function useOperationRefusal(): OperationRefusals {
  const { statusStore } = useSyncEngine();
  const refusal = useStore(statusStore, ({ refusals }) => refusals[0]);
  const dismissRefusal = useCallback(
    () => statusStore.setState(({ refusals }) => ({ refusals: refusals.slice(1) })),
    [statusStore],
  );
  return { refusal, dismissRefusal };
}
