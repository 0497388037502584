import {
  buildAppData,
  buildMatch,
  buildPoll,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import { createStoreWith, hydrateStore } from "../../../test/contract/store-harness";
import { FakeStorage } from "../../../test/fakes/fake-storage";
import { pickAppData } from "../selectors";

const POLL_DELETION = { kind: "delete", pollId: buildPoll().id, ownerSecret: "ab".repeat(32) };
const IMPORTED_TEAM = buildTeam({ id: "team-2" });
const IMPORTED_DATA = buildAppData({ teams: [IMPORTED_TEAM] });

jest.useFakeTimers();

/** Lets `writeCount` calls of `multiSet` succeed, then fails every write, as a crash would. */
function failAfterWrites(storage, writeCount) {
  const multiSet = storage.multiSet.bind(storage);
  storage.isWriteFailing = writeCount === 0;
  const spy = jest.spyOn(storage, "multiSet").mockImplementation(async (entries) => {
    await multiSet(entries);
    if (spy.mock.calls.length === writeCount) storage.isWriteFailing = true;
  });
}

describe("writes", () => {
  test("include only the changed record", async () => {
    const { actions, storage } = await createStoreWith({
      matches: [buildMatch(), buildMatch({ id: "match-2" })],
    });

    actions.cancelMatch("match-2");
    await actions.flushWrites();

    expect(storage.writtenBatches).toEqual([["squadsheet/1/matches/match-2"]]);
  });

  test("keep the later change when an earlier write is slower", async () => {
    const { actions, storage } = await createStoreWith();
    storage.latencyMs = 500;
    actions.saveTeam(buildTeam({ name: "First" }));
    await jest.advanceTimersByTimeAsync(100);

    storage.latencyMs = 0;
    actions.saveTeam(buildTeam({ name: "Second" }));
    await jest.runAllTimersAsync();

    expect((await storage.readData()).teams["team-1"].name).toBe("Second");
  });

  test("finish an interrupted removal at the next start-up", async () => {
    const { actions, storage } = await createStoreWith();
    failAfterWrites(storage, 1);
    actions.deleteTeam("team-1");
    await actions.flushWrites();
    storage.isWriteFailing = false;

    const restarted = await hydrateStore(storage);
    await restarted.actions.flushWrites();

    expect(restarted.getState().unreadableRecordCount).toBe(0);
    expect([...storage.values.keys()]).toEqual(["squadsheet/1/settings/app"]);
  });
});

describe("a failed write", () => {
  async function failMatchWrite() {
    const app = await createStoreWith();
    app.storage.isWriteFailing = true;
    app.actions.addMatches([buildMatch()]);
    await jest.runAllTimersAsync();
    return app;
  }

  test("is reported, and its change stays in memory", async () => {
    const { getState } = await failMatchWrite();

    expect(getState()).toMatchObject({
      hasWriteFailed: true,
      matches: { "match-1": buildMatch() },
    });
  });

  test("rejects flushWrites", async () => {
    const { actions } = await failMatchWrite();

    await expect(actions.flushWrites()).rejects.toThrow("isWriteFailing");
  });

  test.each([
    ["on demand", (actions) => actions.retryWrites()],
    ["with the next change", (actions) => actions.updateSettings({ messageFormat: "plain" })],
  ])("is retried %s", async (_, triggerWrite) => {
    const { actions, storage, getState } = await failMatchWrite();
    storage.isWriteFailing = false;

    triggerWrite(actions);
    await jest.runAllTimersAsync();

    expect([(await storage.readData()).matches, getState().hasWriteFailed]).toEqual([
      { "match-1": buildMatch() },
      false,
    ]);
  });
});

describe("replaceData", () => {
  test("replaces the state and leaves only the new generation's keys", async () => {
    const { actions, storage, getState } = await createStoreWith({ matches: [buildMatch()] });

    await actions.replaceData(IMPORTED_DATA);

    expect(pickAppData(getState())).toEqual(IMPORTED_DATA);
    expect([...storage.values.keys()]).toEqual([
      "squadsheet/generation",
      "squadsheet/2/teams/team-2",
      "squadsheet/2/settings/app",
    ]);
  });

  test("stores later changes in the new generation", async () => {
    const { actions, storage } = await createStoreWith();
    await actions.replaceData(IMPORTED_DATA);

    actions.updateSettings({ messageFormat: "plain" });
    await actions.flushWrites();

    expect(await storage.readData()).toEqual(
      buildAppData({ teams: [IMPORTED_TEAM], settings: { messageFormat: "plain" } }),
    );
  });

  test("queues the deletion of a poll that the new data lacks", async () => {
    const { actions, storage } = await createStoreWith({ matches: [buildPollingMatch()] });

    await actions.replaceData(IMPORTED_DATA);

    expect(Object.values((await storage.readData()).pendingOperations)).toEqual([POLL_DELETION]);
  });

  test("withdraws the queued deletion of a poll that the new data holds", async () => {
    const { actions, getState } = await createStoreWith({ pendingOperations: [POLL_DELETION] });

    await actions.replaceData(
      buildAppData({ teams: [buildTeam()], matches: [buildPollingMatch()] }),
    );

    expect(Object.values(getState().pendingOperations)).toMatchObject([{ kind: "update" }]);
  });

  test.each([0, 1, 2])("changes nothing when storage fails after %i writes", async (writeCount) => {
    const data = buildAppData({ teams: [buildTeam()], matches: [buildPollingMatch()] });
    const { actions, storage, getState } = await hydrateStore(new FakeStorage(data));
    failAfterWrites(storage, writeCount);

    await expect(actions.replaceData(IMPORTED_DATA)).rejects.toThrow("isWriteFailing");

    expect([pickAppData(getState()), await storage.readData()]).toEqual([data, data]);
  });

  test("changes nothing when the pointer's write takes effect but rejects", async () => {
    const { actions, storage } = await createStoreWith();
    const multiSet = storage.multiSet.bind(storage);
    storage.multiSet = async (entries) => {
      await multiSet(entries);
      if (storage.values.get("squadsheet/generation") === "2")
        throw new Error("Manifest write failed");
    };

    await expect(actions.replaceData(IMPORTED_DATA)).rejects.toThrow("Manifest write failed");

    expect(await storage.readData()).toEqual(buildAppData({ teams: [buildTeam()] }));
  });

  test("is complete once the pointer is written", async () => {
    const { actions, storage } = await createStoreWith();
    failAfterWrites(storage, 3);

    await actions.replaceData(IMPORTED_DATA);

    expect(await storage.readData()).toEqual(IMPORTED_DATA);
  });

  test("never loads the records of an interrupted import", async () => {
    const { actions, storage } = await hydrateStore(new FakeStorage());
    failAfterWrites(storage, 2);
    await Promise.allSettled([actions.replaceData(buildAppData({ teams: [buildTeam()] }))]);
    storage.isWriteFailing = false;
    const dataAfterInterruption = await storage.readData();

    await actions.replaceData(IMPORTED_DATA);

    expect([dataAfterInterruption, await storage.readData()]).toEqual([
      buildAppData(),
      IMPORTED_DATA,
    ]);
  });

  test("discards a match added during the import, and deletes its poll", async () => {
    const { actions, storage } = await createStoreWith();
    storage.latencyMs = 500;
    void actions.replaceData(IMPORTED_DATA);
    await jest.advanceTimersByTimeAsync(1_200);

    actions.addMatches([buildPollingMatch()]);
    storage.latencyMs = 0;
    await jest.runAllTimersAsync();

    expect(await storage.readData()).toEqual(
      buildAppData({ teams: [IMPORTED_TEAM], pendingOperations: [POLL_DELETION] }),
    );
  });
});

describe("deleteAllData", () => {
  test.each([
    ["a match's poll", { matches: [buildPollingMatch()], settings: { messageFormat: "plain" } }],
    ["a poll deleted earlier", { pendingOperations: [POLL_DELETION] }],
  ])("keeps only the deletion of %s", async (_, records) => {
    const { actions, storage } = await createStoreWith(records);

    await actions.deleteAllData();

    expect(await storage.readData()).toEqual(buildAppData({ pendingOperations: [POLL_DELETION] }));
  });

  test("removes the names in an unreadable record too", async () => {
    const storage = new FakeStorage(buildAppData({ teams: [buildTeam()] }));
    storage.corruptRecord("team-1", '{"displayName":"Mateo');
    const { actions, getState } = await hydrateStore(storage);

    await actions.deleteAllData();

    expect([...storage.values.values()].join()).not.toContain("Mateo");
    expect(getState().unreadableRecordCount).toBe(0);
  });
});
