import { createFont, createTamagui, type GenericFont } from "@tamagui/core";

import { FONT_FAMILIES } from "./fonts";
import { themes } from "./themes";

function createWeightFont(family: string): GenericFont {
  return createFont({ family, size: { true: 15 } });
}

export const tamaguiConfig = createTamagui({
  themes,
  fonts: {
    body: createWeightFont(FONT_FAMILIES.body),
    strong: createWeightFont(FONT_FAMILIES.strong),
    heading: createWeightFont(FONT_FAMILIES.heading),
  },
  tokens: {
    radius: { badge: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999, true: 16 },
    space: { true: 12 },
    size: { true: 44 },
    zIndex: { true: 0 },
  },
  settings: {
    defaultFont: "body",
    disableSSR: true,
    styleCompat: "react-native",
    defaultPosition: "relative",
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module "@tamagui/core" {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
