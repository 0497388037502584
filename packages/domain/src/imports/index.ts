export { toIsoDate } from "./fixtures/date-text";
export { fixtureFormSchema } from "./fixtures/fixture-form";
export {
  createFixtureRecords,
  type FixtureChoices,
  type FixtureContext,
  isFixtureIncomplete,
  planFixtureImport,
  type PlannedFixture,
} from "./fixtures/fixture-plan";
export type { Fixture } from "./fixtures/fixture-record";
export { type FixtureOptions, type ParsedFixtures, parseFixtures } from "./fixtures/parse-fixtures";
export {
  assertByteCount,
  ImportError,
  type ImportFailure,
  type ImportProblem,
  type ImportQuestion,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from "./import-error";
export { decodeImportFile } from "./input/input-text";
export { type ParsedRoster, parseRoster } from "./roster/parse-roster";
export type { ImportedPlayer } from "./roster/roster-entry";
export {
  createImportedPlayer,
  DEFAULT_ROSTER_CHOICES,
  getRosterOptionNames,
  type PlannedPlayer,
  planRosterImport,
  type RosterChoices,
} from "./roster/roster-plan";
export type { SkippedRow } from "./skipped-row";
