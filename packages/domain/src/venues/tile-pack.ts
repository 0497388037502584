import { encodeBlobTable, readBlob } from "./blob-table";

// The tile pack is a blob table: the light PNG header, the dark one, then the remaining PNG chunks
// of each tile. Tiles are indexed images and a header ends with the palette, so both colour
// schemes share the pixel data.

export const MAX_TILE_ZOOM = 6;

/** The side of a tile image in pixels. It is twice `TILE_SIZE`, for high-density screens. */
export const TILE_IMAGE_SIZE = 512;

const COLOR_SCHEMES = ["light", "dark"] as const;

export type MapColorScheme = (typeof COLOR_SCHEMES)[number];

/** A Web Mercator tile in XYZ numbering. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TilePack {
  byteCount: number;
  readPng: (tile: Tile, colorScheme: MapColorScheme) => Uint8Array;
}

/** Lists the tiles of zoom `z` by row, then column. */
export function listTiles(z: number): Tile[] {
  return Array.from({ length: 4 ** z }, (_, index) => ({
    z,
    x: index % 2 ** z,
    y: Math.floor(index / 2 ** z),
  }));
}

/** `bodies` is ordered by ascending zoom, then as in `listTiles`. */
export function encodeTilePack(
  headers: Record<MapColorScheme, Uint8Array>,
  bodies: Uint8Array[],
): Uint8Array {
  return encodeBlobTable([...COLOR_SCHEMES.map((scheme) => headers[scheme]), ...bodies]);
}

function readTilePng(pack: Uint8Array, { z, x, y }: Tile, colorScheme: MapColorScheme): Uint8Array {
  const lowerZoomTileCount = (4 ** z - 1) / 3;
  const header = readBlob(pack, COLOR_SCHEMES.indexOf(colorScheme));
  const body = readBlob(pack, COLOR_SCHEMES.length + lowerZoomTileCount + y * 2 ** z + x);
  const png = new Uint8Array(header.length + body.length);
  png.set(header);
  png.set(body, header.length);
  return png;
}

/** Keeps `bytes` in a closure, because React's development build enumerates arrays in props. */
export function openTilePack(bytes: Uint8Array): TilePack {
  return {
    byteCount: bytes.length,
    readPng: (tile, colorScheme) => readTilePng(bytes, tile, colorScheme),
  };
}
