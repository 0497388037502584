import type { Coordinates } from "../schemas";

/** The side of a tile in layout points. */
export const TILE_SIZE = 256;

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.05112878;

export interface Point {
  x: number;
  y: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the Web Mercator position in points from the world's north-west corner. */
export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): Point {
  const latRadians = (clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return {
    x: (lng / 360 + 0.5) * getWorldSize(zoom),
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

/** Inverts `projectCoordinates`. `x` wraps around the antimeridian. */
export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const xFraction = x / getWorldSize(zoom);
  const yFraction = y / getWorldSize(zoom);
  return {
    lat: (Math.atan(Math.sinh((0.5 - yFraction) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (xFraction - Math.floor(xFraction) - 0.5) * 360,
  };
}
