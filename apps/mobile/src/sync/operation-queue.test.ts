import { buildPlayer, buildPoll, buildPollingMatch } from "@squadsheet/domain/factories";
import { PollRequestError } from "@squadsheet/poll-client";
import { onlineManager } from "@tanstack/react-query";

import {
  flushPromises,
  returnToForeground,
  startWithFakeServer,
} from "../../test/contract/fake-sync-harness";
import { startDataLayer } from "../../test/contract/sync-harness";

const POLL_ID = buildPoll().id;
const NEW_PLAYER = buildPlayer({ id: "player-13", displayName: "Zoe K.", shirtNumber: 13 });

function renameOpponent(actions, opponent) {
  actions.updateMatch("match-1", (match) => ({ ...match, opponent }));
}

describe("an operation that could not be sent", () => {
  async function cancelDuringOutage(failureStatus = 503) {
    const app = await startWithFakeServer();
    app.server.failureStatus = failureStatus;
    app.actions.cancelMatch("match-1");
    await flushPromises();
    app.server.failureStatus = undefined;
    return app;
  }

  test.each([429, 500, 503])("is retried after a %i", async (status) => {
    const { server } = await cancelDuringOutage(status);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(server.listPolls()).toMatchObject([{ closed: true }]);
  });

  test("is retried when the network returns", async () => {
    onlineManager.setOnline(false);
    const { server } = await cancelDuringOutage();

    onlineManager.setOnline(true);
    await flushPromises();

    expect(server.listPolls()).toMatchObject([{ closed: true }]);
  });

  test("is retried on return to the foreground", async () => {
    const { server } = await cancelDuringOutage();

    await returnToForeground();

    expect(server.listPolls()).toMatchObject([{ closed: true }]);
  });

  test("is retried at start-up", async () => {
    const { server, storage, stop } = await cancelDuringOutage();
    stop();

    await startDataLayer(storage, server.client);
    await flushPromises();

    expect(server.listPolls()).toMatchObject([{ closed: true }]);
  });

  test("is retried when the socket reconnects", async () => {
    const { server, actions } = await startWithFakeServer();
    server.setOffline(true);
    renameOpponent(actions, "City Youth");
    await flushPromises();

    server.setOffline(false);
    await flushPromises();

    expect(server.listPolls()).toMatchObject([{ opponent: "City Youth" }]);
  });

  test("is retried with a delay that doubles up to 60 s", async () => {
    const { server, actions } = await startWithFakeServer();
    const startTime = Date.now();
    const attemptSeconds = [];
    jest.spyOn(server.client, "closePoll").mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw new PollRequestError("Network Error");
    });

    actions.cancelMatch("match-1");
    await jest.advanceTimersByTimeAsync(200_000);

    expect([...new Set(attemptSeconds)]).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test("does not block another poll's operation with its 500", async () => {
    const otherMatch = buildPollingMatch({
      id: "match-2",
      poll: buildPoll({ id: "b".repeat(22) }),
    });
    const { server, actions } = await startWithFakeServer({
      matches: [buildPollingMatch(), otherMatch],
    });
    const { deletePoll } = server.client;
    server.client.deletePoll = (credentials) =>
      credentials.pollId === POLL_ID
        ? Promise.reject(new PollRequestError("Failed", 500))
        : deletePoll(credentials);

    actions.deleteTeam("team-1");
    await flushPromises();

    expect(server.listPolls()).toMatchObject([{ id: POLL_ID }]);
  });
});

describe("an update", () => {
  test("is sent again for an edit made while it was in flight", async () => {
    const { server, actions, store } = await startWithFakeServer();
    server.latencyMs = 500;
    renameOpponent(actions, "First edit");
    await flushPromises();

    renameOpponent(actions, "Second edit");
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.listPolls()).toMatchObject([{ opponent: "Second edit" }]);
    expect(store.getState().pendingOperations).toEqual({});
  });

  test("does not drop a delete that replaced it in flight", async () => {
    const { server, actions } = await startWithFakeServer();
    server.latencyMs = 500;
    renameOpponent(actions, "City Youth");
    await flushPromises();

    actions.deleteMatch("match-1");
    await jest.advanceTimersByTimeAsync(1_000);

    expect(server.listPolls()).toEqual([]);
  });

  test("is sent only after a new player's key is stored", async () => {
    const { server, actions, storage } = await startWithFakeServer();
    storage.latencyMs = 500;
    let storedMatchAtRequest;
    const updatePoll = jest.spyOn(server.client, "updatePoll").mockImplementation(async () => {
      storedMatchAtRequest = storage.values.get("squadsheet/1/matches/match-1");
    });

    actions.savePlayers("team-1", [NEW_PLAYER]);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(storedMatchAtRequest).toContain(
      `"player-13":"${updatePoll.mock.calls[0][1].players[12].key}"`,
    );
  });

  test("gives a restored player their key back, with the local reply intact", async () => {
    const { server, actions, store, getMatch } = await startWithFakeServer();
    const [player] = store.getState().teams["team-1"].players;
    server.voteAsFamily(POLL_ID, "#1 Player 1", "available");
    actions.deletePlayer("team-1", "player-1");
    await jest.advanceTimersByTimeAsync(30_000);

    actions.savePlayers("team-1", [player]);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(server.listPolls()[0].players[0]).toEqual({ key: "key-1", label: "#1 Player 1" });
    expect(getMatch().replies["player-1"].family.answer).toBe("available");
  });

  test("marks the poll closed on a 409, with its final votes", async () => {
    const { server, actions, getMatch } = await startWithFakeServer();
    server.isDroppingEvents = true;
    server.voteAsFamily(POLL_ID, "#7 Player 7", "available");
    server.closePoll(POLL_ID);

    renameOpponent(actions, "City Youth");
    await flushPromises();

    expect(getMatch()).toMatchObject({
      poll: { state: "closed" },
      replies: { "player-7": { family: { answer: "available" } } },
    });
  });

  test("marks the poll expired on a 404", async () => {
    const { server, actions, getMatch } = await startWithFakeServer();
    server.expirePoll(POLL_ID);

    renameOpponent(actions, "City Youth");
    await flushPromises();

    expect(getMatch().poll.state).toBe("expired");
  });
});

test("completes a delete on a 404 without a refusal", async () => {
  const { server, actions, store, engine } = await startWithFakeServer();
  server.expirePoll(POLL_ID);

  actions.deleteMatch("match-1");
  await flushPromises();

  expect([store.getState().pendingOperations, engine.statusStore.getState().refusals]).toEqual([
    {},
    [],
  ]);
});

test.each([403, 422])("ends an operation with one refusal on a %i", async (status) => {
  const { server, actions, store, engine } = await startWithFakeServer();
  server.failureStatus = status;

  actions.cancelMatch("match-1");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(engine.statusStore.getState().refusals).toEqual([{ kind: "close", matchId: "match-1" }]);
  expect(store.getState().pendingOperations).toEqual({});
});

test("keeps the poll of a deleted match while the deletion cannot be stored", async () => {
  const { server, actions, storage } = await startWithFakeServer();
  storage.isWriteFailing = true;

  actions.deleteMatch("match-1");
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listPolls()).toHaveLength(1);
});

test("deletes the server's polls after all data is deleted", async () => {
  const { server, actions } = await startWithFakeServer();

  await actions.deleteAllData();
  await flushPromises();

  expect(server.listPolls()).toEqual([]);
});
