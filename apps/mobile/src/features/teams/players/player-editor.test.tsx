import {
  buildPlayer,
  buildPlayers,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import {
  fillField,
  navigateBack,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  screen,
} from "../../../../test/harness";

const PAST_MATCH = buildPublishedMatch({ startsAt: "2027-01-02T10:30:00+01:00" });

async function openFirstPlayer({ players = buildPlayers(2), matches = [] } = {}) {
  const app = await renderApp({ url: "/teams", teams: [buildTeam({ players })], matches });
  await pressButton(/^U12 A/);
  await pressButton(/Player 1/);
  return {
    ...app,
    readPlayers: async () => (await app.storage.readData()).teams["team-1"].players,
  };
}

test("acceptance check 9: a renamed player has the new name in the team and in history", async () => {
  await openFirstPlayer({ matches: [PAST_MATCH] });

  await fillField("Player name", "Mateo R.");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /Mateo R\./ })).toBeOnTheScreen();
  await navigateBack();
  await pressTab("History");
  await pressButton(/Rivals FC/);
  expect(screen).toHavePathname("/matches/match-1");
  expect(await screen.findByText("Mateo R.")).toBeOnTheScreen();
});

test("sends a new label to the open poll under the same key", async () => {
  const { server } = await openFirstPlayer({ matches: [buildPollingMatch()] });

  await fillField("Player name", "Mateo R.");
  await pressButton("Save");

  expect(server.listPolls()[0].players).toContainEqual({ key: "key-1", label: "#1 Mateo R." });
});

test("lists a deactivated player as inactive", async () => {
  await openFirstPlayer();

  await pressControl("switch", /Active/);
  await pressButton("Save");

  expect(screen.getByRole("heading", { name: "Inactive · 1" })).toBeOnTheScreen();
});

test("refuses to activate a player with the label of an active teammate", async () => {
  const players = [buildPlayer({ active: false }), buildPlayer({ id: "player-2" })];
  await renderApp({ url: "/teams/team-1/players/player-1", teams: [buildTeam({ players })] });

  await pressControl("switch", /Active/);
  await pressButton("Save");

  expect(screen.getByText(/Another player has this name and number/)).toBeOnTheScreen();
});

test("archives a player without a swipe", async () => {
  await openFirstPlayer();

  await pressButton("Archive player");

  expect(screen.getByRole("button", { name: "Restore Player 1" })).toBeOnTheScreen();
});

test("deletes a player who is in no call-up", async () => {
  const { readPlayers } = await openFirstPlayer();
  await pressButton("Delete player");

  await pressButton("Delete player");

  expect(await readPlayers()).toMatchObject([{ id: "player-2" }]);
});

test("explains that a player who is in history cannot be deleted", async () => {
  await openFirstPlayer({ matches: [PAST_MATCH] });

  await pressButton("Delete player");

  expect(screen.getByText(/archived instead of deleted/)).toBeOnTheScreen();
});

test("archives a player who is in history instead of deleting", async () => {
  const { readPlayers } = await openFirstPlayer({ matches: [PAST_MATCH] });
  await pressButton("Delete player");

  await pressButton("Archive player");

  expect((await readPlayers())[0]).toMatchObject({ id: "player-1", archived: true });
});

test("can undo the archiving that replaces a deletion", async () => {
  const { readPlayers } = await openFirstPlayer({ matches: [PAST_MATCH] });
  await pressButton("Delete player");
  await pressButton("Archive player");

  await pressButton("Undo");

  expect((await readPlayers())[0]).toMatchObject({ id: "player-1", archived: false });
});

test("asks before discarding unsaved changes", async () => {
  await openFirstPlayer();
  await fillField("Position", "Forward");

  await navigateBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("shows the not-found screen for an unknown player", async () => {
  await renderApp({ url: "/teams/team-1/players/unknown", teams: [buildTeam()] });

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
