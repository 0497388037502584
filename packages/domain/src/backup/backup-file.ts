import { z } from "zod";

import type { AppData, Match } from "../schemas";
import { decodeUtf8 } from "../text";
import { BackupError } from "./backup-error";
import {
  assembleAppData,
  type CollectionKind,
  FORMAT_VERSION,
  parseRecord,
  type RecordKind,
  type RecordTypes,
} from "./records";
import { assertReferences, assertUniqueIds, listExportableRecords } from "./references";

export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

const FORMAT_NAME = "squadsheet-backup";
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
const PREFIX_SCAN_BYTE_COUNT = 256;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

const envelopeSchema = headerSchema.extend({
  teams: z.array(z.unknown()),
  matches: z.array(z.unknown()),
  venues: z.array(z.unknown()),
  settings: z.unknown(),
  pendingOperations: z.array(z.unknown()),
});

type Envelope = z.infer<typeof envelopeSchema>;

export function serializeBackup(data: AppData): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    settings: data.settings,
    ...listExportableRecords(data),
  } satisfies Envelope);
}

/** Throws a `BackupError` for a file over the limit. Call it before reading the file into memory. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError("tooLarge", `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTE_COUNT}`);
  }
}

/** Validates the whole file, or throws a `BackupError` for its first fault. */
export function parseBackup(bytes: Uint8Array): AppData {
  assertBackupSize(bytes.length);
  const envelope = parseEnvelope(parseJson(bytes));
  const lists = {
    teams: parseCollection("teams", envelope),
    matches: parseCollection("matches", envelope),
    venues: parseCollection("venues", envelope),
    pendingOperations: parseCollection("pendingOperations", envelope),
  };
  const settings = requireRecord("settings", envelope.settings, envelope.formatVersion, "settings");
  assertUniqueIds(lists);
  assertReferences(lists);
  assertKnownTimeZones(lists.matches);
  return assembleAppData(lists, settings);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes) ?? "");
  } catch {
    throw hasBackupPrefix(bytes)
      ? new BackupError("truncated", "The file starts as a backup but is not complete UTF-8 JSON")
      : new BackupError("notBackup", "The file is not UTF-8 JSON");
  }
}

// Decodes leniently, because a truncated file can end inside a multi-byte character.
function hasBackupPrefix(bytes: Uint8Array): boolean {
  const text = new TextDecoder().decode(bytes.subarray(0, PREFIX_SCAN_BYTE_COUNT));
  return FILE_PREFIX.startsWith(text.replace(/\s/g, "").slice(0, FILE_PREFIX.length));
}

function parseEnvelope(json: unknown): Envelope {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError("notBackup", z.prettifyError(header.error));

  const { formatVersion } = header.data;
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      "newerVersion",
      `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }

  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) throw new BackupError("invalidRecord", z.prettifyError(envelope.error));
  return envelope.data;
}

function parseCollection<Kind extends CollectionKind>(
  kind: Kind,
  envelope: Envelope,
): RecordTypes[Kind][] {
  return envelope[kind].map((record, index) =>
    requireRecord(kind, record, envelope.formatVersion, `${kind}[${index}]`),
  );
}

function requireRecord<Kind extends RecordKind>(
  kind: Kind,
  record: unknown,
  formatVersion: number,
  recordPath: string,
): RecordTypes[Kind] {
  const result = parseRecord(kind, record, formatVersion);
  if (result.success) return result.data;
  throw new BackupError("invalidRecord", `${recordPath}: ${z.prettifyError(result.error)}`);
}

// Every screen that formats the match's time would throw on an unknown zone.
function assertKnownTimeZones(matches: Match[]): void {
  for (const timeZone of new Set(matches.map((match) => match.timeZone))) {
    try {
      Intl.DateTimeFormat("en", { timeZone });
    } catch {
      throw new BackupError("invalidRecord", `Unknown timeZone "${timeZone}"`);
    }
  }
}
