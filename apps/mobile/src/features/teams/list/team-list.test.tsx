import { buildMatch, buildPlayer, buildPlayers, buildTeam } from "@squadsheet/domain/factories";

import {
  fillField,
  navigateBack,
  pressButton,
  pressTab,
  renderApp,
  screen,
} from "../../../../test/harness";

test('acceptance check 1: a fresh install lists "U12 A" with its 12 players', async () => {
  await renderApp();

  await pressTab("Teams");
  await pressButton("New team");
  await fillField("Name", "U12 A");
  await pressButton("Create team");
  await pressButton("Add player");
  for (const { displayName } of buildPlayers(12)) {
    await fillField("Player name", displayName);
    await pressButton("Save and add another");
  }
  await pressButton("Done");
  await navigateBack();

  expect(screen).toHavePathname("/teams");
  expect(screen.getByRole("button", { name: /players/ })).toHaveTextContent(/^U12 A12 players/);
});

test("invites a coach with no team to create one", async () => {
  await renderApp({ url: "/teams" });

  expect(screen.getByRole("heading", { name: "Create your first team" })).toBeOnTheScreen();
});

test("counts only the active players beside the category", async () => {
  const players = [
    buildPlayer(),
    buildPlayer({ id: "inactive", active: false }),
    buildPlayer({ id: "archived", archived: true }),
  ];

  await renderApp({ url: "/teams", teams: [buildTeam({ category: "Under 12", players })] });

  expect(await screen.findByText("Under 12 · 1 player")).toBeOnTheScreen();
});

test("shows a team's next match", async () => {
  await renderApp({ url: "/teams", teams: [buildTeam()], matches: [buildMatch()] });

  expect(await screen.findByText("Next: Sat 16 Jan vs Rivals FC")).toBeOnTheScreen();
});

test("restores an archived team", async () => {
  const { storage } = await renderApp({ url: "/teams", teams: [buildTeam({ archived: true })] });

  await pressButton("Restore U12 A");

  expect(screen.queryByRole("heading", { name: "Archived" })).toBeNull();
  expect((await storage.readData()).teams["team-1"].archived).toBe(false);
});
