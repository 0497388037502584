import { getSeasonRange } from "./season";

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
