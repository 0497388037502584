import { listCredits } from "./source-credits";

describe("listCredits", () => {
  test("credits each source of merged rows once", () => {
    const credits = listCredits(["wikidata+osm", "wikidata"]);

    expect(credits.map((credit) => credit.attribution)).toEqual([
      "© OpenStreetMap contributors",
      "Wikidata",
    ]);
  });

  test("has no entry for the starter list", () => {
    expect(listCredits(["starter"])).toEqual([]);
  });
});
