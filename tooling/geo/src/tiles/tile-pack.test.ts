import { readFileSync } from "node:fs";
import path from "node:path";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import { openTilePack, projectCoordinates, TILE_IMAGE_SIZE, TILE_SIZE } from "@squadsheet/domain";

import { ASSET_DIRECTORY } from "../asset-directory";

const pack = readFileSync(path.join(ASSET_DIRECTORY, "tiles.db"));

async function readPixelColor(coordinates, z, colorScheme) {
  const { x, y } = projectCoordinates(coordinates, z);
  const tile = { z, x: Math.floor(x / TILE_SIZE), y: Math.floor(y / TILE_SIZE) };
  const image = await loadImage(Buffer.from(openTilePack(pack).readPng(tile, colorScheme)));
  const [left, top] = [x, y].map((value) =>
    Math.floor(((value / TILE_SIZE) % 1) * TILE_IMAGE_SIZE),
  );
  const canvas = createCanvas(1, 1);
  canvas.getContext("2d").drawImage(image, -left, -top);
  return `#${canvas.data().toString("hex", 0, 3)}`;
}

describe("the committed tile pack", () => {
  test("is at most 8 MB", () => {
    expect(pack.length).toBeLessThanOrEqual(8_000_000);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])("shows the Sahara as land at zoom %i", async (zoom) => {
    expect(await readPixelColor({ lat: 26, lng: 3 }, zoom, "light")).toBe("#ebebde");
  });

  test.each([
    ["the Bay of Biscay", "light", { lat: 45, lng: -4 }, "#c3dbee"],
    ["the Bay of Biscay", "dark", { lat: 45, lng: -4 }, "#16283d"],
    ["Lake Michigan", "light", { lat: 43.8, lng: -87.35 }, "#c3dbee"],
    ["the town dot of Madrid", "light", { lat: 40.4165, lng: -3.7026 }, "#575241"],
    ["the town dot of Buenos Aires", "dark", { lat: -34.6132, lng: -58.3772 }, "#dedacb"],
  ])("draws %s in the %s palette", async (_, colorScheme, coordinates, expectedColor) => {
    expect(await readPixelColor(coordinates, 6, colorScheme)).toBe(expectedColor);
  });
});
