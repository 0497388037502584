import { addDaysToDate, toDeviceDate, toZonedTimestamp } from "@squadsheet/domain";
import { buildMatch, buildTeam, buildVenue } from "@squadsheet/domain/factories";
import { createPollClient } from "@squadsheet/poll-client";
import { startTestServer } from "@squadsheet/server-process";

import { findPlayerKey } from "../fakes/fake-poll-server";
import { act, fillField, pressButton, pressControl, renderApp, screen, waitFor } from "../harness";

// The app's part of acceptance checks 3 to 6, against the real server, PostgreSQL and socket.

const LIVE_UPDATE_TIMEOUT = { timeout: 5000 };
const SETUP_TIMEOUT = { timeout: 30_000 };

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.dispose());

/** Starts a poll in the app, and returns once its socket is live. */
async function startLivePoll() {
  const now = new Date();
  const startsAt = toZonedTimestamp(addDaysToDate(toDeviceDate(now), 7), "10:30", "Europe/Madrid");
  const { share } = await renderApp({
    url: "/matches/match-1",
    now,
    pollClient: createPollClient(server.url),
    teams: [buildTeam()],
    venues: [buildVenue()],
    matches: [buildMatch({ startsAt, venueId: "venue-1" })],
  });
  await pressButton("Start availability poll");
  await screen.findByText("Live", {}, SETUP_TIMEOUT);

  const familyClient = createPollClient(server.url);
  const pollId = share.sharedTexts[0].match(/\/p\/(\w{22})$/m)[1];
  async function voteForPlayer7(answer) {
    const playerKey = findPlayerKey(await familyClient.getPoll(pollId), "#7 Player 7");
    return familyClient.submitVote(pollId, { playerKey, answer });
  }
  return { share, voteForPlayer7 };
}

async function publishTenPlayers(share) {
  await pressButton("Build call-up");
  for (let shirtNumber = 1; shirtNumber <= 10; shirtNumber += 1) {
    await pressControl("checkbox", `Player ${shirtNumber}`);
  }
  await fillField("Kit", "Red home");
  await pressButton("Preview");
  await pressButton("Publish and share");
  await waitFor(() => expect(share.sharedTexts).toHaveLength(2), SETUP_TIMEOUT);
}

test("acceptance check 3: a family's answer reaches the counters", async () => {
  const { voteForPlayer7 } = await startLivePoll();

  await act(() => voteForPlayer7("available"));

  expect(await screen.findByLabelText("Available 1", {}, LIVE_UPDATE_TIMEOUT)).toBeOnTheScreen();
  expect(screen.getByLabelText("No reply 11")).toBeOnTheScreen();
});

test("acceptance check 4: a changed answer moves between the counters", async () => {
  const { voteForPlayer7 } = await startLivePoll();
  await act(() => voteForPlayer7("available"));

  await act(() => voteForPlayer7("unavailable"));

  expect(await screen.findByLabelText("Unavailable 1", {}, LIVE_UPDATE_TIMEOUT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Available 0")).toBeOnTheScreen();
});

test("acceptance check 5: publishing shares 10 numbered players, the times and a map link", async () => {
  const { share } = await startLivePoll();

  await publishTenPlayers(share);

  const notice = share.sharedTexts[1];
  expect(notice.match(/^\d+\. Player \d+ \(#\d+\)$/gm)).toHaveLength(10);
  expect(notice).toContain("Meet 09:45 · Kick-off 10:30");
  expect(notice).toContain("https://www.google.com/maps/search/?api=1&query=51.5549%2C-0.0218");
});

test("acceptance check 6: the server rejects a vote after publishing", async () => {
  const { share, voteForPlayer7 } = await startLivePoll();

  await publishTenPlayers(share);

  await expect(voteForPlayer7("available")).rejects.toMatchObject({ status: 409 });
});
