import { encodeVenueIndex, openVenueIndex } from "./venue-index";
import { formatVenueListCsv } from "./venue-list-csv";

const ROW = {
  name: "=Peña",
  address: "Mill Lane, York",
  countryCode: "GB",
  coordinates: { lat: 53.95763, lng: -1.08271 },
  source: "osm",
};

describe("the venue index", () => {
  test("rejects a truncated asset", () => {
    expect(() => openVenueIndex(encodeVenueIndex([ROW]).slice(0, -1))).toThrow(
      "exceeds the table length",
    );
  });

  test("exports its rows as CSV in which a formula stays text", () => {
    expect(formatVenueListCsv(openVenueIndex(encodeVenueIndex([ROW])))).toBe(
      `name,address,country_code,latitude,longitude,source\r\n"'=Peña","Mill Lane, York",GB,53.95763,-1.08271,osm`,
    );
  });
});
