import {
  buildFamilyReply,
  buildPlayer,
  buildPlayers,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import { act, fireEvent, pressButton, renderApp, screen } from "../../../../test/harness";

function renderRoster(players, matches = []) {
  return renderApp({ url: "/teams/team-1", teams: [buildTeam({ players })], matches });
}

async function readPlayers(storage) {
  return (await storage.readData()).teams["team-1"].players;
}

async function archiveByAccessibilityAction(name) {
  const row = await screen.findByRole("button", { name });
  await act(async () =>
    fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "swipe" } }),
  );
}

test("lists active players by shirt number, then inactive and archived ones", async () => {
  await renderRoster([
    buildPlayer({ id: "a", displayName: "Ana A.", shirtNumber: 1, archived: true }),
    buildPlayer({ id: "b", displayName: "Ben B.", shirtNumber: 2, active: false }),
    buildPlayer({ id: "c", displayName: "Cai C.", shirtNumber: 10 }),
    buildPlayer({ id: "d", displayName: "Dan D.", shirtNumber: 9 }),
  ]);

  const names = (await screen.findAllByText(/^\w+ \w\.$/)).map((text) => text.props.children);

  expect(names).toEqual(["Dan D.", "Cai C.", "Ben B.", "Ana A."]);
});

test("archives a player with the button that a swipe reveals", async () => {
  const { storage } = await renderRoster([buildPlayer()]);
  const button = await screen.findByText("Archive", { includeHiddenElements: true });

  await act(async () => fireEvent.press(button));

  expect(await readPlayers(storage)).toEqual([buildPlayer({ archived: true })]);
});

test("removes an archived player from the open poll", async () => {
  const { server } = await renderRoster(buildPlayers(2), [buildPollingMatch()]);

  await archiveByAccessibilityAction(/Player 1/);

  expect(server.listPolls()[0].players).toEqual([{ key: "key-2", label: "#2 Player 2" }]);
});

test("keeps the player's poll key and reply through Undo", async () => {
  const match = buildPollingMatch({ replies: { "player-1": buildFamilyReply("available") } });
  const { server, storage } = await renderRoster(buildPlayers(2), [match]);
  await archiveByAccessibilityAction(/Player 1/);

  await pressButton("Undo");

  expect(server.listPolls()[0].players).toContainEqual({ key: "key-1", label: "#1 Player 1" });
  expect((await storage.readData()).matches["match-1"].replies).toEqual(match.replies);
});

test("restores an archived player", async () => {
  const { storage } = await renderRoster([buildPlayer({ archived: true })]);

  await pressButton("Restore Noah B.");

  expect(await readPlayers(storage)).toEqual([buildPlayer()]);
});

test("restores a player as inactive when an active teammate has the same label", async () => {
  const { storage } = await renderRoster([
    buildPlayer({ archived: true }),
    buildPlayer({ id: "player-2" }),
  ]);

  await pressButton("Restore Noah B.");

  expect((await readPlayers(storage))[0]).toMatchObject({ archived: false, active: false });
  expect(screen.getByText(/another player has the same name and number/)).toBeOnTheScreen();
});
