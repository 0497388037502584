import { buildPlayer, buildTeam } from "../../test/factories";
import { getActivePlayers, getPlayerLabel } from "./roster";

test.each([
  [7, "#7 Mateo R."],
  [0, "#0 Mateo R."],
  [undefined, "Mateo R."],
])("labels a player with shirt number %s", (shirtNumber, expected) => {
  expect(getPlayerLabel({ displayName: "Mateo R.", shirtNumber })).toBe(expected);
});

test("orders players by shirt number, with unnumbered players last", () => {
  const players = [undefined, 10, 0, 2].map((shirtNumber) => buildPlayer({ shirtNumber }));

  const activePlayers = getActivePlayers(buildTeam({ players }));

  expect(activePlayers.map((player) => player.shirtNumber)).toEqual([0, 2, 10, undefined]);
});

test("excludes inactive and archived players", () => {
  const players = [buildPlayer({ active: false }), buildPlayer({ archived: true })];

  expect(getActivePlayers(buildTeam({ players }))).toEqual([]);
});
