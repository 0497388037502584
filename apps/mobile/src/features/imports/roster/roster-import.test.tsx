import { buildPlayer, buildPlayers, buildTeam } from "@squadsheet/domain/factories";
import { getStringAsync } from "expo-clipboard";

import {
  act,
  fillField,
  fireEvent,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../../test/harness";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

async function pasteRoster(text, players = []) {
  const { storage } = await renderApp({
    url: "/teams/team-1/import-roster",
    teams: [buildTeam({ players })],
  });
  jest.mocked(getStringAsync).mockResolvedValue(text);
  await pressButton("Paste");
  const readPlayers = async () => (await storage.readData()).teams["team-1"].players;
  const readNames = async () => (await readPlayers()).map((player) => player.displayName);
  return { storage, readPlayers, readNames };
}

test("stores nothing before the coach confirms", async () => {
  const { storage } = await pasteRoster("7 Mateo Ruiz");

  expect(screen.getByRole("button", { name: "Add 1 player" })).toBeEnabled();
  expect(storage.writtenBatches).toEqual([]);
});

test("stores only the short name, the number and the position", async () => {
  const { readPlayers } = await pasteRoster(
    "Name\tNo\tPosition\tPhone\nMateo Ruiz\t7\tForward\t07700 900123",
  );

  await pressButton("Add 1 player");

  expect(await readPlayers()).toEqual([
    {
      id: expect.any(String),
      displayName: "Mateo R.",
      shirtNumber: 7,
      position: "Forward",
      active: true,
      archived: false,
    },
  ]);
  expect(screen.getByText("1 player added")).toBeOnTheScreen();
});

test("adds the players once after a double tap", async () => {
  const { readNames } = await pasteRoster("Kai Ng");
  const button = screen.getByRole("button", { name: "Add 1 player" });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readNames()).toEqual(["Kai N."]);
});

test("keeps twins apart and lengthens initials that would collide", async () => {
  const { readNames } = await pasteRoster("Mia Vidal\nMila Vidal\nMia Vogel");

  await pressButton("Add 3 players");

  expect(await readNames()).toEqual(["Mia Vi.", "Mila V.", "Mia Vo."]);
});

test.each([
  ["First name and initial", { displayName: "Rossi Marco" }],
  ["Surname comes first", { displayName: "Marco R." }],
  ["Use 1, 2, 3 as shirt numbers", { shirtNumber: 1 }],
])("applies the switch %s", async (name, player) => {
  const { readPlayers } = await pasteRoster("1. Rossi Marco");

  await pressControl("switch", new RegExp(name));
  await pressButton("Add 1 player");

  expect(await readPlayers()).toMatchObject([player]);
});

test("lists a skipped row with its line and reason", async () => {
  await pasteRoster("Kai Ng\nCoach: Pat Lane");

  expect(screen.getByText("1 row skipped, listed at the end")).toBeOnTheScreen();
  expect(screen.getByText("Coach: Pat Lane")).toBeOnTheScreen();
  expect(screen.getByText("Staff, not a player")).toBeOnTheScreen();
  expect(screen.getByText("Line 2")).toBeOnTheScreen();
});

test("shows a player who is already in the team as unchecked", async () => {
  await pasteRoster("1 Noah Brown\nKai Ng", [buildPlayer()]);

  expect(screen.getByText("Saved as #1 Noah B.")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Include #1 Noah B." })).not.toBeChecked();
  expect(screen.getByRole("button", { name: "Add 1 player" })).toBeOnTheScreen();
});

test.each([
  ["Everyone here is already in the team", "1 Noah Brown", [buildPlayer()]],
  ["Archived as #1 Noah B.", "1 Noah Brown", [buildPlayer({ archived: true })]],
  ["No players found", "Coach: Pat Lane", []],
  ["Check the shirt number", "Kai Ng #123", []],
  ["Over the limit of 100 players", "Kai Ng\nMia Vidal", buildPlayers(99)],
])("says %j for %j", async (message, text, players) => {
  await pasteRoster(text, players);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("omits an unchecked player", async () => {
  const { readNames } = await pasteRoster("Kai Ng\nMia Vidal");

  await pressControl("checkbox", "Include Kai N.");
  await pressButton("Add 1 player");

  expect(await readNames()).toEqual(["Mia V."]);
});

test("adds the second of two identical names after an edit", async () => {
  const { readNames } = await pasteRoster("Sam Lee\nSam Lee");

  await pressButton(/Same name and number/);
  await fillField("Player name", "Sammy L.");
  await pressButton("Done");
  await pressButton("Add 2 players");

  expect(await readNames()).toEqual(["Sam L.", "Sammy L."]);
});

test("keeps an edit when its sheet is dismissed", async () => {
  await pasteRoster("Kai Ng\nMia Vidal");
  await pressButton("Mia V.");
  await fillField("Player name", "Mimi V.");

  await pressButton("Close");

  expect(screen.getByRole("checkbox", { name: "Include Mimi V." })).toBeChecked();
});

test("rejects an edit that repeats another row's name", async () => {
  await pasteRoster("Kai Ng\nMia Vidal");

  await pressButton("Mia V.");
  await fillField("Player name", "Kai N.");
  await pressButton("Done");

  expect(screen.getByText(/Another player has this name and number/)).toBeOnTheScreen();
});

test("resets the selection when the text changes", async () => {
  await pasteRoster("Kai Ng\nMia Vidal");
  await pressControl("checkbox", "Include Kai N.");

  await pressButton("Change the text or file");
  await fillField("Player list", "Leo Diaz");
  await pressButton("Continue");

  expect(screen.getByRole("checkbox", { name: "Include Leo D." })).toBeChecked();
});

test("asks before discarding changes to the preview", async () => {
  await pasteRoster("Kai Ng\nMia Vidal");
  await pressControl("checkbox", "Include Kai N.");

  await navigateBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
