import {
  buildFamilyReply,
  buildPlayer,
  buildPlayers,
  buildPoll,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";
import { router } from "expo-router";
import { TextInput } from "react-native";

import {
  act,
  advanceTime,
  fillField,
  fireEvent,
  navigateBack,
  pressButton,
  renderApp,
  screen,
} from "../../../../test/harness";

async function openNewPlayer(players = [], matches = []) {
  const app = await renderApp({ url: "/teams/team-1", teams: [buildTeam({ players })], matches });
  await pressButton("Add player");
  return {
    ...app,
    readPlayers: async () => (await app.storage.readData()).teams["team-1"].players,
  };
}

async function fillPlayer(name, shirtNumber) {
  await fillField("Player name", name);
  await fillField("Shirt number", shirtNumber);
}

test("stores a player with shirt number 0 and returns to the team", async () => {
  const { readPlayers } = await openNewPlayer();

  await fillPlayer("Mateo R.", "0");
  await pressButton("Save");

  expect(await readPlayers()).toMatchObject([{ displayName: "Mateo R.", shirtNumber: 0 }]);
  expect(screen).toHavePathname("/teams/team-1");
});

test("refuses shirt number 100", async () => {
  const { readPlayers } = await openNewPlayer();

  await fillPlayer("Mateo R.", "100");
  await pressButton("Save");

  expect(screen.getByText("Enter a number from 0 to 99")).toBeOnTheScreen();
  expect(await readPlayers()).toEqual([]);
});

test("warns about a duplicate shirt number", async () => {
  await openNewPlayer([buildPlayer()]);

  await fillPlayer("Mateo R.", "1");

  expect(screen.getByText("Noah B. also has this number")).toBeOnTheScreen();
});

test("stores a duplicate shirt number", async () => {
  const { readPlayers } = await openNewPlayer([buildPlayer()]);

  await fillPlayer("Mateo R.", "1");
  await pressButton("Save");

  expect(await readPlayers()).toHaveLength(2);
});

test("refuses a duplicate label", async () => {
  const { readPlayers } = await openNewPlayer([buildPlayer()]);

  await fillPlayer("Noah B.", "1");
  await pressButton("Save");

  expect(screen.getByText(/Another player has this name and number/)).toBeOnTheScreen();
  expect(await readPlayers()).toHaveLength(1);
});

test("clears the duplicate label error when the shirt number changes", async () => {
  await openNewPlayer([buildPlayer()]);
  await fillPlayer("Noah B.", "1");
  await pressButton("Save");

  await fillField("Shirt number", "2");

  expect(screen.queryByText(/Another player has this name and number/)).toBeNull();
});

test("offers the positions of the teammates", async () => {
  await openNewPlayer([buildPlayer({ position: "Goalkeeper" })]);

  await pressButton("Goalkeeper");

  expect(screen.getByLabelText("Position")).toHaveDisplayValue("Goalkeeper");
});

test("asks before discarding a typed name", async () => {
  await openNewPlayer();
  await fillField("Player name", "Mateo R.");

  await navigateBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("lets a 13th player vote in an open poll, and keeps its 5 answers", async () => {
  const replies = Object.fromEntries(
    buildPlayers(5).map(({ id }) => [id, buildFamilyReply("available")]),
  );
  const { server } = await openNewPlayer(buildPlayers(12), [buildPollingMatch({ replies })]);
  await fillPlayer("Leo C.", "13");
  await pressButton("Save");

  await act(async () => server.voteAsFamily(buildPoll().id, "#13 Leo C.", "unavailable"));
  await act(async () => router.navigate("/matches/match-1"));

  expect(await screen.findByLabelText("Available 5")).toBeOnTheScreen();
  expect(screen.getByLabelText("Unavailable 1")).toBeOnTheScreen();
});

describe('"Save and add another"', () => {
  test("confirms the player and clears the form", async () => {
    await openNewPlayer();

    await fillPlayer("Mateo R.", "7");
    await pressButton("Save and add another");

    expect(screen.getByText("Added #7 Mateo R. · 1 player")).toBeOnTheScreen();
    expect(screen.getByLabelText("Player name")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Shirt number")).toHaveDisplayValue("");
  });

  test("focuses the name field", async () => {
    await openNewPlayer();
    await fillPlayer("Mateo R.", "7");
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressButton("Save and add another");
    await advanceTime(0);

    expect(focus.mock.contexts.map((input) => input.props["aria-label"])).toEqual(["Player name"]);
  });

  test("runs on the return key of the last field, which keeps the keyboard open", async () => {
    const { readPlayers } = await openNewPlayer();
    await fillPlayer("Mateo R.", "7");
    const positionField = screen.getByLabelText("Position");

    await act(async () => fireEvent(positionField, "submitEditing"));

    expect(await readPlayers()).toHaveLength(1);
    expect(positionField).toHaveProp("submitBehavior", "submit");
  });

  test("refuses the player that it has just added", async () => {
    const { readPlayers } = await openNewPlayer();
    await fillPlayer("Mateo R.", "7");
    await pressButton("Save and add another");

    await fillPlayer("Mateo R.", "7");
    await pressButton("Save and add another");

    expect(await readPlayers()).toHaveLength(1);
  });

  test("stores one player after a double tap", async () => {
    const { readPlayers } = await openNewPlayer();
    await fillPlayer("Mateo R.", "7");
    const button = screen.getByRole("button", { name: "Save and add another" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await readPlayers()).toHaveLength(1);
  });
});
