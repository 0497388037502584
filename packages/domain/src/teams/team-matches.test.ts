import {
  buildMatch,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
} from "../../test/factories";
import { countOpenPolls, findNextMatch, isPlayerInHistory } from "./team-matches";

test("finds the earliest upcoming match that is not cancelled", () => {
  const matches = [
    buildMatch({ id: "later", startsAt: "2027-01-23T10:00:00+01:00" }),
    buildMatch({ id: "next", startsAt: "2027-01-16T10:00:00+01:00" }),
    buildMatch({ id: "cancelled", startsAt: "2027-01-09T10:00:00+01:00", status: "cancelled" }),
    buildMatch({ id: "past", startsAt: "2027-01-02T10:00:00+01:00" }),
  ];

  expect(findNextMatch(matches, new Date("2027-01-08T12:00:00Z"))?.id).toBe("next");
});

test("does not count a closed poll as open", () => {
  const matches = [
    buildPollingMatch(),
    buildPollingMatch({ poll: buildPoll({ state: "closed" }) }),
  ];

  expect(countOpenPolls(matches)).toBe(1);
});

test.each([
  ["a selected player", "player-1", true],
  ["an unselected player of the roster snapshot", "player-2", true],
  ["a player who joined later", "player-13", false],
])("reports whether %s is in history", (_, playerId, expected) => {
  expect(isPlayerInHistory([buildPublishedMatch()], playerId)).toBe(expected);
});
