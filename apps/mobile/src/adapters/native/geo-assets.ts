import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import type { GeoAssetsAdapter } from "../geo-types";

async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri`);
  return new File(localUri).bytes();
}

export const nativeGeoAssets: GeoAssetsAdapter = {
  readVenueIndex: () => readAsset(require("../../../assets/geo/venues.db")),
  readTilePack: () => readAsset(require("../../../assets/geo/tiles.db")),
};
