import fc from "fast-check";

import { buildVenue } from "../../test/factories";
import { searchVenues } from "./search-venues";
import { encodeVenueIndex, openVenueIndex } from "./venue-index";

const LONDON = { lat: 51.5, lng: -0.12 };
const LEEDS = { lat: 53.8, lng: -1.55 };
const MADRID = { lat: 40.42, lng: -3.7 };

function buildRow(name, address = "", coordinates = LONDON) {
  return { name, address, coordinates, countryCode: "GB", source: "starter" };
}

function buildIndex(rows) {
  return openVenueIndex(encodeVenueIndex(rows));
}

function searchListedNames(query, rows, origin) {
  return searchVenues(query, { savedVenues: [], index: buildIndex(rows), origin }).listed.map(
    ({ name }) => name,
  );
}

function searchSavedNames(query, rows, origin) {
  return searchVenues(query, { savedVenues: rows.map(buildVenue), origin }).saved.map(
    ({ name }) => name,
  );
}

describe.each([
  ["listed", searchListedNames],
  ["saved", searchSavedNames],
])("searchVenues over %s venues", (_, searchNames) => {
  test.each([
    ["BERNABEU", "Estadio Santiago Bernabéu"],
    ["bröndby", "Brøndby Stadion"],
    ["siro meazza", "Stadio Giuseppe Meazza (San Siro)"],
    ["wemb sta", "Wembley Stadium"],
    ["st marys", "St. Mary’s Stadium"],
    ["eglise", "Stade de l'Église"],
    ["олимп", "Стадион Олимпийский"],
  ])("finds %j in %j", (query, name) => {
    expect(searchNames(query, [buildRow("Anfield"), buildRow(name)])).toEqual([name]);
  });

  test("requires every word, in the name or the address", () => {
    const rows = [buildRow("Town Park", "Leeds"), buildRow("City Park", "York")];

    expect(searchNames("york park", rows)).toEqual(["City Park"]);
  });

  test("ranks the full name, then a whole word, then a prefix, then the address", () => {
    const rows = [
      buildRow("Rec", "Mill Lane"),
      buildRow("Millfield"),
      buildRow("Old Mill"),
      buildRow("Mill"),
    ];

    expect(searchNames("mill", rows)).toEqual(["Mill", "Old Mill", "Millfield", "Rec"]);
  });

  test("ranks equal matches by distance", () => {
    const rows = [
      buildRow("Park A", "", MADRID),
      buildRow("Park B", "", LONDON),
      buildRow("Park C", "", LEEDS),
    ];

    expect(searchNames("park", rows, LEEDS)).toEqual(["Park C", "Park B", "Park A"]);
  });

  test("ranks a better match above a nearer one", () => {
    const rows = [buildRow("Rec", "Park Road", LEEDS), buildRow("Retiro Park", "", MADRID)];

    expect(searchNames("park", rows, LEEDS)).toEqual(["Retiro Park", "Rec"]);
  });

  test("measures distance across the antimeridian", () => {
    const rows = [
      buildRow("Park A", "", { lat: -17, lng: 175 }),
      buildRow("Park B", "", { lat: -17, lng: -179.9 }),
    ];

    expect(searchNames("park", rows, { lat: -17, lng: 179.9 })).toEqual(["Park B", "Park A"]);
  });

  test("orders by distance for an empty query", () => {
    expect(searchNames(" ", [buildRow("Far", "", MADRID), buildRow("Near")], LEEDS)).toEqual([
      "Near",
      "Far",
    ]);
  });

  test("returns nothing when a word has no match", () => {
    expect(searchNames("anfield qzx", [buildRow("Anfield")])).toEqual([]);
  });
});

describe("searchVenues", () => {
  test("hides archived venues", () => {
    expect(searchVenues("", { savedVenues: [buildVenue({ archived: true })] }).saved).toEqual([]);
  });

  test("omits a listed venue that is already saved", () => {
    const row = buildRow("Anfield");

    expect(
      searchVenues("anfield", { savedVenues: [buildVenue(row)], index: buildIndex([row]) }).listed,
    ).toEqual([]);
  });

  test("suggests the three nearest listed venues for an empty query", () => {
    const rows = [50, 51, 52, 53].map((lat) => buildRow(`Park ${lat}`, "", { lat, lng: 0 }));

    expect(searchListedNames("", rows, LEEDS)).toEqual(["Park 53", "Park 52", "Park 51"]);
  });

  test("suggests no listed venue without a query or an origin", () => {
    expect(searchListedNames("", [buildRow("Anfield")])).toEqual([]);
  });

  test("returns the first 20 results of a linear scan", () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom("a", "b", "ab", " "), maxLength: 6 });
    const textsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary), {
      minLength: 40,
      maxLength: 80,
    });

    fc.assert(
      fc.property(textArbitrary, textsArbitrary, (query, texts) => {
        fc.pre(query.trim() !== "");
        const rows = texts.map(([name, address], index) =>
          buildRow(name, address, { lat: ((index * 37) % 83) / 2, lng: 0 }),
        );

        expect(searchListedNames(query, rows, LEEDS)).toEqual(
          searchSavedNames(query, rows, LEEDS).slice(0, 20),
        );
      }),
      { seed: 1 },
    );
  });
});
