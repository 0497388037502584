import { z } from "zod";

import {
  type AppData,
  type Match,
  matchSchema,
  type PendingOperation,
  pendingOperationSchema,
  type Settings,
  settingsSchema,
  type Team,
  teamSchema,
  type Venue,
  venueSchema,
} from "../schemas";

/** The unit of storage, validation and migration, by the `AppData` field that holds it. */
export interface RecordTypes {
  teams: Team;
  matches: Match;
  venues: Venue;
  settings: Settings;
  pendingOperations: PendingOperation;
}

export type RecordKind = keyof RecordTypes;
export type CollectionKind = Exclude<RecordKind, "settings">;
export type RecordLists = { [Kind in CollectionKind]: RecordTypes[Kind][] };

type Migration = (kind: RecordKind, record: unknown) => unknown;

/** The entry at index N converts a record from format version N + 1 to N + 2. */
const MIGRATIONS: Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

const RECORD_SCHEMAS: { [Kind in RecordKind]: z.ZodType<RecordTypes[Kind]> } = {
  teams: teamSchema,
  // Validating matches is most of start-up's work, and the compiled schema is much faster.
  matches: z.compile(matchSchema),
  venues: venueSchema,
  settings: settingsSchema,
  pendingOperations: pendingOperationSchema,
};

/** Migrates a record from `formatVersion` to the current version, then validates it. */
export function parseRecord<Kind extends RecordKind>(
  kind: Kind,
  record: unknown,
  formatVersion: number,
): z.ZodSafeParseResult<RecordTypes[Kind]> {
  const migratedRecord = MIGRATIONS.slice(formatVersion - 1).reduce(
    (result, migrate) => migrate(kind, result),
    record,
  );
  return RECORD_SCHEMAS[kind].safeParse(migratedRecord);
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function assembleAppData(lists: RecordLists, settings: Settings): AppData {
  return {
    teams: indexById(lists.teams),
    matches: indexById(lists.matches),
    venues: indexById(lists.venues),
    settings,
    pendingOperations: Object.fromEntries(
      lists.pendingOperations.map((operation) => [operation.pollId, operation]),
    ),
  };
}
