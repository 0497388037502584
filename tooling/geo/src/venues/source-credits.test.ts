import { listCredits } from "./source-credits";

describe("listCredits", () => {
  it("credits each source of merged rows once", () => {
    const credits = listCredits(["wikidata+osm", "wikidata"]);

    expect(credits.map((credit) => credit.attribution)).toEqual([
      "© OpenStreetMap contributors",
      "Wikidata",
    ]);
  });

  it("has no entry for the starter list", () => {
    expect(listCredits(["starter"])).toEqual([]);
  });
});
