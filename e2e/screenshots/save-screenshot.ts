import path from "node:path";

import { test, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");

/** Writes the viewport to `screenshots/<project>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: "disabled",
    // Expo's development server shows this indicator while it builds.
    style: ".__expo_fast_refresh { display: none !important }",
  });
}
