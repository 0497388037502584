import { buildPublishedMatch } from "../../test/factories";
import { formatSeasonYears, getSeasonRange, listSeasons } from "./season";

test.each([
  ["2027-07-31", { from: "2026-08-01", to: "2027-07-31" }],
  ["2027-08-01", { from: "2027-08-01", to: "2028-07-31" }],
])("finds the season of %s", (date, expected) => {
  expect(getSeasonRange(date, { month: 8, day: 1 })).toEqual(expected);
});

test("starts a 29 February season on 1 March outside leap years", () => {
  expect(getSeasonRange("2027-06-01", { month: 2, day: 29 })).toEqual({
    from: "2027-03-01",
    to: "2028-02-28",
  });
});

test("lists the current season and each season with a match once, latest first", () => {
  const matches = ["2024-09-07", "2025-03-01", "2027-09-04"].map((date) =>
    buildPublishedMatch({ startsAt: `${date}T10:00:00+02:00` }),
  );

  const seasons = listSeasons(matches, "2027-01-08", { month: 8, day: 1 });

  expect(seasons.map(({ from }) => from)).toEqual(["2027-08-01", "2026-08-01", "2024-08-01"]);
});

test.each([
  [{ from: "2026-08-01", to: "2027-07-31" }, "2026/27"],
  [{ from: "2027-01-01", to: "2027-12-31" }, "2027"],
])("formats the season %j as %s", (season, expected) => {
  expect(formatSeasonYears(season)).toBe(expected);
});
