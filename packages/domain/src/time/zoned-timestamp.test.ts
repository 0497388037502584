import { getEndOfLocalDay, getLocalDate, toZonedTimestamp } from "./zoned-timestamp";

test.each([
  ["2027-03-27", "Europe/Madrid", "2027-03-27T10:00:00+01:00"],
  ["2027-03-28", "Europe/Madrid", "2027-03-28T10:00:00+02:00"],
  ["2027-10-31", "Europe/Madrid", "2027-10-31T10:00:00+01:00"],
  ["2027-01-16", "Europe/London", "2027-01-16T10:00:00+00:00"],
  ["2027-03-14", "America/Los_Angeles", "2027-03-14T10:00:00-07:00"],
  ["2027-04-04", "Australia/Adelaide", "2027-04-04T10:00:00+09:30"],
  ["2027-01-16", "America/St_Johns", "2027-01-16T10:00:00-03:30"],
])("gives 10:00 on %s in %s its UTC offset", (date, timeZone, expected) => {
  expect(toZonedTimestamp(date, "10:00", timeZone)).toBe(expected);
});

test("rejects an unknown zone", () => {
  expect(() => toZonedTimestamp("2027-01-16", "10:00", "Europe/Nowhere")).toThrow(RangeError);
});

test("reads the local date when the UTC date differs", () => {
  expect(getLocalDate("2027-01-16T09:00:00+13:00")).toBe("2027-01-16");
});

test("ends the day in the timestamp's own zone", () => {
  expect(getEndOfLocalDay("2027-01-16T10:30:00-03:00").toISOString()).toBe(
    "2027-01-17T02:59:59.999Z",
  );
});
