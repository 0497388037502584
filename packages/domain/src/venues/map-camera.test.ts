import { listVisibleTiles, panCamera, projectToViewport, zoomCamera } from "./map-camera";

const LONDON = { lat: 51.5074, lng: -0.1278 };
const CAMERA = { center: LONDON, zoom: 6 };
const NORTH_WEST_CAMERA = { center: { lat: 90, lng: -180 }, zoom: 6 };
const VIEWPORT = { width: 360, height: 200 };

function createPointMatcher(x, y) {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

describe("listVisibleTiles", () => {
  test.each([
    ["London", LONDON, { z: 6, x: 31, y: 21 }, 250.18, 72.1],
    ["Madrid", { lat: 40.4168, lng: -3.7038 }, { z: 6, x: 31, y: 24 }, 87.44, 33.8],
    ["Buenos Aires", { lat: -34.6037, lng: -58.3816 }, { z: 6, x: 21, y: 38 }, 158.99, 144.37],
  ])("centres on the tile and pixel of %s", (_, center, tile, pixelX, pixelY) => {
    expect(listVisibleTiles({ center, zoom: 6 }, { width: 0, height: 0 })).toMatchObject([
      { tile, left: expect.closeTo(-pixelX, 1), top: expect.closeTo(-pixelY, 1), size: 256 },
    ]);
  });

  test("covers the viewport", () => {
    expect(listVisibleTiles(CAMERA, VIEWPORT).map(({ key }) => key)).toEqual([
      "6/31/20",
      "6/32/20",
      "6/31/21",
      "6/32/21",
    ]);
  });

  test("magnifies the last zoom level", () => {
    expect(listVisibleTiles({ center: LONDON, zoom: 7 }, VIEWPORT)[0]).toMatchObject({
      tile: { z: 6, x: 31, y: 21 },
      size: 512,
    });
  });

  test("wraps at the antimeridian", () => {
    const tiles = listVisibleTiles(NORTH_WEST_CAMERA, VIEWPORT);

    expect(tiles.map(({ tile }) => tile.x)).toEqual([63, 0]);
  });

  test("stops at the pole", () => {
    expect(listVisibleTiles(NORTH_WEST_CAMERA, VIEWPORT)).toMatchObject([
      { tile: { z: 6, y: 0 } },
      { tile: { z: 6, y: 0 } },
    ]);
  });
});

describe("projectToViewport", () => {
  test("projects across the antimeridian", () => {
    const camera = { center: { lat: 0, lng: 179 }, zoom: 6 };

    expect(projectToViewport({ lat: 0, lng: -179 }, camera, VIEWPORT)).toEqual(
      createPointMatcher(271.02, 100),
    );
  });
});

describe("panCamera", () => {
  test("moves the content by the translation", () => {
    const camera = panCamera(CAMERA, { x: 40, y: -30 }, VIEWPORT);

    expect(projectToViewport(LONDON, camera, VIEWPORT)).toEqual(createPointMatcher(220, 70));
  });

  test("stops at the top of the world", () => {
    const camera = panCamera(CAMERA, { x: 0, y: 99_999 }, VIEWPORT);

    expect(projectToViewport({ ...LONDON, lat: 90 }, camera, VIEWPORT)).toEqual(
      createPointMatcher(180, 0),
    );
  });
});

describe("zoomCamera", () => {
  test("keeps the focal point fixed", () => {
    const camera = zoomCamera(CAMERA, 0.5, { x: 80, y: 0 }, VIEWPORT);

    expect(projectToViewport(LONDON, camera, VIEWPORT)).toEqual(createPointMatcher(130, 50));
  });

  test.each([
    [1000, 7],
    [0.001, 1],
  ])("limits a scale of %d to zoom %i", (scale, expectedZoom) => {
    expect(zoomCamera(CAMERA, scale, { x: 180, y: 100 }, VIEWPORT).zoom).toBe(expectedZoom);
  });
});
