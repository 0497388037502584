import {
  type Coordinates,
  listVisibleTiles,
  type MapColorScheme,
  MAX_TILE_ZOOM,
  type Tile,
  type TilePack,
  TILE_SIZE,
} from "@squadsheet/domain";
import { Directory, File, Paths } from "expo-file-system";

/** Larger than any map view, so that a tile's file exists before MapKit requests it. */
const UNPACKED_AREA = { width: 6 * TILE_SIZE, height: 4 * TILE_SIZE };

interface TileCache {
  urlTemplate: string;
  /** Writes the missing tiles around `center`, at every zoom. */
  unpackTiles: (center: Coordinates) => void;
}

/** Exposes the pack's tiles as files, which is the only local form that `UrlTile` reads. */
export function createTileCache(tilePack: TilePack, colorScheme: MapColorScheme): TileCache {
  // The byte count distinguishes the packs of different app versions.
  const directory = new Directory(Paths.cache, `tiles-${tilePack.byteCount}-${colorScheme}`);
  const unpackedFileNames = new Set<string>();

  function unpackTile(tile: Tile): void {
    const fileName = `${tile.z}-${tile.x}-${tile.y}.png`;
    if (unpackedFileNames.has(fileName)) return;
    const file = new File(directory, fileName);
    const png = tilePack.readPng(tile, colorScheme);
    if (file.size !== png.length) file.write(png);
    unpackedFileNames.add(fileName);
  }

  return {
    urlTemplate: `${directory.uri.replace(/\/$/, "")}/{z}-{x}-{y}.png`,
    unpackTiles(center) {
      try {
        directory.create({ idempotent: true });
        for (let zoom = MAX_TILE_ZOOM; zoom >= 0; zoom--) {
          for (const { tile } of listVisibleTiles({ center, zoom }, UNPACKED_AREA))
            unpackTile(tile);
        }
      } catch (error) {
        // A full disk leaves gaps in the map. Search and markers work, and the next call retries.
        console.warn(`Writing tiles to ${directory.uri} failed`, error);
      }
    },
  };
}
