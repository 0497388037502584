import {
  addDaysToDate,
  countAnswers,
  getActivePlayers,
  parseBackup,
  publishCallUp,
  serializeBackup,
  toDeviceDate,
} from "@squadsheet/domain";
import {
  buildAppData,
  buildCallUpDraft,
  buildMatch,
  buildPlayer,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";
import { createPollClient } from "@squadsheet/poll-client";
import { startTestServer } from "@squadsheet/server-process";
import { Client as DatabaseClient } from "pg";

import { findPlayerKey } from "../fakes/fake-poll-server";
import { FakeStorage } from "../fakes/fake-storage";
import { startNetworkProxy } from "./network-proxy";
import { startDataLayer, waitForState } from "./sync-harness";

// The server accepts only a kick-off near the current date.
const MATCH_DATE = addDaysToDate(toDeviceDate(new Date()), 3);

let server;
let network;
let familyClient;

beforeAll(async () => {
  server = await startTestServer();
  familyClient = createPollClient(server.url);
});

afterAll(() => server.dispose());

beforeEach(async () => {
  network = await startNetworkProxy(server.url);
});

afterEach(() => network.close());

function startPhone(storage) {
  return startDataLayer(storage, createPollClient(network.url));
}

function waitForConnection({ engine }, expectedConnection) {
  return waitForState(engine.statusStore, ({ connections }) =>
    Object.values(connections).includes(expectedConnection),
  );
}

function waitForEmptyQueue({ store }) {
  return waitForState(store, (state) => Object.keys(state.pendingOperations).length === 0);
}

async function countAnswersAfterReplies({ store, getMatch }, replyCount) {
  await waitForState(store, () => Object.keys(getMatch().replies).length === replyCount);
  return countAnswers(getMatch().replies, getActivePlayers(store.getState().teams["team-1"]));
}

async function startLivePoll() {
  const match = buildMatch({ startsAt: `${MATCH_DATE}T10:00:00+00:00`, timeZone: "UTC" });
  const phone = await startPhone(
    new FakeStorage(buildAppData({ teams: [buildTeam()], matches: [match] })),
  );
  const { poll } = await phone.engine.startPoll("match-1");
  await waitForConnection(phone, "live");
  return { phone, pollId: poll.id };
}

async function voteAsFamily(pollId, playerLabel, answer) {
  const playerKey = findPlayerKey(await familyClient.getPoll(pollId), playerLabel);
  await familyClient.submitVote(pollId, { playerKey, answer });
}

async function readExpiry(pollId) {
  const database = new DatabaseClient(server.databaseUrl);
  await database.connect();
  const { rows } = await database
    .query("SELECT expires_at FROM polls WHERE id = $1", [pollId])
    .finally(() => database.end());
  return rows[0].expires_at.toISOString();
}

test("counts a vote before and a vote after it reconnects to a restarted server", async () => {
  const { phone, pollId } = await startLivePoll();
  await server.stop();
  await waitForConnection(phone, "offline");
  network.setOffline(true);
  await server.start();

  await voteAsFamily(pollId, "#1 Player 1", "available");
  network.setOffline(false);
  await waitForConnection(phone, "live");
  await voteAsFamily(pollId, "#2 Player 2", "unavailable");

  expect(await countAnswersAfterReplies(phone, 2)).toEqual({
    available: 1,
    unavailable: 1,
    none: 10,
  });
});

test("lets a 13th player vote in an open poll and keeps its 5 answers", async () => {
  const { phone, pollId } = await startLivePoll();
  for (const shirtNumber of [1, 2, 3, 4, 5]) {
    await voteAsFamily(pollId, `#${shirtNumber} Player ${shirtNumber}`, "available");
  }

  phone.actions.savePlayers("team-1", [
    buildPlayer({ id: "player-13", displayName: "Zoe K.", shirtNumber: 13 }),
  ]);
  await waitForEmptyQueue(phone);
  await voteAsFamily(pollId, "#13 Zoe K.", "unavailable");

  expect(await countAnswersAfterReplies(phone, 6)).toEqual({
    available: 5,
    unavailable: 1,
    none: 7,
  });
  const { ownerSecret } = phone.getMatch().poll;
  expect(await createPollClient(server.url).getVotes({ pollId, ownerSecret })).toHaveLength(6);
});

test("keeps the poll of a match postponed by 14 days until 7 days after the new date", async () => {
  const { phone, pollId } = await startLivePoll();

  phone.actions.updateMatch("match-1", (match) => ({
    ...match,
    startsAt: `${addDaysToDate(MATCH_DATE, 14)}T10:00:00+00:00`,
  }));
  await waitForEmptyQueue(phone);

  expect(await readExpiry(pollId)).toBe(`${addDaysToDate(MATCH_DATE, 21)}T10:00:00.000Z`);
});

test("deletes the poll of a team deleted offline, after a restart and a reconnect", async () => {
  const { phone, pollId } = await startLivePoll();
  network.setOffline(true);
  phone.actions.deleteTeam("team-1");
  await phone.actions.flushWrites();
  phone.stop();
  const restartedPhone = await startPhone(phone.storage);
  await expect(familyClient.getPoll(pollId)).resolves.toMatchObject({ id: pollId });

  network.setOffline(false);
  await waitForEmptyQueue(restartedPhone);

  await expect(familyClient.getPoll(pollId)).rejects.toMatchObject({ status: 404 });
});

describe("publishing anyway", () => {
  async function publishOffline() {
    const { phone, pollId } = await startLivePoll();
    network.setOffline(true);
    const draft = buildCallUpDraft({ selectedPlayerIds: ["player-1"] });
    phone.actions.updateMatch("match-1", (match) =>
      publishCallUp(match, { draft, team: buildTeam(), venue: buildVenue(), now: new Date() }),
    );
    return { phone, pollId };
  }

  test("closes the link once back online", async () => {
    const { phone, pollId } = await publishOffline();
    await expect(familyClient.getPoll(pollId)).resolves.toMatchObject({ closed: false });

    network.setOffline(false);
    await waitForEmptyQueue(phone);

    await expect(voteAsFamily(pollId, "#1 Player 1", "available")).rejects.toMatchObject({
      status: 409,
    });
  });

  test("keeps the call-up when a vote arrives before the link closes", async () => {
    const { phone, pollId } = await publishOffline();
    const { callUp } = phone.getMatch();
    await voteAsFamily(pollId, "#1 Player 1", "unavailable");

    network.setOffline(false);
    await waitForEmptyQueue(phone);

    expect(phone.getMatch()).toMatchObject({ poll: { state: "closed" }, callUp });
  });
});

test("carries an open poll on to a new phone through a backup", async () => {
  const { phone, pollId } = await startLivePoll();
  const backup = new TextEncoder().encode(serializeBackup(phone.store.getState()));
  phone.stop();
  const newPhone = await startPhone(new FakeStorage());

  await newPhone.actions.replaceData(parseBackup(backup));
  await voteAsFamily(pollId, "#7 Player 7", "available");

  expect(await countAnswersAfterReplies(newPhone, 1)).toEqual({
    available: 1,
    unavailable: 0,
    none: 11,
  });
});
