import { formatDate } from "./format-date";

test.each([
  ["en", "Saturday 16 January"],
  ["es", "sábado, 16 de enero"],
  ["it", "sabato 16 gennaio"],
  ["fr", "samedi 16 janvier"],
  ["de", "Samstag, 16. Januar"],
  ["pt", "sábado, 16 de janeiro"],
] as const)("formats a long date in %s", (language, expected) => {
  expect(formatDate("2027-01-16", "long", language)).toBe(expected);
});
