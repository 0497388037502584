import { writeFileSync } from "node:fs";
import path from "node:path";
import { setImmediate } from "node:timers/promises";

import { encodeTilePack, listTiles, MAX_TILE_ZOOM } from "@squadsheet/domain";

import { ASSET_DIRECTORY } from "../asset-directory";
import { encodePngBody, encodePngHeader } from "./encode-png";
import { createGeographyLayers } from "./geography-layers";
import { renderTile } from "./render-tile";
import { createLabelLayers, createUrbanLayer } from "./town-layers";

async function buildTiles(): Promise<void> {
  const bodies: Uint8Array[] = [];
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    console.log(`Rendering zoom ${zoom}`);
    const { land, overlays } = createGeographyLayers(zoom);
    const layers = [land, createUrbanLayer(zoom), ...overlays, ...createLabelLayers(zoom)];
    for (const tile of listTiles(zoom)) {
      bodies.push(encodePngBody(renderTile(tile, layers)));
      // The canvas frees its native pixel buffers only between turns of the event loop.
      await setImmediate();
    }
  }
  const pack = encodeTilePack(
    { light: encodePngHeader("light"), dark: encodePngHeader("dark") },
    bodies,
  );
  writeFileSync(path.join(ASSET_DIRECTORY, "tiles.db"), pack);
  console.log(`Wrote tiles.db: ${bodies.length} tiles, ${pack.length} bytes`);
}

void buildTiles();
