import { crc32, deflateSync } from "node:zlib";

import { type MapColorScheme, TILE_IMAGE_SIZE } from "@squadsheet/domain";

import { encodePalette } from "./palette";

// The tile pack stores the two halves of a PNG separately, which PNG libraries do not produce.

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...parts: Uint8Array[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([
    encodeUint32(content.length - type.length),
    content,
    encodeUint32(crc32(content)),
  ]);
}

/** Returns a tile's PNG up to the end of the palette. */
export function encodePngHeader(colorScheme: MapColorScheme): Uint8Array {
  const size = encodeUint32(TILE_IMAGE_SIZE);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk("IHDR", size, size, Uint8Array.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0)),
    encodeChunk("PLTE", encodePalette(colorScheme)),
  ]);
}

/** Returns the rest of the PNG for `pixels`, which holds one palette index for each pixel. */
export function encodePngBody(pixels: Uint8Array): Uint8Array {
  // Each scanline starts with a filter type byte, which stays 0.
  const scanlines = new Uint8Array(pixels.length / 2 + TILE_IMAGE_SIZE);
  for (let index = 0; index < pixels.length; index += 2) {
    const filterByteCount = Math.floor(index / TILE_IMAGE_SIZE) + 1;
    scanlines[filterByteCount + index / 2] =
      ((pixels[index] ?? 0) << BIT_DEPTH) | (pixels[index + 1] ?? 0);
  }
  return Buffer.concat([
    encodeChunk("IDAT", deflateSync(scanlines, { level: 9 })),
    encodeChunk("IEND"),
  ]);
}
