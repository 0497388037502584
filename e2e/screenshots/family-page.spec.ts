import { FAMILY_PAGE_STATES } from "../fixtures/family-page-states";
import { test } from "../fixtures/test";
import { saveScreenshot } from "./save-screenshot";

for (const [state, enterState] of Object.entries(FAMILY_PAGE_STATES)) {
  test(`family page: ${state}`, async ({ openPoll, family, childName, page }) => {
    await enterState(family, childName, await openPoll());

    await saveScreenshot(page, `family-${state}`);
  });
}
