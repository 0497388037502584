import { readFileSync } from "node:fs";

import { parseBackup, serializeBackup } from "@squadsheet/domain";

import { hydrateStore } from "../../../test/contract/store-harness";
import { FakeStorage } from "../../../test/fakes/fake-storage";
import storedValues from "../../../test/fixtures/stored-data-v1.json";
import { pickAppData } from "../selectors";

// The fixtures are what phones already hold. A schema change adds a migration and never edits them.

const backupBytes = readFileSync(require.resolve("../../../test/fixtures/backup-v1.json"));

async function hydrateFixture() {
  const storage = new FakeStorage();
  await storage.multiSet(Object.entries(storedValues));
  return (await hydrateStore(storage)).getState();
}

test("opens stored data of format version 1", async () => {
  expect(await hydrateFixture()).toMatchObject({
    hydration: "ready",
    unreadableRecordCount: 0,
    teams: {
      "team-1": {
        name: "Alevín A",
        players: [{ shirtNumber: 0 }, { displayName: "Íñigo M." }, { archived: true }],
      },
    },
    matches: {
      "match-draft": { startsAt: "2027-03-28T10:00:00+02:00", venueId: "venue-2" },
      "match-polling": {
        poll: { ownerSecret: "ab".repeat(32), playerKeys: { "player-1": "key-a1" } },
        replies: {
          "player-1": { family: { answer: "available" }, coach: { answer: "unavailable" } },
        },
        callUpDraft: { selectedPlayerIds: ["player-1"] },
      },
      "match-published": { callUp: { kit: "Red home", rosterSnapshot: { "player-3": "none" } } },
      "match-cancelled": { status: "cancelled" },
    },
    venues: {
      "venue-1": { coordinates: { lat: 51.5549, lng: -0.0218 } },
      "venue-2": { mapUrl: "https://maps.example/village-green" },
    },
    settings: { messageLanguage: "es", seasonStart: { month: 9, day: 1 } },
    pendingOperations: {
      ["c".repeat(22)]: { kind: "close" },
      ["d".repeat(22)]: { kind: "delete" },
    },
  });
});

test("opens a backup of format version 1 with the same data", async () => {
  expect(parseBackup(backupBytes)).toEqual(pickAppData(await hydrateFixture()));
});

test("holds identical data on a new phone after export, import and a restart", async () => {
  const state = await hydrateFixture();
  const { actions, storage } = await hydrateStore(new FakeStorage());

  await actions.replaceData(parseBackup(new TextEncoder().encode(serializeBackup(state))));

  expect(await storage.readData()).toEqual(pickAppData(state));
});
