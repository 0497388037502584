import type { GeoAssetsAdapter } from "@squadsheet/mobile/src/adapters/geo-types";

async function fetchAsset(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const stubGeoAssets: GeoAssetsAdapter = {
  readVenueIndex: () => fetchAsset(require("@squadsheet/mobile/assets/geo/venues.db")),
  readTilePack: () => fetchAsset(require("@squadsheet/mobile/assets/geo/tiles.db")),
};
