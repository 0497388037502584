import { buildMatch, buildTeam } from "../../test/factories";
import { findLastUsedTeam, getMatchFormDefaults } from "./match-defaults";

const FRIDAY = new Date(2027, 0, 8, 12);

test("defaults to next Saturday", () => {
  expect(getMatchFormDefaults(buildTeam(), [], FRIDAY).date).toBe("2027-01-09");
});

test("defaults to the team's last kick-off time", () => {
  const matches = [
    buildMatch({ startsAt: "2027-01-02T11:15:00+01:00", createdAt: "2026-12-28T09:00:00Z" }),
    buildMatch({ teamId: "team-2", createdAt: "2027-01-05T09:00:00Z" }),
  ];

  expect(getMatchFormDefaults(buildTeam(), matches, FRIDAY).time).toBe("11:15");
});

test("finds the team of the most recently created match", () => {
  const teams = [buildTeam(), buildTeam({ id: "team-2" })];
  const matches = [
    buildMatch(),
    buildMatch({ teamId: "team-2", createdAt: "2027-01-05T09:00:00Z" }),
  ];

  expect(findLastUsedTeam(teams, matches).id).toBe("team-2");
});
