import { defineConfig } from "@playwright/test";

import { DEFAULT_MATCH } from "../fixtures/coach";
import type { MatchOptions } from "../fixtures/test";
import baseConfig from "../playwright.config";

const LONG_CHILD_NAME = "Maximilian-Alexander von Hohenzollern W.";
const LONG_OPPONENT = "Spielvereinigung Unterschleißheim 1912 B";
const LONG_LABELS = Array.from(
  { length: 28 },
  (_, index) => `#${index + 10} Wilhelmine-Charlotte Schwarzenbergová Ł.`,
);

export default defineConfig<MatchOptions>({
  ...baseConfig,
  testDir: ".",
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: "light", use: { colorScheme: "light" } },
    { name: "dark", use: { colorScheme: "dark" } },
    {
      name: "small",
      use: {
        locale: "de-DE",
        viewport: { width: 320, height: 568 },
        childName: LONG_CHILD_NAME,
        match: {
          ...DEFAULT_MATCH,
          teamName: "SV Grün-Weiß Oberpfaffenhofen D-Junioren",
          matchLabel: `gegen ${LONG_OPPONENT}`,
          opponent: LONG_OPPONENT,
          labels: ["#1 Noah B.", `#7 ${LONG_CHILD_NAME}`, ...LONG_LABELS],
        },
      },
    },
  ],
});
