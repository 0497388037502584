import {
  buildMatch,
  buildPlayer,
  buildPlayers,
  buildPublishedMatch,
  buildTeam,
} from "@squadsheet/domain/factories";

import { createStoreWith } from "../../../test/contract/store-harness";

test("deletes a team with its matches and no others", async () => {
  const { actions, storage } = await createStoreWith({
    teams: [buildTeam(), buildTeam({ id: "team-2" })],
    matches: [buildMatch(), buildMatch({ id: "match-2", teamId: "team-2" })],
  });

  actions.deleteTeam("team-1");
  await actions.flushWrites();

  const { teams, matches } = await storage.readData();
  expect([Object.keys(teams), Object.keys(matches)]).toEqual([["team-2"], ["match-2"]]);
});

test("does not recreate a deleted team on update", async () => {
  const { actions, getState } = await createStoreWith({ teams: [] });

  actions.updateTeam("team-1", () => buildTeam());

  expect(getState().teams).toEqual({});
});

test("replaces saved players in place and appends new ones", async () => {
  const { actions, getState } = await createStoreWith({
    teams: [buildTeam({ players: buildPlayers(2) })],
  });

  actions.savePlayers("team-1", [
    buildPlayer({ id: "player-3", displayName: "New" }),
    buildPlayer({ id: "player-1", displayName: "Renamed" }),
  ]);

  expect(getState().teams["team-1"].players.map((player) => player.displayName)).toEqual([
    "Renamed",
    "Player 2",
    "New",
  ]);
});

test("deletes a player who is in no roster snapshot", async () => {
  const { actions, getState } = await createStoreWith({
    teams: [buildTeam({ players: buildPlayers(1) })],
  });

  actions.deletePlayer("team-1", "player-1");

  expect(getState().teams["team-1"].players).toEqual([]);
});

test("archives a player who is in a roster snapshot, although never selected", async () => {
  const { actions, getState } = await createStoreWith({ matches: [buildPublishedMatch()] });

  actions.deletePlayer("team-1", "player-2");

  expect(getState().teams["team-1"].players[1]).toMatchObject({ id: "player-2", archived: true });
});
