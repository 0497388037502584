import { buildPoll, buildPollingMatch } from "@squadsheet/domain/factories";

import { startWithFakeServer } from "../../test/contract/fake-sync-harness";

const POLL_ID = buildPoll().id;

test("closes the poll on the server", async () => {
  const { engine, server } = await startWithFakeServer();

  await engine.closePoll("match-1");

  expect(server.listPolls()).toMatchObject([{ closed: true }]);
});

test("resolves to the match with a vote that no event delivered", async () => {
  const { engine, server } = await startWithFakeServer();
  server.isDroppingEvents = true;
  server.voteAsFamily(POLL_ID, "#7 Player 7", "unavailable");

  const match = await engine.closePoll("match-1");

  expect(match).toMatchObject({
    status: "polling",
    poll: { state: "closed" },
    replies: { "player-7": { family: { answer: "unavailable" } } },
  });
});

test("succeeds for a poll that has expired", async () => {
  const { engine, server } = await startWithFakeServer();
  server.expirePoll(POLL_ID);

  expect(await engine.closePoll("match-1")).toMatchObject({ poll: { state: "expired" } });
});

test.each(["closed", "expired"])("needs no connection for a poll known to be %s", async (state) => {
  const { engine, server } = await startWithFakeServer({
    matches: [buildPollingMatch({ poll: buildPoll({ state }) })],
  });
  server.setOffline(true);

  expect(await engine.closePoll("match-1")).toMatchObject({ poll: { state } });
});

test("leaves the poll open and queues nothing when it fails", async () => {
  const { engine, server, store, getMatch } = await startWithFakeServer();
  server.setOffline(true);

  const result = await engine.closePoll("match-1");

  expect([result, getMatch().poll.state, store.getState().pendingOperations]).toEqual([
    null,
    "open",
    {},
  ]);
});
