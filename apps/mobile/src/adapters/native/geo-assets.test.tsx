import { Asset } from "expo-asset";

import { nativeGeoAssets } from "./geo-assets";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ bytes: async () => Buffer.from(`content of ${uri}`) })),
}));

function mockDownload(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ name: "tiles", localUri }) });
}

describe("nativeGeoAssets", () => {
  test("reads the local copy of an asset", async () => {
    mockDownload("file:///cache/venues.db");

    expect(String(await nativeGeoAssets.readVenueIndex())).toBe(
      "content of file:///cache/venues.db",
    );
  });

  test("rejects when an asset has no local copy", async () => {
    mockDownload(null);

    await expect(nativeGeoAssets.readTilePack()).rejects.toThrow('Asset "tiles" has no localUri');
  });
});
