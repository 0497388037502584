import { buildMatch, buildPlayer, buildTeam } from "@squadsheet/domain/factories";

import {
  advanceTime,
  fillField,
  navigateBack,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../test/harness";

function renderDraft({ team = buildTeam(), match = buildMatch() } = {}) {
  return renderApp({ url: "/matches/match-1", teams: [team], matches: [match] });
}

async function openEditor() {
  await pressButton("More options");
  await pressButton("Edit match");
}

test("acceptance check 2: a new match shows its link and is Polling once its poll starts", async () => {
  await renderApp({ teams: [buildTeam()] });
  await pressButton("New match");
  await fillField("Opponent", "Rivals FC");
  await pressButton("Save match");

  await pressButton("Start availability poll");

  expect(screen.getByText(/^https:\/\/polls\.example\/p\/\w{22}$/)).toBeOnTheScreen();
  expect(screen.getByText("Polling")).toBeOnTheScreen();
});

test("acceptance check 7: a match stays Draft when its poll starts offline", async () => {
  const { server } = await renderDraft();
  server.setOffline(true);

  await pressButton("Start availability poll");

  expect(screen.getByText("No connection. Poll not started.")).toBeOnTheScreen();
  expect(screen.getByText("Draft")).toBeOnTheScreen();
});

test("reports an upload that times out after 10 seconds", async () => {
  const { server } = await renderDraft();
  server.isTimingOut = true;
  await pressButton("Start availability poll");

  await advanceTime(10_000);

  expect(screen.getByText("No connection. Poll not started.")).toBeOnTheScreen();
});

test("opens the share sheet with the link", async () => {
  const { server, share } = await renderDraft();

  await pressButton("Start availability poll");

  expect(share.sharedTexts).toEqual([expect.stringContaining(`/p/${server.listPolls()[0].id}`)]);
});

test("uploads only the match and the active players' labels with random keys", async () => {
  const players = [
    buildPlayer({ position: "Goalkeeper" }),
    buildPlayer({ id: "inactive", active: false }),
    buildPlayer({ id: "archived", archived: true }),
  ];
  const { server } = await renderDraft({
    team: buildTeam({ players }),
    match: buildMatch({ notes: "Private" }),
  });

  await pressButton("Start availability poll");

  expect(server.uploads).toEqual([
    {
      matchLabel: "vs Rivals FC",
      startsAt: "2027-01-16T10:30:00+01:00",
      opponent: "Rivals FC",
      teamName: "U12 A",
      ownerHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      players: [{ key: expect.stringMatching(/^[0-9a-f]{16,}$/), label: "#1 Noah B." }],
    },
  ]);
});

test("creates one poll on a double tap", async () => {
  const { server } = await renderDraft();
  server.latencyMs = 500;

  await pressButton("Start availability poll");
  await pressButton("Start availability poll");
  await advanceTime(500);

  expect(server.uploads).toHaveLength(1);
});

test.each([
  ["This team has no active players to ask.", { team: buildTeam({ players: [] }) }],
  [
    "Kick-off has already passed. Change the date or time first.",
    { match: buildMatch({ startsAt: "2027-01-08T10:00:00+01:00" }) },
  ],
  [
    "A poll can start at most 2 years before kick-off.",
    { match: buildMatch({ startsAt: "2030-01-12T10:00:00+01:00" }) },
  ],
])('explains "%s" without an upload', async (expectedMessage, records) => {
  const { server } = await renderDraft(records);

  await pressButton("Start availability poll");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(server.uploads).toEqual([]);
});

test("adds the chosen reply date to the poll message", async () => {
  const { share } = await renderDraft();
  await pickDateTime(/Reply by/, "2027-01-14");

  await pressButton("Start availability poll");

  expect(share.sharedTexts).toEqual([expect.stringContaining("Reply by Thursday 14 January")]);
});

test.each([
  ["before today", "2027-01-07"],
  ["after the match", "2027-01-17"],
])("refuses a reply date %s", async (_, date) => {
  await renderDraft();

  await pickDateTime(/Reply by/, date);

  expect(screen.getByText("Choose a day from today to the match day")).toBeOnTheScreen();
});

test("drops the reply date when the match moves to another day", async () => {
  const { share } = await renderDraft();
  await pickDateTime(/Reply by/, "2027-01-14");
  await openEditor();
  await pickDateTime(/^Date/, "2027-01-10");
  await pressButton("Save match");

  await pressButton("Start availability poll");

  expect(share.sharedTexts).toEqual([expect.not.stringContaining("Reply by")]);
});

describe("a slow upload", () => {
  async function startSlowUpload() {
    const app = await renderApp({
      url: "/matches/match-1",
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })],
      matches: [buildMatch()],
    });
    app.server.latencyMs = 5000;
    await pressButton("Start availability poll");
    return app;
  }

  test("opens no share sheet over another screen", async () => {
    const { share } = await startSlowUpload();
    await navigateBack();

    await advanceTime(5000);

    expect(share.sharedTexts).toEqual([]);
  });

  test("fixes the team although the editor was opened on the draft", async () => {
    const { storage } = await startSlowUpload();
    await openEditor();
    await pressButton("Team, U12 A");
    await pressControl("radio", "U10 Girls");
    await advanceTime(5000);

    await pressButton("Save match");

    expect((await storage.readData()).matches["match-1"].teamId).toBe("team-1");
  });
});

describe("reminder", () => {
  test("is explained before the system asks for permission", async () => {
    const { notifications } = await renderDraft();

    await pressControl("switch", "Remind me 24 h before");

    expect(screen.getByText("Never miss a call-up")).toBeOnTheScreen();
    expect(notifications.permissionRequestCount).toBe(0);
  });

  test("is scheduled 24 hours before kick-off once the poll starts", async () => {
    const { notifications } = await renderDraft();
    await pressControl("switch", "Remind me 24 h before");
    await pressButton("Allow reminders");

    await pressButton("Start availability poll");

    expect(notifications.reminders).toMatchObject([
      { matchId: "match-1", firesAt: "2027-01-15T09:30:00.000Z" },
    ]);
  });
});
