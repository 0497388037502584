import { buildMatch, buildTeam, buildVenue } from "@squadsheet/domain/factories";

import { FakeLocation } from "../../../test/fakes/fake-location";
import {
  act,
  fillField,
  fireEvent,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../test/harness";

const HOME_TEAM_OPTIONS = {
  teams: [buildTeam({ defaultVenueId: "venue-1" })],
  venues: [buildVenue()],
};

async function openPicker(options = {}) {
  const app = await renderApp({ url: "/matches/new", teams: [buildTeam()], ...options });
  await fillField("Opponent", "Rivals FC");
  await pressButton(/^Venue,/);
  return app;
}

async function selectWembley() {
  await fillField("Search venues", "wembley stadium");
  await pressControl("radio", /Wembley Stadium/);
}

describe("with the location permission denied", () => {
  function openDeniedPicker() {
    return openPicker({ adapters: { location: new FakeLocation({ permission: "denied" }) } });
  }

  test("acceptance check 11: a stadium is found and the pick is saved", async () => {
    const { storage } = await openDeniedPicker();
    await selectWembley();
    await pressButton("Use Wembley Stadium");

    await pressButton("Save match");

    const { matches, venues } = await storage.readData();
    expect(venues[Object.values(matches)[0].venueId]).toMatchObject({
      name: "Wembley Stadium",
      address: "Wembley, London",
      coordinates: { lat: 51.556, lng: -0.2796 },
    });
  });

  test("hides the location button", async () => {
    await openDeniedPicker();

    await selectWembley();

    expect(screen.queryByRole("button", { name: "Use my location" })).toBeNull();
  });
});

describe("VenueField", () => {
  test("saves one venue on a double tap", async () => {
    const { storage } = await openPicker();
    await selectWembley();
    const button = screen.getByRole("button", { name: "Use Wembley Stadium" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(Object.keys((await storage.readData()).venues)).toHaveLength(1);
  });

  test("takes a newly added venue", async () => {
    await openPicker();
    await pressButton("New venue");
    await fillField("Venue name", "Village Rec");
    await fillField("Address", "Church Road");

    await pressButton("Save and use");

    expect(await screen.findByRole("button", { name: "Venue, Village Rec" })).toBeOnTheScreen();
  });

  test("keeps its venue when the picker is dismissed", async () => {
    await openPicker(HOME_TEAM_OPTIONS);
    await selectWembley();

    await navigateBack();

    expect(await screen.findByRole("button", { name: "Venue, Riverside Park" })).toBeOnTheScreen();
  });

  test("can be cleared", async () => {
    await openPicker(HOME_TEAM_OPTIONS);

    await pressButton("Clear choice");

    expect(await screen.findByRole("button", { name: "Venue, Choose a venue" })).toBeOnTheScreen();
  });

  test("is cleared when its venue is deleted", async () => {
    await openPicker({ ...HOME_TEAM_OPTIONS, matches: [buildMatch({ venueId: "venue-1" })] });
    await pressButton("Edit Riverside Park");
    await pressButton("Delete venue");
    await pressButton("Delete");

    await navigateBack();

    expect(await screen.findByRole("button", { name: "Venue, Choose a venue" })).toBeOnTheScreen();
  });
});
