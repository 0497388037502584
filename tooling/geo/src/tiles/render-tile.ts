import { createCanvas } from "@napi-rs/canvas";
import { type Tile, TILE_IMAGE_SIZE, TILE_SIZE } from "@squadsheet/domain";

import { type Bounds, hasOverlap, type Layer, type Shape } from "./layer";
import { getColorIndex } from "./palette";

const PIXEL_RATIO = TILE_IMAGE_SIZE / TILE_SIZE;

const canvas = createCanvas(TILE_IMAGE_SIZE, TILE_IMAGE_SIZE);

/** Returns RGBA bytes. */
function drawShapes(shapes: Shape[], { left, top }: Bounds): Uint8Array {
  const context = canvas.getContext("2d");
  context.reset();
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.translate(-left, -top);
  context.lineJoin = "round";
  context.lineCap = "round";
  context.textAlign = "center";
  context.textBaseline = "top";
  for (const shape of shapes) shape.draw(context);
  return canvas.data();
}

/**
 * Returns one palette index for each pixel. Each layer is quantized by opacity, not by colour, so
 * the indexes are right for both colour schemes.
 */
export function renderTile({ x, y }: Tile, layers: Layer[]): Uint8Array {
  const bounds = {
    left: x * TILE_SIZE,
    top: y * TILE_SIZE,
    right: (x + 1) * TILE_SIZE,
    bottom: (y + 1) * TILE_SIZE,
  };
  const pixels = new Uint8Array(TILE_IMAGE_SIZE ** 2).fill(getColorIndex("water"));
  for (const layer of layers) {
    const shapes = layer.shapes.filter((shape) => hasOverlap(shape.bounds, bounds));
    if (shapes.length === 0) continue;
    const rgba = drawShapes(shapes, bounds);
    const ramp = layer.ramp.map(getColorIndex);
    for (let index = 0; index < pixels.length; index++) {
      const level = Math.round(((rgba[index * 4 + 3] ?? 0) / 255) * ramp.length);
      if (level > 0) pixels[index] = ramp[level - 1] ?? 0;
    }
  }
  return pixels;
}
