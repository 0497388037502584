import { buildTeam, buildVenue } from "@squadsheet/domain/factories";

import { FakeGeoAssets } from "../../../../test/fakes/fake-geo-assets";
import { FakeLocation } from "../../../../test/fakes/fake-location";
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../../test/harness";

function renderPicker(options = {}) {
  return renderApp({ url: "/venues", ...options });
}

function renderPickerWithLocation(overrides) {
  return renderPicker({ adapters: { location: new FakeLocation(overrides) } });
}

function listRowNames() {
  return screen.getAllByText(/^Riverside/).map((title) => title.props.children);
}

describe("venue search", () => {
  test("reads no asset before the picker opens", async () => {
    const { geoAssets } = await renderApp({ url: "/matches/new", teams: [buildTeam()] });
    await advanceTime(1000);

    expect(geoAssets.readCount).toBe(0);
  });

  test("lists saved venues first, then listed venues by distance", async () => {
    await renderPicker({ venues: [buildVenue()] });

    await fillField("Search venues", "river");

    await screen.findByText("346 km");
    expect(listRowNames()).toEqual(["Riverside Park", "Riverside Stadium", "Riverside Ground"]);
  });

  test("starts a new venue with a name that has no match", async () => {
    await renderPicker();
    await fillField("Search venues", "Village Rec");
    await screen.findByText(/Nothing found for “Village Rec”/);

    await pressButton(/Add a venue/);

    expect(await screen.findByLabelText("Venue name")).toHaveDisplayValue("Village Rec");
  });

  test("does not offer the selected venue during a search for another", async () => {
    await renderPicker({ url: "/venues?venueId=venue-1", venues: [buildVenue()] });
    await screen.findByRole("button", { name: "Use Riverside Park" });

    await fillField("Search venues", "wembley");

    expect(screen.queryByRole("button", { name: "Use Riverside Park" })).toBeNull();
  });

  test("saves nothing until a listed venue is used", async () => {
    const { storage } = await renderPicker();
    await fillField("Search venues", "wembley");

    await pressControl("radio", /Wembley Stadium/);

    expect((await storage.readData()).venues).toEqual({});
  });

  test("keeps saved venues usable when the assets fail to load", async () => {
    const geoAssets = new FakeGeoAssets();
    geoAssets.isReadFailing = true;
    await renderPicker({ venues: [buildVenue()], adapters: { geoAssets } });
    await screen.findByText(/The venue list did not load/);

    await pressControl("radio", /Riverside Park/);

    expect(screen.getByRole("button", { name: "Use Riverside Park" })).toBeEnabled();
  });
});

describe("the location button", () => {
  test("asks for no permission before it is pressed", async () => {
    const { location } = await renderPicker();

    await screen.findByRole("button", { name: "Use my location" });

    expect(location.permissionRequestCount).toBe(0);
  });

  test("measures distances from the current position", async () => {
    await renderPicker();

    await pressButton("Use my location");

    expect(await screen.findByText("1.2 km")).toBeOnTheScreen();
  });

  test("disappears when the prompt is refused", async () => {
    await renderPickerWithLocation({ promptResult: "denied" });

    await pressButton("Use my location");

    await screen.findByText("Location access is off");
    expect(screen.queryByRole("button", { name: "Use my location" })).toBeNull();
  });

  test("reports disabled location services", async () => {
    await renderPickerWithLocation({ areServicesEnabled: false });

    await pressButton("Use my location");

    expect(await screen.findByText("Location services are off")).toBeOnTheScreen();
  });

  test("reports a timeout after 15 seconds", async () => {
    await renderPickerWithLocation({ getPosition: () => new Promise(() => {}) });
    await pressButton("Use my location");

    await advanceTime(15_000);

    expect(await screen.findByText("Could not find your location")).toBeOnTheScreen();
  });
});
