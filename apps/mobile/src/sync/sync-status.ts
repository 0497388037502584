import type { PendingOperation } from "@squadsheet/domain";
import { createStore, type StoreApi } from "zustand/vanilla";

export type PollConnection = "live" | "connecting" | "offline";

/** A pending operation that the server refused, and that is not retried. */
export interface OperationRefusal {
  kind: PendingOperation["kind"];
  /** Undefined when the match has been deleted. */
  matchId: string | undefined;
}

interface SyncStatus {
  /** Keyed by poll id. */
  connections: Record<string, PollConnection | undefined>;
  refusals: OperationRefusal[];
}

/** The state of sync that is not stored on the device. */
export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({ connections: {}, refusals: [] }));
}
