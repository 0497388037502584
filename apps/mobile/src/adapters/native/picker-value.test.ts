import { formatPickerValue, parsePickerValue } from "./picker-value";

test.each([
  ["date", "2027-03-14"],
  ["date", "2027-12-31"],
  ["time", "00:00"],
  ["time", "02:30"],
  ["time", "23:59"],
])("returns the %s %s unchanged from a round trip", (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});
