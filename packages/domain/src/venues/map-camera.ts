import type { Coordinates } from "../schemas";
import {
  clampNumber,
  getWorldSize,
  type Point,
  projectCoordinates,
  unprojectPoint,
} from "./map-projection";
import { MAX_TILE_ZOOM, type Tile } from "./tile-pack";

export const MIN_MAP_ZOOM = 1;

/** One level of magnification separates close markers while the labels stay legible. */
export const MAX_MAP_ZOOM = MAX_TILE_ZOOM + 1;

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** A tile and its square in the viewport. */
interface PositionedTile {
  /** Unique even when a wide viewport shows the tile twice. */
  key: string;
  tile: Tile;
  left: number;
  top: number;
  size: number;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function listVisibleTiles(
  { center, zoom }: MapCamera,
  { width, height }: ViewportSize,
): PositionedTile[] {
  const z = clampNumber(Math.round(zoom), 0, MAX_TILE_ZOOM);
  const columnCount = 2 ** z;
  const size = getWorldSize(zoom) / columnCount;
  const centerPoint = projectCoordinates(center, zoom);
  const left = centerPoint.x - width / 2;
  const top = centerPoint.y - height / 2;
  const columns = listIntegers(Math.floor(left / size), Math.ceil((left + width) / size) - 1);
  const rows = listIntegers(Math.floor(top / size), Math.ceil((top + height) / size) - 1);
  return rows
    .filter((y) => y >= 0 && y < columnCount)
    .flatMap((y) =>
      columns.map((column) => ({
        key: `${z}/${column}/${y}`,
        tile: { z, x: ((column % columnCount) + columnCount) % columnCount, y },
        left: column * size - left,
        top: y * size - top,
        size,
      })),
    );
}

/** Returns the position of `coordinates` from the viewport's top left, in the nearest world copy. */
export function projectToViewport(
  coordinates: Coordinates,
  { center, zoom }: MapCamera,
  viewport: ViewportSize,
): Point {
  const point = projectCoordinates(coordinates, zoom);
  const centerPoint = projectCoordinates(center, zoom);
  const offsetX = point.x - centerPoint.x;
  const wrappedOffsetX = offsetX - Math.round(offsetX / getWorldSize(zoom)) * getWorldSize(zoom);
  return {
    x: viewport.width / 2 + wrappedOffsetX,
    y: viewport.height / 2 + point.y - centerPoint.y,
  };
}

/** Moves the map's content by `translation`, stopping at the world's top and bottom edges. */
export function panCamera(
  { center, zoom }: MapCamera,
  translation: Point,
  { height }: ViewportSize,
): MapCamera {
  const centerPoint = projectCoordinates(center, zoom);
  const y = clampNumber(centerPoint.y - translation.y, height / 2, getWorldSize(zoom) - height / 2);
  return { center: unprojectPoint({ x: centerPoint.x - translation.x, y }, zoom), zoom };
}

/** Magnifies the map by `scale` around `focalPoint`, a viewport position that keeps its coordinates. */
export function zoomCamera(
  camera: MapCamera,
  scale: number,
  focalPoint: Point,
  viewport: ViewportSize,
): MapCamera {
  const zoom = clampNumber(camera.zoom + Math.log2(scale), MIN_MAP_ZOOM, MAX_MAP_ZOOM);
  const growth = 2 ** (zoom - camera.zoom) - 1;
  const translation = {
    x: (viewport.width / 2 - focalPoint.x) * growth,
    y: (viewport.height / 2 - focalPoint.y) * growth,
  };
  return panCamera({ center: camera.center, zoom }, translation, viewport);
}
