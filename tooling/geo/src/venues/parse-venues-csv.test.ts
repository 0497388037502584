import { parseVenuesCsv } from "./parse-venues-csv";

const HEADER = "name,address,country_code,latitude,longitude,source";
const ROW = "Campo Peña,Mill Lane,ES,40.5,-3.25,osm";

describe("parseVenuesCsv", () => {
  test.each([
    ["commas", `${HEADER}\n${ROW}\n`],
    ["a byte order mark, CRLF and empty rows", `\uFEFF${HEADER}\r\n\r\n${ROW}\r\n,,,,,\r\n`],
    ["mixed line ends", `${HEADER}\n${ROW}\r\n\r\n`],
    ["exponents", `${HEADER}\nCampo Peña,Mill Lane,ES,4.05E+01,-3.25,OSM`],
    [
      "semicolons and decimal commas",
      `${HEADER.replaceAll(",", ";")}\nCampo Peña;Mill Lane;ES;40,5;-3,25;osm`,
    ],
    [
      "reordered and extra columns",
      "Source,Longitude,Latitude,Country Code,Address,Name,Id\nosm,-3.25,40.5,es, Mill Lane ,Campo Peña,7",
    ],
  ])("reads a file with %s", (_, text) => {
    expect(parseVenuesCsv(text)).toEqual([
      {
        name: "Campo Peña",
        address: "Mill Lane",
        countryCode: "ES",
        coordinates: { lat: 40.5, lng: -3.25 },
        source: "osm",
      },
    ]);
  });

  test.each([
    [
      "a missing column",
      "name,address,country_code,latitude,source",
      "Row 1 must name each of these columns once: longitude",
    ],
    ["no data rows", HEADER, "The file has no data rows"],
    ["an empty latitude", `${HEADER}\nRec,,GB,,1.5,osm`, 'Row 2: latitude is ""'],
    [
      "a latitude out of range",
      `${HEADER}\n${ROW}\nRec,,GB,95.0,1.5,osm`,
      'Row 3: latitude is "95.0"',
    ],
    [
      "a source without a credit",
      `${HEADER}\nRec,,GB,51.0,1.5,osm+atlas`,
      'Row 2: source is "osm+atlas"',
    ],
    [
      "an unquoted comma",
      `${HEADER}\nRec,Lane,York,GB,51.0,1.5,osm`,
      "Row 2 has 7 fields, expected 6",
    ],
    [
      "an unterminated quote",
      `${HEADER}\n"Rec,,GB,51.0,1.5,osm`,
      "Row 2: Quoted field unterminated",
    ],
  ])("rejects a file with %s", (_, text, expectedMessage) => {
    expect(() => parseVenuesCsv(text)).toThrow(expectedMessage);
  });
});
