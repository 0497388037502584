import type { Coordinates } from "../schemas";

const EARTH_RADIUS_KM = 6371;

export type UnitVector = [x: number, y: number, z: number];

/** Chord lengths between unit vectors sort like great-circle distances, without trigonometry. */
export function computeUnitVector({ lat, lng }: Coordinates): UnitVector {
  const latRadians = (lat * Math.PI) / 180;
  const lngRadians = (lng * Math.PI) / 180;
  const parallelRadius = Math.cos(latRadians);
  return [
    parallelRadius * Math.cos(lngRadians),
    parallelRadius * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

/** Returns the great-circle distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const [fromX, fromY, fromZ] = computeUnitVector(from);
  const [toX, toY, toZ] = computeUnitVector(to);
  const chordLength = Math.hypot(toX - fromX, toY - fromY, toZ - fromZ);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordLength / 2));
}
