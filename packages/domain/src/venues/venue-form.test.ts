import { getVenueFormValues, venueFormSchema } from "./venue-form";

function parseForm(overrides) {
  return venueFormSchema.safeParse({ name: "Rec", address: "", location: "", ...overrides });
}

describe("venueFormSchema", () => {
  test("stores the coordinates of a link", () => {
    expect(parseForm({ location: "https://maps.apple.com/?ll=48.8414,2.253" }).data).toEqual({
      name: "Rec",
      address: "",
      coordinates: { lat: 48.8414, lng: 2.253 },
    });
  });

  test.each([
    "https://maps.app.goo.gl/a1B2c3",
    "Village Rec\nhttps://maps.app.goo.gl/a1B2c3 ",
    "Https://maps.app.goo.gl/a1B2c3",
    "maps.app.goo.gl/a1B2c3",
  ])("stores the short link in %j", (location) => {
    expect(parseForm({ location }).data).toEqual({
      name: "Rec",
      address: "",
      mapUrl: "https://maps.app.goo.gl/a1B2c3",
    });
  });

  test("accepts an address alone", () => {
    expect(parseForm({ address: " Mill\nLane " }).data).toEqual({
      name: "Rec",
      address: "Mill Lane",
    });
  });

  test.each([
    ["an empty name", { name: " ", address: "Mill Lane" }, "name", "nameRequired"],
    ["neither an address nor a location", {}, "location", "locationRequired"],
    ["coordinates out of range", { location: "95.0, 10.0" }, "location", "locationInvalid"],
    [
      "a link that is not https",
      { location: "http://example.com/pitch" },
      "location",
      "locationInvalid",
    ],
    ["a long address", { address: "a".repeat(201) }, "address", "addressTooLong"],
    [
      "a long link",
      { location: `https://example.com/${"a".repeat(2000)}` },
      "location",
      "locationTooLong",
    ],
  ])("rejects %s", (_, overrides, field, errorKey) => {
    expect(parseForm(overrides).error.issues).toMatchObject([
      { path: [field], message: `venues:errors.${errorKey}` },
    ]);
  });

  test("reads back a saved venue with whole degrees", () => {
    const venue = { name: "Rec", address: "", coordinates: { lat: 51, lng: -1 } };

    expect(venueFormSchema.parse(getVenueFormValues(venue))).toEqual(venue);
  });
});
