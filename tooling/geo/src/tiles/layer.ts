import type { SKRSContext2D } from "@napi-rs/canvas";

import type { ColorName } from "./palette";

/** A rectangle in world points at the layer's zoom. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Shape {
  bounds: Bounds;
  /** Draws in world points. Only the resulting opacity is used. */
  draw(context: SKRSContext2D): void;
}

export interface Layer {
  /** The colours for evenly spaced opacities, ending with full opacity. */
  ramp: ColorName[];
  shapes: Shape[];
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
