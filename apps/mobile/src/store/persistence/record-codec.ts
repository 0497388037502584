import { FORMAT_VERSION, parseRecord, type RecordKind, type RecordTypes } from "@squadsheet/domain";
import { z } from "zod";

import type { RecordChange } from "./record-changes";
import { buildKeyPrefix } from "./storage-keys";

/** Marks a deleted record, so that a deletion shares one `multiSet` with the rest of its change. */
export const TOMBSTONE = "deleted";

const envelopeSchema = z.object({ formatVersion: z.int().min(1), record: z.unknown().optional() });

export class NewerFormatVersionError extends Error {}

export function encodeRecord(record: RecordTypes[RecordKind] | undefined): string {
  return record ? JSON.stringify({ formatVersion: FORMAT_VERSION, record }) : TOMBSTONE;
}

export function encodeGeneration(generation: number, records: RecordChange[]): [string, string][] {
  return records.map(({ kind, id, record }) => [
    buildKeyPrefix(generation, kind) + id,
    encodeRecord(record),
  ]);
}

/** Returns undefined for an unreadable `value`. Throws when a newer app version wrote it. */
export function decodeRecord<Kind extends RecordKind>(
  kind: Kind,
  value: string | null,
): RecordTypes[Kind] | undefined {
  const envelope = envelopeSchema.safeParse(parseJson(value)).data;
  if (!envelope) return undefined;
  const { formatVersion, record } = envelope;
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatVersionError(`formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  }
  return parseRecord(kind, record, formatVersion).data;
}

function parseJson(value: string | null): unknown {
  try {
    return JSON.parse(value ?? "");
  } catch {
    return undefined;
  }
}
