import {
  buildAppData,
  buildMatch,
  buildPoll,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import { createStoreWith, hydrateStore } from "../../../test/contract/store-harness";
import { FakeStorage } from "../../../test/fakes/fake-storage";
import { createAppStore } from "../app-store";
import { pickAppData } from "../selectors";

const POLL_ID = buildPoll().id;
const DATA = buildAppData({
  teams: [buildTeam(), buildTeam({ id: "team-2" })],
  matches: [buildMatch(), buildMatch({ id: "match-2", teamId: "team-2" })],
  venues: [buildVenue()],
  settings: { messageFormat: "plain" },
  pendingOperations: [{ kind: "delete", pollId: POLL_ID, ownerSecret: "ab".repeat(32) }],
});

jest.useFakeTimers();

test("starts a new installation empty, and writes nothing", async () => {
  const { getState, storage } = await hydrateStore(new FakeStorage());

  expect([pickAppData(getState()), storage.values.size]).toEqual([buildAppData(), 0]);
});

test("loads 1,200 published matches from storage that rejects values over 2 MB", async () => {
  const { actions, storage } = await createStoreWith();
  actions.addMatches(
    Array.from({ length: 1200 }, (_, index) =>
      buildPublishedMatch({
        id: `match-${index}`,
        notes: "n".repeat(1000),
        poll: buildPoll({ id: String(index).padStart(22, "p"), state: "closed" }),
      }),
    ),
  );
  await actions.flushWrites();

  const { getState } = await hydrateStore(storage);

  expect(JSON.stringify(getState().matches).length).toBeGreaterThan(2 * 1024 * 1024);
  expect(Object.keys(getState().matches)).toHaveLength(1200);
});

describe("storage that answers after 500 ms", () => {
  async function startSlowHydration() {
    const storage = Object.assign(new FakeStorage(DATA), { latencyMs: 500 });
    const { getState } = createAppStore(storage);
    void getState().actions.hydrate();
    await jest.advanceTimersByTimeAsync(499);
    return getState;
  }

  test("is loading until every record has arrived", async () => {
    const getState = await startSlowHydration();
    const initialStatus = getState().hydration;

    await jest.runAllTimersAsync();

    expect([initialStatus, getState().hydration, pickAppData(getState())]).toEqual([
      "loading",
      "ready",
      DATA,
    ]);
  });

  test("accepts no change while loading", async () => {
    const getState = await startSlowHydration();

    expect(() => getState().actions.updateSettings({ messageFormat: "whatsapp" })).toThrow(
      "before hydration",
    );
  });
});

describe("a failed read", () => {
  const hydrateFailingStore = () =>
    hydrateStore(Object.assign(new FakeStorage(DATA), { isReadFailing: true }));

  test("is reported and blocks every write", async () => {
    const { getState, actions, storage } = await hydrateFailingStore();

    await expect(actions.deleteAllData()).rejects.toThrow("before hydration");

    expect([getState().hydration, storage.values]).toEqual([
      "failed",
      new FakeStorage(DATA).values,
    ]);
  });

  test("can be retried", async () => {
    const { getState, actions, storage } = await hydrateFailingStore();
    storage.isReadFailing = false;

    await actions.hydrate();

    expect(getState()).toMatchObject({ ...DATA, hydration: "ready" });
  });
});

describe("a corrupt record", () => {
  test.each(["match-1", "venue-1", "settings", POLL_ID])(
    "%s is counted and survives later writes",
    async (recordId) => {
      const storage = new FakeStorage(DATA);
      const key = storage.corruptRecord(recordId, "{corrupt");
      const { getState, actions } = await hydrateStore(storage);

      actions.updateSettings({ messageLanguage: "es" });
      actions.saveVenue(buildVenue());
      actions.addMatches([buildPublishedMatch()]);
      actions.deleteVenue("venue-1");
      actions.deleteTeam("team-1");
      await actions.flushWrites();

      expect([getState().unreadableRecordCount, storage.values.get(key)]).toEqual([1, "{corrupt"]);
    },
  );

  test.each([
    "",
    "null",
    "[]",
    '{"formatVersion":1}',
    '{"formatVersion":1,"record":{"id":"match-1"}}',
  ])("with the value %j leaves the other records readable", async (value) => {
    const storage = new FakeStorage(DATA);
    storage.corruptRecord("match-1", value);

    const { getState } = await hydrateStore(storage);

    expect([Object.keys(getState().matches), getState().unreadableRecordCount]).toEqual([
      ["match-2"],
      1,
    ]);
  });

  test("of a team withholds that team's matches without removing them", async () => {
    const storage = new FakeStorage(DATA);
    storage.corruptRecord("team-1");

    const { getState, actions } = await hydrateStore(storage);
    await actions.flushWrites();

    expect([Object.keys(getState().matches), getState().unreadableRecordCount]).toEqual([
      ["match-2"],
      2,
    ]);
    expect(storage.values.has("squadsheet/1/matches/match-1")).toBe(true);
  });

  test("of the settings does not stop new settings from being stored", async () => {
    const storage = new FakeStorage(DATA);
    storage.corruptRecord("settings");
    for (const changes of [{ messageLanguage: "es" }, { isReminderEnabled: true }]) {
      const { actions } = await hydrateStore(storage);
      actions.updateSettings(changes);
      await actions.flushWrites();
    }

    const { settings } = await storage.readData();

    expect(settings).toMatchObject({ messageLanguage: "es", isReminderEnabled: true });
  });

  test("of the pointer falls back to the stored generation", async () => {
    const { actions, storage } = await createStoreWith();
    await actions.replaceData(DATA);

    storage.corruptRecord("generation");

    expect(await storage.readData()).toEqual(DATA);
  });
});

test("reports data from a newer format version and accepts no change", async () => {
  const storage = new FakeStorage(DATA);
  storage.markRecordAsNewer("match-1");

  const { getState, actions } = await hydrateStore(storage);

  expect(getState().hydration).toBe("newerVersion");
  expect(() => actions.saveTeam(buildTeam())).toThrow("before hydration");
});
