import { Buffer } from "node:buffer";

import {
  buildAppData,
  buildCallUp,
  buildFamilyReply,
  buildMatch,
  buildPlayer,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "../../test/factories";
import { assertBackupSize, parseBackup, serializeBackup } from "./backup-file";

const DATA = buildAppData({
  teams: [buildTeam({ name: "Alevín ⚽", defaultVenueId: "venue-1" })],
  matches: [buildPollingMatch({ venueId: "venue-1", notes: "Line 1\nLine 2" })],
  venues: [buildVenue()],
});
const TEXT = serializeBackup(DATA);
const FILE = JSON.parse(TEXT);

function getErrorCode(content) {
  try {
    parseBackup(Buffer.from(content));
    return undefined;
  } catch (error) {
    return error.code;
  }
}

function buildFileText(changes) {
  return JSON.stringify({ ...FILE, ...changes });
}

test.each([
  ["as exported", TEXT],
  ["with a byte order mark", `\uFEFF${TEXT}`],
  ["indented with tabs", JSON.stringify(FILE, null, "\t")],
  ["with CRLF", `${JSON.stringify(FILE, null, 2)}\n`.replaceAll("\n", "\r\n")],
  ["with its keys reordered", JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
  ["with Unicode escapes", TEXT.replace("í", "\\u00ed")],
])("reads a backup %s", (_, text) => {
  expect(parseBackup(Buffer.from(text))).toEqual(DATA);
});

test("reports a backup cut at any byte as truncated", () => {
  const bytes = Buffer.from(TEXT);

  const codes = Array.from(bytes.keys(), (byteCount) => getErrorCode(bytes.subarray(0, byteCount)));

  expect(new Set(codes)).toEqual(new Set(["truncated"]));
});

test("recognises a truncated backup that has a byte order mark and indentation", () => {
  expect(getErrorCode(`\uFEFF${JSON.stringify(FILE, null, 4)}`.slice(0, 500))).toBe("truncated");
});

test.each([
  ["another app's JSON", '{"format":"other","formatVersion":1,"teams":[]}'],
  ["a JSON array", "[]"],
  ["JSON null", "null"],
  ["CSV", "name,number\nNoah,1"],
  ["a PNG image", [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]],
])("reports %s as not a backup", (_, content) => {
  expect(getErrorCode(content)).toBe("notBackup");
});

test("reports a newer version, whatever its layout", () => {
  expect(getErrorCode('{"format":"squadsheet-backup","formatVersion":2,"clubs":[]}')).toBe(
    "newerVersion",
  );
});

test("refuses a file over 50 MB", () => {
  expect(getErrorCode(new ArrayBuffer(50 * 1024 * 1024 + 1))).toBe("tooLarge");
});

test("accepts a size of exactly 50 MB", () => {
  expect(() => assertBackupSize(50 * 1024 * 1024)).not.toThrow();
});

test.each([
  ["no matches list", { matches: undefined }],
  ["no settings", { settings: undefined }],
  [
    "a shirt number of 100",
    { teams: [buildTeam({ players: [buildPlayer({ shirtNumber: 100 })] })] },
  ],
  ["a polling match without a poll", { matches: [buildMatch({ status: "polling" })] }],
  ["an id with a key separator", { matches: [buildMatch({ id: "match/1" })] }],
  ["an unknown time zone", { matches: [buildMatch({ timeZone: "Europe/Atlantis" })] }],
  ["a duplicate team id", { teams: [buildTeam(), buildTeam()] }],
  ["a duplicate player id", { teams: [buildTeam({ players: [buildPlayer(), buildPlayer()] })] }],
  ["a duplicate venue id", { venues: [buildVenue(), buildVenue()] }],
  ["a duplicate match id", { matches: [buildMatch(), buildMatch()] }],
  [
    "one poll in two matches",
    { matches: [buildPollingMatch(), buildPollingMatch({ id: "match-2" })] },
  ],
])("reports %s as an invalid record", (_, changes) => {
  expect(getErrorCode(buildFileText(changes))).toBe("invalidRecord");
});

test.each([
  ["team of a match", { matches: [buildMatch({ teamId: "constructor" })] }],
  ["venue of a match", { matches: [buildMatch({ venueId: "venue-9" })] }],
  ["default venue", { teams: [buildTeam({ defaultVenueId: "venue-9" })] }],
  [
    "selected player",
    {
      matches: [buildPublishedMatch({ callUp: buildCallUp({ selectedPlayerIds: ["player-99"] }) })],
    },
  ],
  [
    "snapshot player",
    {
      matches: [
        buildPublishedMatch({ callUp: buildCallUp({ rosterSnapshot: { "player-99": "none" } }) }),
      ],
    },
  ],
])("reports a missing %s as a broken reference", (_, changes) => {
  expect(getErrorCode(buildFileText(changes))).toBe("brokenReference");
});

test("accepts the reply of a deleted player", () => {
  const match = buildPollingMatch({ replies: { "player-99": buildFamilyReply("available") } });

  expect(parseBackup(Buffer.from(buildFileText({ matches: [match] }))).matches).toEqual({
    "match-1": match,
  });
});

test("exports an importable file while a venue is unreadable", () => {
  const text = serializeBackup({ ...DATA, venues: {} });

  expect(parseBackup(Buffer.from(text)).matches).toEqual({
    "match-1": buildPollingMatch({ notes: "Line 1\nLine 2" }),
  });
});
