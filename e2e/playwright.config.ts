import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./chromium";

export default defineConfig({
  testDir: "family-page",
  // Each worker runs its own server and browser.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
  },
});
