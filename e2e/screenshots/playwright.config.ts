import { defineConfig } from "@playwright/test";

import { DEFAULT_MATCH } from "../fixtures/coach";
import type { MatchOptions } from "../fixtures/test";
import baseConfig from "../playwright.config";
import type { PreviewOptions } from "./app/test";

const PREVIEW_URL = "http://localhost:8082";
const LONG_CHILD_NAME = "Maximilian-Alexander von Hohenzollern W.";
const LONG_OPPONENT = "Spielvereinigung Unterschleißheim 1912 B";
const LONG_LABELS = Array.from(
  { length: 28 },
  (_, index) => `#${index + 10} Wilhelmine-Charlotte Schwarzenbergová Ł.`,
);

export default defineConfig<MatchOptions & PreviewOptions>({
  ...baseConfig,
  testDir: ".",
  fullyParallel: true,
  // The first test also waits for Metro to build the preview.
  timeout: 300_000,
  webServer: {
    command: "npm run preview",
    cwd: "../..",
    url: PREVIEW_URL,
    reuseExistingServer: true,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
    env: { BROWSER: "none" },
  },
  use: {
    ...baseConfig.use,
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    timezoneId: "Europe/London",
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "light", use: { colorScheme: "light" } },
    { name: "dark", use: { colorScheme: "dark" } },
    {
      name: "small",
      use: {
        locale: "de-DE",
        dataSet: "longNames",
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
