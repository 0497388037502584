import fc from "fast-check";

import { buildVenue } from "../../test/factories";
import { parseCoordinates } from "../index";
import { buildMapLink } from "./map-link";

describe("parseCoordinates", () => {
  test.each([
    ["51.5549, -0.0218", 51.5549, -0.0218],
    ["51.5549,-0.0218", 51.5549, -0.0218],
    [" (51.5549\t−0.0218)\n", 51.5549, -0.0218],
    ["+51.5549°, -0.0218°", 51.5549, -0.0218],
    ["51.4779, 0", 51.4779, 0],
    ["40,4531; -3,6883", 40.4531, -3.6883],
    ["40,4531, -3,6883", 40.4531, -3.6883],
    ["45,478 9,124", 45.478, 9.124],
    ["45,478,9,124", 45.478, 9.124],
    ["Latitude: 45.478, Longitude: 9.124", 45.478, 9.124],
    ["lat=-34.6356 lng=-58.3648", -34.6356, -58.3648],
    [`51°30'00.0"N 0°15'00.0"W`, 51.5, -0.25],
    ["34° 37′ 30″ S, 58° 22′ 30″ W", -34.625, -58.375],
    ["51º30’36,0”n 0º15’00,0”e", 51.51, 0.25],
    ["N 51° 30.600 W 000° 15.000", 51.51, -0.25],
    ["51 30 36 N 0 15 0 W", 51.51, -0.25],
    ["51,5549° N, 0,0218° W", 51.5549, -0.0218],
    ["0.0218W 51.5549N", 51.5549, -0.0218],
    ["Coordenadas GPS: 40,4531; -3,6883", 40.4531, -3.6883],
    ["📍 -34.6356, -58.3648.", -34.6356, -58.3648],
    ['"51.5549, -0.0218"', 51.5549, -0.0218],
  ])("reads the pair %j", (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({ lat, lng });
  });

  test.each([
    [
      "https://www.google.com/maps/place/Pitch/@52.1,0.9,11z/data=!8m2!3d52.2053!4d0.1218",
      52.2053,
      0.1218,
    ],
    [
      "https://www.google.es/maps/place/B/@52.1,0.9,17z/data=!2sA!8m2!3d50.1!4d1.1!3m5!8m2!3d52.2053!4d0.1218",
      52.2053,
      0.1218,
    ],
    ["https://www.google.com/maps/search/?api=1&query=-34.6356%2C-58.3648", -34.6356, -58.3648],
    ["https://www.google.com/maps/search/51.5549,+-0.0218?entry=tts", 51.5549, -0.0218],
    [
      "https://www.google.com/maps/place/51%C2%B030'00.0%22N+0%C2%B015'00.0%22W/@51.4,-0.3,17z",
      51.5,
      -0.25,
    ],
    ["https://www.google.com/maps/@51.5549,-0.0218,17.5z", 51.5549, -0.0218],
    ["https://www.google.com/maps/@51.5549,-0.0218,350m/data=!3m1!1e3", 51.5549, -0.0218],
    ["http://maps.google.com/?ll=50.1,1.1&q=loc:51.5549,-0.0218", 51.5549, -0.0218],
    [
      "https://www.google.com/maps/dir/?api=1&origin=50.1,1.1&destination=51.5549,-0.0218",
      51.5549,
      -0.0218,
    ],
    ["https://www.google.com/maps/dir/50.1,1.1/51.5549,-0.0218/@50.8,0.5,16z", 51.5549, -0.0218],
    [
      "https://www.google.com/maps/dir/A/B/data=!1m5!2m2!1d1.1!2d50.1!1m5!2m2!1d-0.0218!2d51.5549",
      51.5549,
      -0.0218,
    ],
    ["google.com/maps?q=51.5549,-0.0218", 51.5549, -0.0218],
    ["https://maps.apple.com/?ll=48.8414,2.253&q=Pitch", 48.8414, 2.253],
    ["https://maps.apple.com/place?coordinate=48.8414%2C2.253&name=100%", 48.8414, 2.253],
    ["Our pitch\nhttps://maps.apple.com/?ll=48.8414,2.253.", 48.8414, 2.253],
    ["https://www.openstreetmap.org/?mlat=45.478&mlon=9.124#map=12/45.5/9.2", 45.478, 9.124],
    ["https://www.openstreetmap.org/?mlon=9.124&mlat=45.478", 45.478, 9.124],
    ["https://www.openstreetmap.org/#map=18/45.478/9.124", 45.478, 9.124],
    ["https://waze.com/ul?ll=38.7527%2C-9.1847&navigate=yes", 38.7527, -9.1847],
    ["https://www.waze.com/live-map/directions?to=ll.38.7527%2C-9.1847", 38.7527, -9.1847],
    ["https://www.bing.com/maps?cp=38.7527%7E-9.1847&lvl=17.0", 38.7527, -9.1847],
    ["geo:0,0?q=53.4308,-2.9608(Pitch)", 53.4308, -2.9608],
    ["geo:53.4,-2.9?q=53.4308,-2.9608(Pitch)", 53.4308, -2.9608],
    ["geo:53.4308,-2.9608;u=35", 53.4308, -2.9608],
    ["https://maps.google.com/?q=51.5549, -0.0218", 51.5549, -0.0218],
    ['"https://maps.apple.com/?ll=48.8414,2.253"', 48.8414, 2.253],
  ])("reads the link %j", (text, lat, lng) => {
    expect(parseCoordinates(text)).toEqual({ lat, lng });
  });

  test.each([
    ["an empty text", ""],
    ["a short link", "https://maps.app.goo.gl/a1B2c3"],
    ["an address", "Mill Lane 12, 3"],
    ["two integers", "12, 3"],
    ["one number with a decimal comma", "40,45"],
    ["ambiguous commas", "40,45,3"],
    ["a latitude out of range", "95.0, 10.0"],
    ["a longitude out of range", "45.0, 190.0"],
    ["minutes out of range", "51°75'N 0°15'W"],
    ["two latitudes", "51.5N 0.25S"],
    ["O, which is east in German and west in Spanish", "48.1° N, 11.5° O"],
    ["the 0,0 of a search link", "geo:0,0?q=Mill+Lane"],
    ["the centre of a zoomed-out view", "https://www.google.com/maps/place/Pitch/@52.1,0.9,11z"],
    ["the centre of a search", "https://www.google.com/maps/search/pitch/@52.1,0.9,17z"],
    ["the start of a route", "https://www.google.com/maps/dir/50.1,1.1/Pitch/@50.8,0.5,16z"],
    [
      "the view of a route to a named destination",
      "https://maps.apple.com/?daddr=Pitch&ll=50.1,1.1",
    ],
    ["a route with no destination", "https://www.google.com/maps/dir/50.1,1.1//@50.1,1.1,16z"],
    ["the centre of a route", "https://www.openstreetmap.org/directions?route=A#map=16/45.5/9.2"],
    ["the centre of a search result list", "https://osm.org/search?query=pitch#map=16/45.5/9.2"],
    ["a caption that reverses the order", "Lon, lat: 9.124, 45.478"],
    ["a malformed link", "https://[51.5,0.1"],
  ])("returns null for %s", (_, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test("reads back the link of any venue", () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    const coordinatesArbitrary = fc
      .record({ lat: createDegrees(90), lng: createDegrees(180) })
      .filter(({ lat }) => !Number.isInteger(lat));

    fc.assert(
      fc.property(coordinatesArbitrary, (coordinates) => {
        expect(parseCoordinates(buildMapLink(buildVenue({ coordinates })))).toEqual(coordinates);
      }),
      { seed: 1 },
    );
  });
});
