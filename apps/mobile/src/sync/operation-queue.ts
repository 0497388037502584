import { hasErrorCode } from "@squadsheet/poll-client";
import { focusManager, onlineManager } from "@tanstack/react-query";

import { sendOperation } from "./send-operation";
import type { SyncDependencies } from "./sync-dependencies";
import type { SyncStatusStore } from "./sync-status";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Sends the pending operations one at a time, until the returned function stops it. */
export function startOperationQueue(
  dependencies: SyncDependencies,
  statusStore: SyncStatusStore,
): () => void {
  const { store } = dependencies;
  let isStopped = false;
  let isDraining = false;
  let isDrainRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendOperations(): Promise<void> {
    for (const operation of Object.values(store.getState().pendingOperations)) {
      if (isStopped) return;
      try {
        await sendOperation(dependencies, statusStore, operation);
      } catch (error) {
        // Any other failure may concern this operation alone, so it must not block the rest.
        if (hasErrorCode(error, "unreachable")) return;
      }
    }
  }

  function scheduleRetry(): void {
    if (isStopped || Object.keys(store.getState().pendingOperations).length === 0) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(drainQueue, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function drainQueue(): Promise<void> {
    isDrainRequested = true;
    if (isDraining) return;
    isDraining = true;
    clearTimeout(retryTimer);
    while (isDrainRequested) {
      isDrainRequested = false;
      await sendOperations();
    }
    isDraining = false;
    scheduleRetry();
  }

  function drainQueueIf(condition: boolean): void {
    if (condition) void drainQueue();
  }

  const unsubscribers = [
    store.subscribe((state, previous) =>
      drainQueueIf(state.pendingOperations !== previous.pendingOperations),
    ),
    // A socket that goes live shows that the server is back, which no network event reports.
    statusStore.subscribe(({ connections }) =>
      drainQueueIf(Object.values(connections).includes("live")),
    ),
    onlineManager.subscribe(drainQueueIf),
    focusManager.subscribe(drainQueueIf),
  ];
  void drainQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
