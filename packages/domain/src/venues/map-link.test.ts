import { buildVenue } from "../../test/factories";
import { buildMapLink, needsLinkConfirmation } from "./map-link";

describe("buildMapLink", () => {
  test("links to the coordinates", () => {
    const venue = buildVenue({ coordinates: { lat: 51.5549, lng: -0.0218 } });

    expect(buildMapLink(venue)).toBe(
      "https://www.google.com/maps/search/?api=1&query=51.5549%2C-0.0218",
    );
  });

  test("rounds to six decimals without exponent notation", () => {
    const venue = buildVenue({ coordinates: { lat: 51.47781234567, lng: -1e-7 } });

    expect(buildMapLink(venue)).toBe(
      "https://www.google.com/maps/search/?api=1&query=51.477812%2C0",
    );
  });

  test("returns the pasted link unchanged when there are no coordinates", () => {
    const venue = buildVenue({
      coordinates: undefined,
      mapUrl: "https://maps.app.goo.gl/AbC123?g_st=iw",
    });

    expect(buildMapLink(venue)).toBe("https://maps.app.goo.gl/AbC123?g_st=iw");
  });

  test("searches for the name and address when there is no pasted link", () => {
    const venue = buildVenue({ coordinates: undefined, name: "Campo A&B", address: "Peña 3" });

    expect(buildMapLink(venue)).toBe(
      "https://www.google.com/maps/search/?api=1&query=Campo%20A%26B%2C%20Pe%C3%B1a%203",
    );
  });

  test("encodes the characters that chat apps format or cut off", () => {
    const venue = buildVenue({ coordinates: undefined, name: "*Rec* (St.)", address: "" });

    expect(buildMapLink(venue)).toBe(
      "https://www.google.com/maps/search/?api=1&query=%2ARec%2A%20%28St%2E%29",
    );
  });
});

describe("needsLinkConfirmation", () => {
  test("is false for a venue with coordinates", () => {
    expect(needsLinkConfirmation(buildVenue())).toBe(false);
  });

  test("is true for an address search", () => {
    expect(needsLinkConfirmation(buildVenue({ coordinates: undefined }))).toBe(true);
  });

  test("is true for a pasted link without coordinates", () => {
    const venue = buildVenue({ coordinates: undefined, mapUrl: "https://maps.app.goo.gl/AbC123" });

    expect(needsLinkConfirmation(venue)).toBe(true);
  });

  test("is false after the coach has confirmed the link", () => {
    expect(
      needsLinkConfirmation(buildVenue({ coordinates: undefined, isLinkConfirmed: true })),
    ).toBe(false);
  });
});
