import type { ColorName } from "./themes";

/** The colour pairs of badges, banners and tiles. */
export const TONES = {
  neutral: { container: "surfaceMuted", content: "textMuted" },
  primary: { container: "primaryContainer", content: "primaryText" },
  success: { container: "successContainer", content: "successText" },
  danger: { container: "dangerContainer", content: "dangerText" },
  warning: { container: "warningContainer", content: "warningText" },
  brand: { container: "brandSurface", content: "onBrandSurface" },
  onBrand: { container: "brandOverlay", content: "onBrandSurface" },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
