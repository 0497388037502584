import {
  type AppData,
  assembleAppData,
  DEFAULT_SETTINGS,
  type RecordKind,
  type RecordTypes,
} from "@squadsheet/domain";

import type { StorageAdapter } from "../../adapters/types";
import { decodeRecord, TOMBSTONE } from "./record-codec";
import {
  buildKeyPrefix,
  listGenerations,
  parseGeneration,
  POINTER_KEY,
  REPLACEMENT_SUFFIX,
} from "./storage-keys";

type Entries = Awaited<ReturnType<StorageAdapter["multiGet"]>>;

export interface StoredData {
  data: AppData;
  generation: number;
  /** Invalid records, and matches whose team is unreadable. */
  unreadableKeys: ReadonlySet<string>;
  /** Tombstones and replaced generations that an interrupted removal left behind. */
  obsoleteKeys: string[];
}

const FIRST_GENERATION = 1;

/** Reads every record and writes nothing. Rejects when storage fails or the format is newer. */
export async function readStoredData(storage: StorageAdapter): Promise<StoredData> {
  const keys = await storage.getAllKeys();
  const recordKeys = keys.filter((key) => parseGeneration(key) !== undefined);
  const values = new Map(await storage.multiGet([POINTER_KEY, ...recordKeys]));
  const generation = resolveGeneration(values.get(POINTER_KEY), recordKeys);

  const entries: [string, string | null][] = [];
  const obsoleteKeys: string[] = [];
  for (const key of recordKeys) {
    const value = values.get(key) ?? null;
    const keyGeneration = parseGeneration(key) ?? generation;
    if (keyGeneration < generation || value === TOMBSTONE) obsoleteKeys.push(key);
    else if (keyGeneration === generation) entries.push([key, value]);
  }
  return { ...decodeEntries(entries, generation), generation, obsoleteKeys };
}

// Without a readable pointer, the oldest generation is used: a later one may be a partial import.
function resolveGeneration(pointer: string | null | undefined, recordKeys: string[]): number {
  if (pointer && /^\d+$/.test(pointer)) return Number(pointer);
  return listGenerations(recordKeys)[0] ?? FIRST_GENERATION;
}

function decodeEntries(
  entries: Entries,
  generation: number,
): Pick<StoredData, "data" | "unreadableKeys"> {
  const keys = new Set(entries.map(([key]) => key));
  const unreadableKeys = new Set(keys);

  function decodeKind<Kind extends RecordKind>(
    kind: Kind,
    isUsable: (record: RecordTypes[Kind]) => boolean = () => true,
  ): RecordTypes[Kind][] {
    const keyPrefix = buildKeyPrefix(generation, kind);
    return entries.flatMap(([key, value]) => {
      if (!key.startsWith(keyPrefix) || keys.has(key + REPLACEMENT_SUFFIX)) return [];
      const record = decodeRecord(kind, value);
      if (!record || !isUsable(record)) return [];
      unreadableKeys.delete(key);
      return [record];
    });
  }

  const teams = decodeKind("teams");
  const teamIds = new Set(teams.map((team) => team.id));
  const lists = {
    teams,
    matches: decodeKind("matches", (match) => teamIds.has(match.teamId)),
    venues: decodeKind("venues"),
    pendingOperations: decodeKind("pendingOperations"),
  };
  const [settings = DEFAULT_SETTINGS] = decodeKind("settings");
  return { data: assembleAppData(lists, settings), unreadableKeys };
}
