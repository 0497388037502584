import type { StorageAdapter } from "../../adapters/types";
import type { StoredData } from "./read-stored-data";
import type { RecordChange } from "./record-changes";
import { encodeGeneration, encodeRecord, TOMBSTONE } from "./record-codec";
import {
  buildKeyPrefix,
  listGenerations,
  parseGeneration,
  POINTER_KEY,
  REPLACEMENT_SUFFIX,
} from "./storage-keys";

export interface RecordWriter {
  /** Adds `changes` to the next batch. They stay there until a flush succeeds. */
  enqueue(changes: RecordChange[]): void;
  flush(): Promise<void>;
  /** Replaces every stored record atomically. `onReplaced` runs before any later write. */
  replaceAll(records: RecordChange[], onReplaced: () => void): Promise<void>;
}

export function createRecordWriter(storage: StorageAdapter, stored: StoredData): RecordWriter {
  let { generation, unreadableKeys } = stored;
  const unwrittenChanges = new Map<string, RecordChange>();
  let lastTask = removeObsoleteKeys(stored.obsoleteKeys);

  function runSerially(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function removeObsoleteKeys(keys: readonly string[]): Promise<void> {
    try {
      if (keys.length > 0) await storage.multiRemove(keys);
    } catch {
      // Hydration ignores these keys, and a later start-up or import removes them.
    }
  }

  function buildWritableKey({ kind, id }: RecordChange): string {
    let key = buildKeyPrefix(generation, kind) + id;
    while (unreadableKeys.has(key)) key += REPLACEMENT_SUFFIX;
    return key;
  }

  async function writeBatch(): Promise<void> {
    const batch = [...unwrittenChanges];
    if (batch.length === 0) return;
    const entries = batch.map(([key, { record }]): [string, string] => [key, encodeRecord(record)]);
    await storage.multiSet(entries);
    for (const [key, change] of batch) {
      // A record that changed again during the write stays for the next batch.
      if (unwrittenChanges.get(key) === change) unwrittenChanges.delete(key);
    }
    await removeObsoleteKeys(
      entries.filter(([, value]) => value === TOMBSTONE).map(([key]) => key),
    );
  }

  function writePointer(targetGeneration: number): Promise<void> {
    return storage.multiSet([[POINTER_KEY, String(targetGeneration)]]);
  }

  async function writeGeneration(nextGeneration: number, records: RecordChange[]): Promise<void> {
    const entries = encodeGeneration(nextGeneration, records);
    // A new installation has no pointer yet, and would take a partial import for its data.
    await writePointer(generation);
    try {
      if (entries.length > 0) await storage.multiSet(entries);
      await writePointer(nextGeneration);
    } catch (error) {
      // On iOS a rejected write can still take effect, so the pointer is restored first.
      await writePointer(generation);
      await removeObsoleteKeys(entries.map(([key]) => key));
      throw error;
    }
  }

  async function replaceGeneration(records: RecordChange[], onReplaced: () => void): Promise<void> {
    const oldKeys = (await storage.getAllKeys()).filter(
      (key) => parseGeneration(key) !== undefined,
    );
    // Skips the generation of an interrupted import, whose records must not join this one.
    const nextGeneration = Math.max(generation, ...listGenerations(oldKeys)) + 1;
    await writeGeneration(nextGeneration, records);
    generation = nextGeneration;
    unreadableKeys = new Set();
    unwrittenChanges.clear();
    onReplaced();
    await removeObsoleteKeys(oldKeys);
  }

  return {
    enqueue(changes) {
      for (const change of changes) unwrittenChanges.set(buildWritableKey(change), change);
    },
    flush: () => runSerially(writeBatch),
    replaceAll: (records, onReplaced) => runSerially(() => replaceGeneration(records, onReplaced)),
  };
}
