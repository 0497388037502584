import { type AppData, DEFAULT_SETTINGS } from "@squadsheet/domain";

import type { StorageAdapter } from "../../adapters/types";
import { derivePendingOperations } from "../pending-operations";
import { readStoredData } from "../persistence/read-stored-data";
import { assertValidChanges, listRecordChanges } from "../persistence/record-changes";
import { NewerFormatVersionError } from "../persistence/record-codec";
import { createRecordWriter, type RecordWriter } from "../persistence/record-writer";
import type { DataAccess } from "./data-access";

export interface StorageStatus {
  /** Only "ready" has data and accepts changes. "newerVersion" needs an app update. */
  hydration: "loading" | "failed" | "newerVersion" | "ready";
  /** Stored records that the state lacks because they could not be read. */
  unreadableRecordCount: number;
  /** True while a change is in memory only, because its write failed. */
  hasWriteFailed: boolean;
}

export interface StorageActions {
  /** Loads the stored data once. Call it again to retry after a failure. Never rejects. */
  hydrate: () => Promise<void>;
  /** Resolves when every change so far is stored, and rejects when the write fails. */
  flushWrites: () => Promise<void>;
  /** Starts a write of the unsaved changes. `hasWriteFailed` reports the result. */
  retryWrites: () => void;
  /** Atomic: on rejection, neither the state nor the stored data has changed. */
  replaceData: (data: AppData) => Promise<void>;
  /** Atomic. Keeps only the queue that deletes the polls from the server. */
  deleteAllData: () => Promise<void>;
}

export const EMPTY_DATA: AppData = {
  teams: {},
  matches: {},
  venues: {},
  settings: DEFAULT_SETTINGS,
  pendingOperations: {},
};

export function createStorageSlice(
  storage: StorageAdapter,
  getData: () => AppData,
  setState: (changes: Partial<AppData & StorageStatus>) => void,
): StorageActions & Pick<DataAccess, "commit"> {
  let writer: RecordWriter | undefined;
  let hydrationTask: Promise<void> | undefined;

  function getWriter(): RecordWriter {
    if (!writer) throw new Error('The store cannot be written before hydration is "ready"');
    return writer;
  }

  async function loadData(): Promise<void> {
    setState({ hydration: "loading" });
    const stored = await readStoredData(storage).catch((error: unknown) => {
      hydrationTask = undefined;
      setState({ hydration: error instanceof NewerFormatVersionError ? "newerVersion" : "failed" });
    });
    if (!stored) return;
    writer = createRecordWriter(storage, stored);
    setState({
      ...stored.data,
      hydration: "ready",
      unreadableRecordCount: stored.unreadableKeys.size,
    });
  }

  async function flushWrites(): Promise<void> {
    const write = getWriter().flush();
    const [{ status }] = await Promise.allSettled([write]);
    setState({ hasWriteFailed: status === "rejected" });
    return write;
  }

  function startWrite(): void {
    // `hasWriteFailed` reports the rejection.
    flushWrites().catch(() => undefined);
  }

  function applyData(previous: AppData, next: AppData): void {
    const changes = listRecordChanges(previous, next);
    assertValidChanges(changes);
    getWriter().enqueue(changes);
    setState(next);
    startWrite();
  }

  function deriveReplacement(data: AppData): AppData {
    const current = getData();
    const pendingOperations = { ...current.pendingOperations, ...data.pendingOperations };
    return derivePendingOperations(current, { ...data, pendingOperations });
  }

  async function replaceData(data: AppData): Promise<void> {
    const writtenData = deriveReplacement(data);
    await getWriter().replaceAll(listRecordChanges({}, writtenData), () => {
      // Derived again, because a poll can start or close during the write.
      applyData(writtenData, deriveReplacement(data));
      setState({ unreadableRecordCount: 0 });
    });
  }

  return {
    commit(changes) {
      const previous = getData();
      applyData(previous, derivePendingOperations(previous, { ...previous, ...changes }));
    },
    hydrate: () => (hydrationTask ??= loadData()),
    flushWrites,
    retryWrites: startWrite,
    replaceData,
    deleteAllData: () => replaceData(EMPTY_DATA),
  };
}
