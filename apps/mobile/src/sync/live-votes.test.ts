import {
  buildFamilyReply,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
} from "@squadsheet/domain/factories";
import { focusManager, onlineManager } from "@tanstack/react-query";

import {
  flushPromises,
  returnToForeground,
  startWithFakeServer,
} from "../../test/contract/fake-sync-harness";
import { startDataLayer } from "../../test/contract/sync-harness";

const POLL_ID = buildPoll().id;
const PLAYER_7_AVAILABLE = {
  "player-7": buildFamilyReply("available", "2027-01-08T12:00:00.000Z"),
};

async function startWithMissedVote() {
  const app = await startWithFakeServer();
  app.server.isDroppingEvents = true;
  app.server.voteAsFamily(POLL_ID, "#7 Player 7", "available");
  app.server.isDroppingEvents = false;
  return app;
}

describe("a live vote", () => {
  test("becomes the player's family reply", async () => {
    const { server, getMatch } = await startWithFakeServer();

    server.voteAsFamily(POLL_ID, "#7 Player 7", "available");

    expect(getMatch().replies).toEqual(PLAYER_7_AVAILABLE);
  });

  test("writes one storage key", async () => {
    const { server, storage } = await startWithFakeServer();
    storage.writtenBatches.length = 0;

    server.voteAsFamily(POLL_ID, "#7 Player 7", "available");
    await flushPromises();

    expect(storage.writtenBatches).toEqual([["squadsheet/1/matches/match-1"]]);
  });

  test("reaches only the match of its poll", async () => {
    const otherMatch = buildPollingMatch({
      id: "match-2",
      poll: buildPoll({ id: "b".repeat(22) }),
    });
    const { server, getMatch } = await startWithFakeServer({
      matches: [buildPollingMatch(), otherMatch],
    });

    server.voteAsFamily("b".repeat(22), "#7 Player 7", "available");

    expect([getMatch("match-1").replies, getMatch("match-2").replies]).toEqual([
      {},
      PLAYER_7_AVAILABLE,
    ]);
  });

  test("is not undone by an older list that arrives after it", async () => {
    const { server, engine, getMatch } = await startWithMissedVote();
    server.latencyMs = 500;
    void engine.refreshVotes("match-1");

    server.voteAsFamily(POLL_ID, "#7 Player 7", "unavailable");
    await jest.advanceTimersByTimeAsync(500);

    expect(getMatch().replies["player-7"].family.answer).toBe("unavailable");
  });
});

describe("a missed vote", () => {
  test("is fetched when the socket reconnects", async () => {
    const { server, getMatch } = await startWithFakeServer();
    server.setOffline(true);
    server.voteAsFamily(POLL_ID, "#7 Player 7", "available");

    server.setOffline(false);
    await flushPromises();

    expect(getMatch().replies).toEqual(PLAYER_7_AVAILABLE);
  });

  test("is fetched when it falls between the first request and the first join", async () => {
    const { server, storage, stop } = await startWithFakeServer();
    stop();
    server.latencyMs = 500;
    const subscribeToPoll = jest.fn(() => jest.fn());
    const { getMatch } = await startDataLayer(storage, { ...server.client, subscribeToPoll });
    server.voteAsFamily(POLL_ID, "#7 Player 7", "available");

    subscribeToPoll.mock.calls[0][1].onJoined();
    await jest.advanceTimersByTimeAsync(500);

    expect(getMatch().replies).toEqual(PLAYER_7_AVAILABLE);
  });

  test("is fetched on return to the foreground", async () => {
    const { getMatch } = await startWithMissedVote();

    await returnToForeground();

    expect(getMatch().replies).toEqual(PLAYER_7_AVAILABLE);
  });

  test("is fetched within 30 s", async () => {
    const { getMatch } = await startWithMissedVote();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getMatch().replies).toEqual(PLAYER_7_AVAILABLE);
  });

  test("is not fetched in the background", async () => {
    const { getMatch } = await startWithMissedVote();

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(90_000);

    expect(getMatch().replies).toEqual({});
  });

  test("is fetched when the poll is closed elsewhere", async () => {
    const { server, getMatch } = await startWithMissedVote();

    server.closePoll(POLL_ID);
    await flushPromises();

    expect(getMatch()).toMatchObject({
      status: "polling",
      poll: { state: "closed" },
      replies: PLAYER_7_AVAILABLE,
    });
  });

  test("is still fetched when the request after the closed event fails", async () => {
    const { server, getMatch } = await startWithMissedVote();
    server.failureStatus = 503;
    server.closePoll(POLL_ID);
    await flushPromises();

    server.failureStatus = undefined;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getMatch()).toMatchObject({ poll: { state: "closed" }, replies: PLAYER_7_AVAILABLE });
  });
});

describe("the connection", () => {
  test("is live once the socket has joined", async () => {
    const { engine } = await startWithFakeServer();

    expect(engine.statusStore.getState().connections).toEqual({ [POLL_ID]: "live" });
  });

  test("is offline when the server is unreachable", async () => {
    const { engine, server } = await startWithFakeServer();

    server.setOffline(true);
    await flushPromises();

    expect(engine.statusStore.getState().connections).toEqual({ [POLL_ID]: "offline" });
  });

  test("is offline as soon as the device loses its network", async () => {
    const { engine } = await startWithFakeServer();

    onlineManager.setOnline(false);

    expect(engine.statusStore.getState().connections).toEqual({ [POLL_ID]: "offline" });
  });

  test("is not opened for a published match", async () => {
    const { engine } = await startWithFakeServer({ matches: [buildPublishedMatch()] });

    expect(engine.statusStore.getState().connections).toEqual({});
  });
});

test("marks a poll that returns 404 as expired and keeps its replies", async () => {
  const { server, engine, getMatch } = await startWithFakeServer();
  server.voteAsFamily(POLL_ID, "#7 Player 7", "available");
  server.expirePoll(POLL_ID);

  await engine.refreshVotes("match-1");

  expect(getMatch()).toMatchObject({ poll: { state: "expired" }, replies: PLAYER_7_AVAILABLE });
});

test("keeps the replies and their last update time over an offline restart", async () => {
  const { server, storage, stop } = await startWithMissedVote();
  await jest.advanceTimersByTimeAsync(30_000);
  stop();
  server.setOffline(true);

  const { getMatch } = await startDataLayer(storage, server.client);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getMatch()).toMatchObject({
    poll: { syncedAt: "2027-01-08T12:00:30.000Z" },
    replies: PLAYER_7_AVAILABLE,
  });
});

test("finds on reconnect that the poll was closed in the meantime", async () => {
  const { server, getMatch } = await startWithFakeServer();
  server.setOffline(true);
  server.closePoll(POLL_ID);

  server.setOffline(false);
  await flushPromises();

  expect(getMatch().poll.state).toBe("closed");
});
