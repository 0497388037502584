import { buildTeam, buildVenue } from "@squadsheet/domain/factories";
import { Platform } from "react-native";
import MapView, { UrlTile } from "react-native-maps";

import { fireEvent, pressButton, pressControl, renderApp, screen } from "../../../../test/harness";
import { NativeMap } from "../../../adapters/native/native-map";
import { NativeMap as IosMap } from "../../../adapters/native/native-map.ios";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { Button, View } = require("react-native");
  function StubMapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View aria-label="Map">{children}</View>;
  }
  return {
    __esModule: true,
    default: jest.fn(StubMapView),
    Marker: Button,
    UrlTile: jest.fn(() => null),
  };
});

jest.mock("../../../adapters/native/tile-cache", () => ({
  createTileCache: () => ({ urlTemplate: "file:///tiles/{z}-{x}-{y}.png", unpackTiles: jest.fn() }),
}));

/** One degree east of the default venue, which is 45.5 points at zoom 6. */
const EASTERN_VENUE = buildVenue({
  id: "venue-2",
  name: "East Field",
  coordinates: { lat: 51.5549, lng: 0.9782 },
});

async function renderMap({ venueId = "", adapters = {} } = {}) {
  await renderApp({
    url: `/venues?teamId=team-1&venueId=${venueId}`,
    teams: [buildTeam({ defaultVenueId: "venue-1" })],
    venues: [EASTERN_VENUE, buildVenue()],
    adapters,
  });
  fireEvent(await screen.findByLabelText("Map"), "layout", {
    nativeEvent: { layout: { width: 360, height: 200 } },
  });
}

function getMarkerTip(name) {
  const { left, top } = Object.assign({}, ...screen.getByRole("button", { name }).props.style);
  return { x: Math.round(left + 22), y: Math.round(top + 44) };
}

beforeEach(() => jest.clearAllMocks());

test("mounts react-native-maps on iOS and never on Android", async () => {
  await renderMap({ adapters: { NativeMap } });

  expect(MapView.mock.calls.length > 0).toBe(Platform.select({ ios: true, android: false }));
});

describe("the tile map", () => {
  test("centres on the team's default venue", async () => {
    await renderMap();

    expect(getMarkerTip("Riverside Park")).toEqual({ x: 180, y: 100 });
  });

  test("centres on the selected venue instead of the default", async () => {
    await renderMap({ venueId: "venue-2" });

    expect(getMarkerTip("East Field")).toEqual({ x: 180, y: 100 });
  });

  test("doubles distances when zooming in", async () => {
    await renderMap();

    await pressButton("Zoom in");

    expect(getMarkerTip("East Field")).toEqual({ x: 271, y: 100 });
  });
});

describe("the iOS map", () => {
  test("replaces the base map with the bundled tiles", async () => {
    await renderMap({ adapters: { NativeMap: IosMap } });

    expect(UrlTile.mock.lastCall[0]).toEqual({
      urlTemplate: "file:///tiles/{z}-{x}-{y}.png",
      tileSize: 512,
      maximumNativeZ: 6,
      shouldReplaceMapContent: true,
    });
  });

  test("moves to a selected venue", async () => {
    await renderMap({ adapters: { NativeMap: IosMap } });

    await pressControl("radio", /East Field/);

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: 51.5549,
      longitude: 0.9782,
    });
  });
});

describe.each([
  ["tile", null],
  ["iOS", IosMap],
])("a press on the %s map", (_, mapComponent) => {
  test("selects the venue of a marker", async () => {
    await renderMap({ adapters: { NativeMap: mapComponent } });

    await pressButton(/^East Field$/i);

    expect(screen.getByRole("radio", { name: /East Field/ })).toBeChecked();
  });

  test("selects nothing on an empty area", async () => {
    await renderMap({ adapters: { NativeMap: mapComponent } });

    fireEvent.press(screen.getByLabelText("Map"));

    expect(screen.queryByRole("button", { name: /^Use (?!my location)/ })).toBeNull();
  });
});
