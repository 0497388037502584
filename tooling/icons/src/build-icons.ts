import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { themes } from "@squadsheet/ui/themes";

import { type IconSpec, parseLogoPaths, renderIcon } from "./render-icon";

const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
const LOGO_PATH = "apps/server/src/squadsheet/family_page/static/images/icon.svg";
const IMAGE_DIRECTORY = "apps/mobile/assets/images";

const { brandSurface: backgroundColor, onBrandSurface: shirtColor } = themes.light;

/** Keeps the shirt inside the circle, 66 dp of 108 dp, that no Android launcher mask crops. */
const ADAPTIVE_SHIRT_SCALE = 0.42;
/** Android crops the splash image to a circle. */
const SPLASH_SHIRT_SCALE = 0.7;

const ICONS: Record<string, IconSpec> = {
  [`${IMAGE_DIRECTORY}/icon.png`]: { size: 1024, shirtScale: 0.66, shirtColor, backgroundColor },
  [`${IMAGE_DIRECTORY}/adaptive-icon.png`]: {
    size: 1024,
    shirtScale: ADAPTIVE_SHIRT_SCALE,
    shirtColor,
  },
  [`${IMAGE_DIRECTORY}/notification-icon.png`]: { size: 96, shirtScale: 0.92, shirtColor },
  [`${IMAGE_DIRECTORY}/splash-light.png`]: {
    size: 1024,
    shirtScale: SPLASH_SHIRT_SCALE,
    shirtColor: themes.light.shirt,
  },
  [`${IMAGE_DIRECTORY}/splash-dark.png`]: {
    size: 1024,
    shirtScale: SPLASH_SHIRT_SCALE,
    shirtColor: themes.dark.onBrandSurfaceMuted,
  },
  "dev/preview/favicon.png": {
    size: 64,
    shirtScale: 0.75,
    shirtColor,
    backgroundColor,
    cornerRadius: 14,
  },
};

const logoPaths = parseLogoPaths(readFileSync(path.join(ROOT_DIRECTORY, LOGO_PATH), "utf8"));
for (const [outputPath, spec] of Object.entries(ICONS)) {
  writeFileSync(path.join(ROOT_DIRECTORY, outputPath), renderIcon(logoPaths, spec));
  console.log(`Wrote ${outputPath}`);
}
