import fc from "fast-check";

import { buildAppData } from "../../test/factories";
import { LANGUAGES, MESSAGE_FORMATS } from "../schemas";
import { parseBackup, serializeBackup } from "./backup-file";

const makeOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const generateUniqueRecords = (arbitrary, minLength) =>
  fc.uniqueArray(arbitrary, { minLength, maxLength: 4, selector: (record) => record.id });
const chooseId = (records) => fc.constantFrom(...records.map((record) => record.id));

const id = fc.noBias(fc.uuid());
const character = fc.oneof(
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', "\\", "\r\n", "\0", "\uFEFF", "\u2028", "\uD83D", "ñ", " "),
);
const text = fc.string({ unit: character, minLength: 1 });
const timestamp = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const zonedTimestamp = fc
  .tuple(timestamp, fc.constantFrom("+01:00", "-03:00", "+05:45"))
  .map(([instant, offset]) => instant.slice(0, 19) + offset);
const answer = fc.constantFrom("available", "unavailable", "none");
const reply = makeOptional(fc.record({ answer, updatedAt: timestamp }));
const pollId = fc.noBias(fc.stringMatching(/^[A-Za-z0-9]{22}$/));
const ownerSecret = fc.stringMatching(/^[0-9a-f]{64}$/);
const degrees = fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6);

const venue = fc.record({
  id,
  name: text,
  address: text,
  coordinates: makeOptional(fc.record({ lat: degrees, lng: degrees })),
  mapUrl: makeOptional(text.map((path) => `https://maps.example/${path}`)),
  isLinkConfirmed: fc.boolean(),
  archived: fc.boolean(),
});

const player = fc.record({
  id,
  displayName: text,
  shirtNumber: makeOptional(fc.nat(99)),
  position: makeOptional(text),
  active: fc.boolean(),
  archived: fc.boolean(),
});

const settings = fc.record({
  interfaceLanguage: makeOptional(fc.constantFrom(...LANGUAGES)),
  messageLanguage: makeOptional(fc.constantFrom(...LANGUAGES)),
  messageFormat: fc.constantFrom(...MESSAGE_FORMATS),
  seasonStart: fc.record({
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
  }),
  isReminderEnabled: fc.boolean(),
  lastExportedAt: makeOptional(timestamp),
});

function generateTeam(venues) {
  return fc.record({
    id,
    name: text,
    category: makeOptional(text),
    defaultKit: makeOptional(text),
    defaultVenueId: makeOptional(chooseId(venues)),
    squadSize: makeOptional(fc.integer({ min: 1, max: 30 })),
    archived: fc.boolean(),
    createdAt: timestamp,
    players: generateUniqueRecords(player, 1),
  });
}

function generateMatch(team, venues) {
  const playerId = chooseId(team.players);
  const playerIds = fc.uniqueArray(playerId, { minLength: 1 });
  const fields = {
    id,
    teamId: fc.constant(team.id),
    opponent: text,
    startsAt: zonedTimestamp,
    timeZone: fc.constantFrom("Europe/Madrid", "America/Sao_Paulo", "Asia/Kathmandu"),
    homeAway: fc.constantFrom("home", "away"),
    venueId: makeOptional(chooseId(venues)),
    notes: makeOptional(text),
    createdAt: timestamp,
    replies: fc.dictionary(playerId, fc.record({ family: reply, coach: reply })),
  };
  const poll = fc.record({
    id: pollId,
    ownerSecret,
    playerKeys: fc.dictionary(playerId, id),
    state: fc.constantFrom("open", "closed", "expired"),
    syncedAt: timestamp,
    replyByDate: makeOptional(timestamp.map((instant) => instant.slice(0, 10))),
  });
  const callUpDraft = makeOptional(
    fc.record({
      selectedPlayerIds: playerIds,
      confirmedPlayerIds: playerIds,
      leadMinutes: fc.nat(180),
      kit: text,
      note: text,
    }),
  );
  const callUp = fc.record({
    meetAt: zonedTimestamp,
    kit: text,
    venue,
    note: makeOptional(text),
    selectedPlayerIds: playerIds,
    rosterSnapshot: fc.dictionary(playerId, answer),
    publishedAt: timestamp,
    noticeText: text,
  });
  return fc.oneof(
    fc.record({ ...fields, status: fc.constantFrom("draft", "cancelled") }),
    fc.record({ ...fields, status: fc.constantFrom("polling", "cancelled"), poll, callUpDraft }),
    fc.record({ ...fields, status: fc.constant("published"), poll, callUp }),
  );
}

const appData = generateUniqueRecords(venue, 1)
  .chain((venues) =>
    generateUniqueRecords(generateTeam(venues), 1).chain((teams) =>
      fc.record({
        venues: fc.constant(venues),
        teams: fc.constant(teams),
        matches: generateUniqueRecords(
          fc.oneof(...teams.map((team) => generateMatch(team, venues))),
          0,
        ),
        settings,
        pendingOperations: fc.array(
          fc.record({ kind: fc.constantFrom("update", "close", "delete"), pollId, ownerSecret }),
          { maxLength: 3 },
        ),
      }),
    ),
  )
  .map(buildAppData);

test("returns identical data from export then import", () => {
  fc.assert(
    fc.property(appData, (data) => {
      expect(parseBackup(new TextEncoder().encode(serializeBackup(data)))).toEqual(data);
    }),
    { seed: 20270116, numRuns: 100 },
  );
});
