import {
  type AppData,
  type CollectionKind,
  FORMAT_VERSION,
  parseRecord,
  type RecordKind,
  type RecordTypes,
} from "@squadsheet/domain";
import { z } from "zod";

export interface RecordChange {
  kind: RecordKind;
  id: string;
  /** Undefined for a deleted record. */
  record: RecordTypes[RecordKind] | undefined;
}

const COLLECTION_KINDS: CollectionKind[] = ["teams", "venues", "matches", "pendingOperations"];

function listCollectionChanges(
  kind: CollectionKind,
  previous: Partial<AppData>,
  next: AppData,
): RecordChange[] {
  const previousRecords = previous[kind] ?? {};
  const nextRecords = next[kind];
  if (previousRecords === nextRecords) return [];
  return [...new Set([...Object.keys(previousRecords), ...Object.keys(nextRecords)])]
    .filter((id) => previousRecords[id] !== nextRecords[id])
    .map((id) => ({ kind, id, record: nextRecords[id] }));
}

/** Compares by identity: records are immutable, so an untouched one is the same object. */
export function listRecordChanges(previous: Partial<AppData>, next: AppData): RecordChange[] {
  const changes = COLLECTION_KINDS.flatMap((kind) => listCollectionChanges(kind, previous, next));
  if (previous.settings !== next.settings) {
    changes.push({ kind: "settings", id: "app", record: next.settings });
  }
  return changes;
}

/** Throws for a record that the next start-up could not read, before it replaces a valid one. */
export function assertValidChanges(changes: RecordChange[]): void {
  for (const { kind, id, record } of changes) {
    const error = record && parseRecord(kind, record, FORMAT_VERSION).error;
    if (error) throw new Error(`Invalid record ${kind}/${id}: ${z.prettifyError(error)}`);
  }
}
