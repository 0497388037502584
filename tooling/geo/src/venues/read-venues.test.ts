import { encodeVenueIndex, openVenueIndex, searchVenues } from "@squadsheet/domain";

import { readVenues } from "./read-venues";

describe("the venue list", () => {
  const venues = readVenues();
  const index = openVenueIndex(encodeVenueIndex(venues));

  test("has at least 300 venues", () => {
    expect(venues.length).toBeGreaterThanOrEqual(300);
  });

  test.each([
    ["santiago bernabeu", "Estadio Santiago Bernabéu"],
    ["wembley stadium", "Wembley Stadium"],
    ["meazza san siro", "Stadio Giuseppe Meazza (San Siro)"],
  ])('ranks the named venue first for "%s"', (query, expectedName) => {
    expect(searchVenues(query, { savedVenues: [], index }).listed[0].name).toBe(expectedName);
  });
});
