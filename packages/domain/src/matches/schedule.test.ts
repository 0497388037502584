import { buildMatch } from "../../test/factories";
import { groupMatches, isUpcoming, sortByKickoff } from "./schedule";

test("keeps a match upcoming until the end of its day", () => {
  expect(isUpcoming(buildMatch(), new Date("2027-01-16T23:59:00+01:00"))).toBe(true);
});

test("treats a match as past from the next local day", () => {
  expect(isUpcoming(buildMatch(), new Date("2027-01-17T00:00:00+01:00"))).toBe(false);
});

test("groups a cancelled upcoming match with the past ones", () => {
  const match = buildMatch({ status: "cancelled" });

  expect(groupMatches([match], new Date("2027-01-08")).past).toEqual([match]);
});

test("lists past matches latest first", () => {
  const matches = [
    buildMatch({ id: "november", startsAt: "2026-11-07T10:00:00+01:00" }),
    buildMatch({ id: "december", startsAt: "2026-12-05T10:00:00+01:00" }),
  ];

  const { past } = groupMatches(matches, new Date("2027-01-08"));

  expect(past.map((match) => match.id)).toEqual(["december", "november"]);
});

test("sorts matches in different zones by instant", () => {
  const matches = [
    buildMatch({ id: "london", startsAt: "2027-01-16T10:00:00+00:00" }),
    buildMatch({ id: "madrid", startsAt: "2027-01-16T10:30:00+01:00" }),
  ];

  expect(sortByKickoff(matches).map((match) => match.id)).toEqual(["madrid", "london"]);
});
