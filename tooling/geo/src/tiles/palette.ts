import type { MapColorScheme } from "@squadsheet/domain";

// At most 16 entries, for 4-bit images. The "Edge" colours are the anti-aliasing steps.
const PALETTE = {
  water: { light: "#c3dbee", dark: "#16283d" },
  waterEdge: { light: "#d7e3e6", dark: "#222b33" },
  land: { light: "#ebebde", dark: "#2e2d26" },
  urban: { light: "#dfdbc9", dark: "#3f3c31" },
  river: { light: "#b2d1ea", dark: "#2b4a6c" },
  riverEdge: { light: "#cfdee4", dark: "#2c3b49" },
  border: { light: "#b0aa97", dark: "#7a735e" },
  borderEdge: { light: "#cecbbb", dark: "#545042" },
  label: { light: "#575241", dark: "#dedacb" },
  labelInnerEdge: { light: "#888575", dark: "#a3a094" },
  labelOuterEdge: { light: "#bab8aa", dark: "#69675d" },
} satisfies Record<string, Record<MapColorScheme, string>>;

export type ColorName = keyof typeof PALETTE;

export function getColorIndex(name: ColorName): number {
  return Object.keys(PALETTE).indexOf(name);
}

/** Returns three RGB bytes for each entry. */
export function encodePalette(colorScheme: MapColorScheme): Uint8Array {
  return Buffer.concat(
    Object.values(PALETTE).map((color) => Buffer.from(color[colorScheme].slice(1), "hex")),
  );
}
