import { buildMatch, buildPollingMatch, buildTeam, buildVenue } from "@squadsheet/domain/factories";

import {
  act,
  fillField,
  fireEvent,
  navigateBack,
  pressButton,
  renderApp,
  screen,
} from "../../../../test/harness";

async function openTeam(records = {}) {
  const app = await renderApp({ url: "/teams", teams: [buildTeam()], ...records });
  await pressButton(/^U12 A/);
  return app;
}

async function selectMenuItem(name) {
  await pressButton("More options");
  await pressButton(name);
}

async function deleteTeam() {
  await selectMenuItem("Delete team");
  await fillField("Type the team's name to confirm", "U12 A");
  await pressButton("Delete team");
}

describe("a new team", () => {
  test("requires a name", async () => {
    const { storage } = await renderApp({ url: "/teams/new" });

    await pressButton("Create team");

    expect(screen.getByText("Enter the team's name")).toBeOnTheScreen();
    expect((await storage.readData()).teams).toEqual({});
  });

  test("is stored once after a double tap", async () => {
    const { storage } = await renderApp({ url: "/teams/new" });
    await fillField("Name", "U12 A");
    const button = screen.getByRole("button", { name: "Create team" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(Object.keys((await storage.readData()).teams)).toHaveLength(1);
  });

  test.each([
    ["Import list", "/teams/team-1/import-roster"],
    ["Import fixtures", "/teams/team-1/import-fixtures"],
  ])('offers "%s" on its empty roster', async (name, expectedPath) => {
    await renderApp({ url: "/teams/team-1", teams: [buildTeam({ players: [] })] });

    await pressButton(new RegExp(name));

    expect(screen).toHavePathname(expectedPath);
  });
});

describe("editing", () => {
  test("stores the changed fields and keeps the others", async () => {
    const team = buildTeam({ category: "Under 12", defaultVenueId: "venue-1", squadSize: 9 });
    const { storage } = await openTeam({ teams: [team], venues: [buildVenue()] });

    await fillField("Category", "");
    await fillField("Default kit", " Red home ");
    await pressButton("Save changes");

    expect((await storage.readData()).teams["team-1"]).toEqual(
      buildTeam({ defaultKit: "Red home", defaultVenueId: "venue-1", squadSize: 9 }),
    );
  });

  test("sends a new name to the open poll", async () => {
    const { server } = await openTeam({ matches: [buildPollingMatch()] });

    await fillField("Name", "U13 A");
    await pressButton("Save changes");

    expect(server.listPolls()[0].teamName).toBe("U13 A");
  });

  test("asks before discarding unsaved changes", async () => {
    await openTeam();
    await fillField("Name", "U13 A");

    await navigateBack();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("closes without a prompt after saving", async () => {
    await openTeam();
    await fillField("Name", "U13 A");
    await pressButton("Save changes");

    await navigateBack();

    expect(screen.getByRole("button", { name: /^U13 A/ })).toBeOnTheScreen();
  });

  test("shows the not-found screen for an unknown team", async () => {
    await renderApp({ url: "/teams/unknown" });

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("archiving", () => {
  test("moves the team to the archived list", async () => {
    await openTeam();

    await selectMenuItem(/Archive team/);

    expect(screen.getByRole("button", { name: "Restore U12 A" })).toBeOnTheScreen();
  });

  test("can be undone", async () => {
    const { storage } = await openTeam();
    await selectMenuItem(/Archive team/);

    await pressButton("Undo");

    expect((await storage.readData()).teams["team-1"].archived).toBe(false);
  });

  test("asks first when a poll is open", async () => {
    const { storage } = await openTeam({ matches: [buildPollingMatch()] });

    await selectMenuItem(/Archive team/);

    expect(screen.getByText("This team has an open poll")).toBeOnTheScreen();
    expect((await storage.readData()).teams["team-1"].archived).toBe(false);
  });
});

describe("deleting", () => {
  test("is disabled until the whole name is typed", async () => {
    await openTeam();
    await selectMenuItem("Delete team");

    await fillField("Type the team's name to confirm", "U12");

    expect(screen.getByRole("button", { name: "Delete team" })).toBeDisabled();
  });

  test("removes only that team and its matches", async () => {
    const { storage } = await openTeam({
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })],
      matches: [buildMatch(), buildMatch({ id: "match-2", teamId: "team-2" })],
    });

    await deleteTeam();

    const { teams, matches } = await storage.readData();
    expect(Object.keys(teams)).toEqual(["team-2"]);
    expect(Object.keys(matches)).toEqual(["match-2"]);
  });

  test("returns to the list without a discard prompt", async () => {
    await openTeam();
    await fillField("Category", "Under 13");

    await deleteTeam();

    expect(screen.getByText("Create your first team")).toBeOnTheScreen();
  });

  test("deletes the team's polls from the server", async () => {
    const { server } = await openTeam({ matches: [buildPollingMatch()] });

    await deleteTeam();

    expect(server.listPolls()).toEqual([]);
  });

  test("offline deletes the polls after a restart and reconnect", async () => {
    const { server, restart } = await openTeam({ matches: [buildPollingMatch()] });
    await act(async () => server.setOffline(true));
    await deleteTeam();
    expect(server.listPolls()).toHaveLength(1);

    server.setOffline(false);
    await restart();

    expect(server.listPolls()).toEqual([]);
  });
});
