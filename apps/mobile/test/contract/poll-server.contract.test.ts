import { createPollClient } from "@squadsheet/poll-client";
import { startTestServer } from "@squadsheet/server-process";

import { FakePollServer } from "../fakes/fake-poll-server";
import { computeSha256Sync } from "../fakes/node-crypto";
import { subscribeToEvents } from "./socket-harness";

const OWNER_SECRET = "ab".repeat(32);
const WRONG_SECRET = "cd".repeat(32);
const DETAILS = {
  matchLabel: "vs Rivals FC",
  startsAt: `${new Date().getFullYear() + 1}-01-16T10:30:00+01:00`,
  opponent: "Rivals FC",
  teamName: "U12 A",
  players: [
    { key: "key-7", label: "#7 Mateo R." },
    { key: "key-9", label: "#9 Zoë <K>" },
  ],
};

async function startFakeServer() {
  return { client: new FakePollServer().client, dispose: () => undefined };
}

async function startRealServer() {
  const { url, dispose } = await startTestServer();
  return { client: createPollClient(url), dispose };
}

describe.each([
  ["fake", startFakeServer],
  ["real", startRealServer],
])("the %s poll server", (_, startServer) => {
  let client;
  let dispose;
  let pollId;
  let owner;

  const submitVote = (playerKey, answer = "available") =>
    client.submitVote(pollId, { playerKey, answer });
  const withdrawVote = ({ playerKey, updatedAt }) =>
    client.submitVote(pollId, { playerKey, answer: "none", expectedUpdatedAt: updatedAt });
  const createPoll = (changes) =>
    client.createPoll({ ...DETAILS, ownerHash: computeSha256Sync(OWNER_SECRET), ...changes });

  beforeAll(async () => {
    ({ client, dispose } = await startServer());
  });

  afterAll(() => dispose());

  beforeEach(async () => {
    pollId = (await createPoll()).id;
    owner = { pollId, ownerSecret: OWNER_SECRET };
  });

  test("gives a poll an id of 22 alphanumeric characters", () => {
    expect(pollId).toMatch(/^[A-Za-z0-9]{22}$/);
  });

  test("returns the uploaded details without the owner hash", async () => {
    expect(await client.getPoll(pollId)).toEqual({ ...DETAILS, id: pollId, closed: false });
  });

  test.each([
    ["no players", []],
    ["a duplicate key", [DETAILS.players[0], DETAILS.players[0]]],
    [
      "101 players",
      Array.from({ length: 101 }, (_item, index) => ({ key: `key-${index}`, label: "Player" })),
    ],
  ])("refuses a poll with %s", async (_name, players) => {
    await expect(createPoll({ players })).rejects.toMatchObject({ status: 422, code: "refused" });
  });

  test("keeps the last vote of a player, with a later updatedAt", async () => {
    const firstVote = await submitVote("key-7", "available");

    const { updatedAt } = await submitVote("key-7", "unavailable");

    expect(await client.getVotes(owner)).toEqual([
      { playerKey: "key-7", answer: "unavailable", updatedAt },
    ]);
    expect(Date.parse(updatedAt)).toBeGreaterThan(Date.parse(firstVote.updatedAt));
  });

  test("rejects a vote for an unknown player key", async () => {
    await expect(submitVote("key-99")).rejects.toMatchObject({ status: 404 });
  });

  test("lists a withdrawn vote as none", async () => {
    await withdrawVote(await submitVote("key-7"));

    expect(await client.getVotes(owner)).toMatchObject([{ playerKey: "key-7", answer: "none" }]);
  });

  test("rejects the withdrawal of a vote that has changed", async () => {
    const firstVote = await submitVote("key-7");
    await submitVote("key-7", "unavailable");

    await expect(withdrawVote(firstVote)).rejects.toMatchObject({ status: 412 });
  });

  test("replaces the details on update", async () => {
    await client.updatePoll(owner, { ...DETAILS, opponent: "City Youth" });

    expect(await client.getPoll(pollId)).toMatchObject({ opponent: "City Youth" });
  });

  test("keeps only the votes of remaining keys on update", async () => {
    const remainingVote = await submitVote("key-7");
    await submitVote("key-9");

    await client.updatePoll(owner, { ...DETAILS, players: [DETAILS.players[0]] });

    expect(await client.getVotes(owner)).toEqual([remainingVote]);
  });

  test("returns the final votes from every close", async () => {
    const vote = await submitVote("key-7");

    expect([await client.closePoll(owner), await client.closePoll(owner)]).toEqual([
      [vote],
      [vote],
    ]);
  });

  test("reports a closed poll as closed", async () => {
    await client.closePoll(owner);

    expect(await client.getPoll(pollId)).toMatchObject({ closed: true });
  });

  test.each([
    ["a vote", () => submitVote("key-7")],
    ["an update", () => client.updatePoll(owner, DETAILS)],
  ])("rejects %s after the poll is closed", async (_name, sendRequest) => {
    await client.closePoll(owner);

    await expect(sendRequest()).rejects.toMatchObject({ status: 409, code: "closed" });
  });

  describe.each(["getVotes", "updatePoll", "closePoll", "deletePoll"])("%s", (method) => {
    test("refuses a wrong secret", async () => {
      await expect(
        client[method]({ pollId, ownerSecret: WRONG_SECRET }, DETAILS),
      ).rejects.toMatchObject({ status: 403, code: "refused" });
    });

    test("does not find a deleted poll", async () => {
      await client.deletePoll(owner);

      await expect(client[method](owner, DETAILS)).rejects.toMatchObject({
        status: 404,
        code: "notFound",
      });
    });
  });

  test("emits a vote to the poll's subscriber", async () => {
    const events = subscribeToEvents(client, owner);
    await events.waitFor("joined");

    const [event, vote] = await Promise.all([events.waitFor("vote"), submitVote("key-7")]);

    expect(event).toEqual(vote);
  });

  test("emits each event only to its own poll's subscriber", async () => {
    const otherOwner = { ...owner, pollId: (await createPoll()).id };
    await subscribeToEvents(client, owner).waitFor("joined");
    const otherEvents = subscribeToEvents(client, otherOwner);
    await otherEvents.waitFor("joined");

    await submitVote("key-7");
    await Promise.all([otherEvents.waitFor("closed"), client.closePoll(otherOwner)]);

    expect(otherEvents.names).toEqual(["joined", "closed"]);
  });

  test("emits nothing to a subscriber with a wrong secret", async () => {
    const otherOwner = { ...owner, pollId: (await createPoll()).id };
    const events = subscribeToEvents(client, { pollId, ownerSecret: WRONG_SECRET });
    const otherEvents = subscribeToEvents(client, otherOwner);
    await otherEvents.waitFor("joined");

    await submitVote("key-7");
    // The socket is shared and ordered, so the vote would have arrived before this event.
    await Promise.all([otherEvents.waitFor("closed"), client.closePoll(otherOwner)]);

    expect(events.names).toEqual([]);
  });
});
