import {
  buildCallUpDraft,
  buildFamilyReply,
  buildMatch,
  buildPlayer,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import { flushPromises, startWithFakeServer } from "../../test/contract/fake-sync-harness";
import { computeSha256Sync } from "../../test/fakes/node-crypto";

describe("starting a poll", () => {
  test("stores the match as polling before it resolves", async () => {
    const { engine, server, storage } = await startWithFakeServer({ matches: [buildMatch()] });

    const match = await engine.startPoll("match-1", { replyByDate: "2027-01-14" });

    expect(match).toMatchObject({
      status: "polling",
      poll: { id: server.listPolls()[0].id, state: "open", replyByDate: "2027-01-14" },
    });
    expect((await storage.readData()).matches).toEqual({ "match-1": match });
  });

  test("uploads only active players' labels, random keys and the secret's hash", async () => {
    const players = [
      buildPlayer({ id: "mateo", displayName: "Mateo R.", shirtNumber: 7, position: "Wing" }),
      buildPlayer({ id: "inactive", active: false }),
      buildPlayer({ id: "archived", archived: true }),
    ];
    const { engine, server } = await startWithFakeServer({
      teams: [buildTeam({ players })],
      matches: [buildMatch({ notes: "Private note" })],
    });

    const { poll } = await engine.startPoll("match-1");

    expect(server.uploads).toEqual([
      {
        matchLabel: "vs Rivals FC",
        startsAt: "2027-01-16T10:30:00+01:00",
        opponent: "Rivals FC",
        teamName: "U12 A",
        players: [{ key: expect.stringMatching(/^[0-9a-f]{24}$/), label: "#7 Mateo R." }],
        ownerHash: computeSha256Sync(poll.ownerSecret),
      },
    ]);
  });

  test("creates one poll for a double tap", async () => {
    const { engine, server } = await startWithFakeServer({ matches: [buildMatch()] });

    await Promise.all([engine.startPoll("match-1"), engine.startPoll("match-1")]);

    expect(server.uploads).toHaveLength(1);
  });

  test("keeps the first poll when the second tap follows a fast upload", async () => {
    const { engine } = await startWithFakeServer({ matches: [buildMatch()] });
    const firstResult = await engine.startPoll("match-1");

    const secondResult = await engine.startPoll("match-1");

    expect(secondResult.poll.id).toBe(firstResult.poll.id);
  });

  test.each([
    ["offline", (server) => server.setOffline(true)],
    ["timing out", (server) => (server.isTimingOut = true)],
    ["refusing", (server) => (server.failureStatus = 422)],
  ])("leaves the draft unchanged when the server is %s", async (_, breakServer) => {
    const { engine, server, getMatch } = await startWithFakeServer({ matches: [buildMatch()] });
    breakServer(server);

    const upload = engine.startPoll("match-1");
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await upload).toBeNull();
    expect(getMatch()).toEqual(buildMatch());
  });
});

describe("a change during the upload", () => {
  async function startSlowUpload() {
    const app = await startWithFakeServer({ matches: [buildMatch()] });
    app.server.latencyMs = 500;
    void app.engine.startPoll("match-1");
    await flushPromises();
    return app;
  }

  test("reaches the new poll", async () => {
    const { actions, server } = await startSlowUpload();

    actions.updateMatch("match-1", (match) => ({ ...match, opponent: "City Youth" }));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.listPolls()).toMatchObject([{ opponent: "City Youth" }]);
  });

  test.each(["deleteMatch", "cancelMatch"])(
    "deletes the new poll when it is %s",
    async (action) => {
      const { actions, server } = await startSlowUpload();

      actions[action]("match-1");
      await jest.advanceTimersByTimeAsync(1_000);

      expect(server.listPolls()).toEqual([]);
    },
  );
});

describe("asking again", () => {
  const answeredMatch = buildPollingMatch({
    replies: { "player-7": buildFamilyReply("unavailable") },
    callUpDraft: buildCallUpDraft({
      selectedPlayerIds: ["player-7"],
      confirmedPlayerIds: ["player-7"],
    }),
  });
  const edit = (match) => ({ ...match, startsAt: "2027-01-23T10:30:00+01:00" });

  test("applies the edit and clears the replies and their confirmations", async () => {
    const { engine, getMatch } = await startWithFakeServer({ matches: [answeredMatch] });

    await engine.startPoll("match-1", { edit });

    const { startsAt, replies, callUpDraft } = getMatch();
    expect([startsAt, replies, callUpDraft.confirmedPlayerIds]).toEqual([
      "2027-01-23T10:30:00+01:00",
      {},
      [],
    ]);
  });

  test("replaces the old poll on the server", async () => {
    const { engine, server } = await startWithFakeServer({ matches: [answeredMatch] });

    const { poll } = await engine.startPoll("match-1", { edit });
    await flushPromises();

    expect(server.listPolls()).toMatchObject([
      { id: poll.id, startsAt: "2027-01-23T10:30:00+01:00" },
    ]);
  });

  test("changes nothing when the upload fails", async () => {
    const { engine, server, getMatch } = await startWithFakeServer({ matches: [answeredMatch] });
    const initialMatch = getMatch();
    server.setOffline(true);

    await engine.startPoll("match-1", { edit });

    expect(getMatch()).toBe(initialMatch);
  });
});
