import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import { getWorldSize } from "@squadsheet/domain";
import { geoMercator, geoPath } from "d3-geo";
import type { Geometry } from "geojson";

import { expandBounds, type Layer, type Shape } from "./layer";
import { readNaturalEarth } from "./natural-earth";

type PathPainter = (context: SKRSContext2D, path: Path2D) => void;

function fillPath(context: SKRSContext2D, path: Path2D): void {
  // Adding opacities leaves no seam between adjacent countries.
  context.globalCompositeOperation = "lighter";
  context.fill(path);
}

function createStrokePainter(lineWidth: number): PathPainter {
  return (context, path) => {
    context.lineWidth = lineWidth;
    context.stroke(path);
  };
}

function createShapes(geometries: Geometry[], zoom: number, paintPath: PathPainter): Shape[] {
  const worldSize = getWorldSize(zoom);
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2]);
  const pathGenerator = geoPath(projection);
  return geometries.map((geometry) => {
    const path = new Path2D(pathGenerator(geometry) ?? undefined);
    const [[left, top], [right, bottom]] = pathGenerator.bounds(geometry);
    return {
      bounds: expandBounds({ left, top, right, bottom }, 1),
      draw: (context) => paintPath(context, path),
    };
  });
}

/** Returns the land, and the layers that are drawn over the urban areas. */
export function createGeographyLayers(zoom: number): { land: Layer; overlays: Layer[] } {
  const { land, lakes, rivers, borders, stateBorders } = readNaturalEarth(
    zoom >= 6 ? "10m" : "50m",
  );
  const hasDetail = zoom >= 3;
  return {
    land: { ramp: ["waterEdge", "land"], shapes: createShapes(land, zoom, fillPath) },
    overlays: [
      {
        ramp: ["borderEdge"],
        shapes: createShapes(hasDetail ? stateBorders : [], zoom, createStrokePainter(0.7)),
      },
      {
        ramp: ["riverEdge", "river"],
        shapes: createShapes(hasDetail ? rivers : [], zoom, createStrokePainter(zoom / 4)),
      },
      { ramp: ["waterEdge", "water"], shapes: createShapes(lakes, zoom, fillPath) },
      {
        ramp: ["borderEdge", "border"],
        shapes: createShapes(borders, zoom, createStrokePainter(hasDetail ? 0.9 : 0.5)),
      },
    ],
  };
}
