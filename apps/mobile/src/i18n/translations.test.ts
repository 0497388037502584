import { LANGUAGES, parseFixtures, parseRoster } from "@squadsheet/domain";
import { resources } from "@squadsheet/locales";

import { i18n } from "./i18n";

const FIXTURE_OPTIONS = { teamName: "U12 A", timeZone: "Europe/Madrid", firstYear: 2027 };

/** Lists each key's path with its sorted placeholders. A `_zero` form is optional. */
function listPlaceholders(texts, keyPrefix = "") {
  return Object.entries(texts)
    .filter(([key]) => !key.endsWith("_zero"))
    .flatMap(([key, value]) =>
      typeof value === "string"
        ? `${keyPrefix}${key} ${value.match(/{{.*?}}/g)?.sort() ?? ""}`
        : listPlaceholders(value, `${keyPrefix}${key}.`),
    );
}

function listQuotations(text) {
  return [...text.matchAll(/[“„«]\s*(.*?)\s*[”“»]/g)].map(([, quotation]) => quotation);
}

describe.each(LANGUAGES)("%s", (language) => {
  const { roster, fixtures, errors } = resources[language].imports;

  test("has the English keys and placeholders", () => {
    expect(listPlaceholders(resources[language])).toEqual(listPlaceholders(resources.en));
  });

  test("shows a roster example that imports", () => {
    const [, ...lines] = roster.placeholder.split("\n");

    const { players } = parseRoster(lines.join("\n"));

    expect(players.map((player) => player.shirtNumber)).toEqual([1, 7, undefined]);
  });

  test("shows a fixture example that imports", () => {
    const [, ...lines] = fixtures.placeholder.split("\n");

    expect(parseFixtures(lines.join("\n"), FIXTURE_OPTIONS).fixtures).toMatchObject([
      { date: "2027-02-06", time: "10:30", homeAway: "home" },
      { date: "2027-02-13", time: "09:00", homeAway: "away" },
    ]);
  });

  test("suggests a header row that imports", () => {
    const [header] = listQuotations(errors.missingDateColumn.message);

    const result = parseFixtures(`${header}\n2027-02-06, 10:30, Rivals FC`, FIXTURE_OPTIONS);

    expect(result.fixtures).toMatchObject([{ opponent: "Rivals FC", time: "10:30" }]);
  });

  test("suggests home and away headings that import", () => {
    const [, home, away] = listQuotations(errors.missingOpponentColumn.message);

    const result = parseFixtures(
      `Date,${away},${home}\n2027-02-06,U12 A,Rivals FC`,
      FIXTURE_OPTIONS,
    );

    expect(result.fixtures).toMatchObject([{ opponent: "Rivals FC", homeAway: "away" }]);
  });
});

test.each([
  ["en", 1, "1 player"],
  ["es", 2, "2 jugadores"],
  ["fr", 0, "0 joueur"],
  ["pt", 0, "0 jogadores"],
])("selects the %s plural form of %i", (lng, count, expected) => {
  expect(i18n.t("playerCount", { lng, count })).toBe(expected);
});
