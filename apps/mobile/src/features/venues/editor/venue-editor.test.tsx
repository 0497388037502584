import { buildPublishedMatch, buildTeam, buildVenue } from "@squadsheet/domain/factories";
import * as Clipboard from "expo-clipboard";
import { Linking } from "react-native";

import { FakeLocation } from "../../../../test/fakes/fake-location";
import {
  fillField,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../../test/harness";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

const LOCATION_LABEL = "Map link or coordinates";
const ADDRESS_VENUE = buildVenue({ coordinates: undefined });

const PAST_MATCH_OPTIONS = {
  teams: [buildTeam()],
  matches: [buildPublishedMatch({ venueId: "venue-1" })],
  now: new Date("2027-02-01T12:00:00Z"),
};

function renderNewVenue(options = {}) {
  return renderApp({ url: "/venues/new?name=Rec", ...options });
}

function renderSavedVenue(venue, options = {}) {
  return renderApp({ url: "/venues/venue-1", venues: [venue], ...options });
}

async function readVenues(storage) {
  return Object.values((await storage.readData()).venues);
}

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockResolvedValue(true);
});

describe("adding a venue", () => {
  test("stores the coordinates of a pasted link", async () => {
    Clipboard.getStringAsync.mockResolvedValue("https://maps.apple.com/?ll=48.8414,2.253");
    const { storage } = await renderNewVenue();
    await pressButton("Paste link");

    await pressButton("Save and use");

    expect(await readVenues(storage)).toMatchObject([
      { name: "Rec", coordinates: { lat: 48.8414, lng: 2.253 } },
    ]);
  });

  test("explains an empty clipboard", async () => {
    Clipboard.getStringAsync.mockResolvedValue("");
    await renderNewVenue();

    await pressButton("Paste link");

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  test("fills in the current position", async () => {
    await renderNewVenue();

    await pressButton("Use my location");

    expect(await screen.findByDisplayValue("54.5742, -1.2349")).toBeOnTheScreen();
  });

  test("refuses an approximate position", async () => {
    const location = new FakeLocation({
      position: { coordinates: { lat: 54.5, lng: -1.2 }, accuracyMeters: 3000 },
    });
    await renderNewVenue({ adapters: { location } });

    await pressButton("Use my location");

    await screen.findByText("Your location is too rough for a pitch");
    expect(screen.getByLabelText(LOCATION_LABEL)).toHaveDisplayValue("");
  });

  test("requires an address or a location", async () => {
    await renderNewVenue();

    await pressButton("Save and use");

    expect(
      await screen.findByText("Paste a map link, use your location or enter an address"),
    ).toBeOnTheScreen();
  });

  test("clears the location error once there is an address", async () => {
    await renderNewVenue();
    await pressButton("Save and use");

    await fillField("Address", "Mill Lane");

    expect(screen.queryByText(/^Paste a map link/)).toBeNull();
  });

  test("asks before discarding typed text", async () => {
    await renderNewVenue();
    await fillField("Address", "Mill Lane");

    await navigateBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("checking the link", () => {
  test("opens the link that families get", async () => {
    await renderSavedVenue(ADDRESS_VENUE);

    await pressButton("Check in Maps");

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      "https://www.google.com/maps/search/?api=1&query=Riverside%20Park%2C%20Mill%20Lane",
    );
  });

  test("stores the confirmation", async () => {
    const { storage } = await renderSavedVenue(ADDRESS_VENUE);
    await pressButton("Check in Maps");
    await pressControl("checkbox", "Maps shows the right pitch");

    await pressButton("Save");

    expect(await readVenues(storage)).toMatchObject([{ isLinkConfirmed: true }]);
  });

  test("revokes the confirmation when the link changes", async () => {
    const { storage } = await renderSavedVenue({ ...ADDRESS_VENUE, isLinkConfirmed: true });
    await fillField("Address", "Church Road");

    await pressButton("Save");

    expect(await readVenues(storage)).toMatchObject([{ isLinkConfirmed: false }]);
  });
});

describe("changing a saved venue", () => {
  test("drops the coordinates when a short link replaces them", async () => {
    const { storage } = await renderSavedVenue(buildVenue());
    await fillField(LOCATION_LABEL, "https://maps.app.goo.gl/a1B2c3");

    await pressButton("Save");

    expect(await readVenues(storage)).toEqual([
      { ...ADDRESS_VENUE, mapUrl: "https://maps.app.goo.gl/a1B2c3" },
    ]);
  });

  test("leaves a past match unchanged by an edit", async () => {
    const { storage } = await renderSavedVenue(buildVenue(), PAST_MATCH_OPTIONS);
    await fillField("Venue name", "New Park");

    await pressButton("Save");

    expect(await storage.readData()).toMatchObject({
      venues: { "venue-1": { name: "New Park" } },
      matches: { "match-1": { callUp: { venue: { name: "Riverside Park" } } } },
    });
  });

  test("keeps a deleted venue for its past match", async () => {
    const { storage } = await renderSavedVenue(buildVenue(), PAST_MATCH_OPTIONS);
    await pressButton("Delete venue");

    await pressButton("Delete");

    expect(await readVenues(storage)).toMatchObject([{ name: "Riverside Park", archived: true }]);
  });
});
