import AxeBuilder from "@axe-core/playwright";

import { FAMILY_PAGE_STATES } from "../fixtures/family-page-states";
import { expect, test } from "../fixtures/test";

for (const [state, enterState] of Object.entries(FAMILY_PAGE_STATES)) {
  test(`axe finds no violation in light or dark: ${state}`, async ({
    openPoll,
    family,
    childName,
    page,
  }) => {
    await enterState(family, childName, await openPoll());

    for (const colorScheme of ["light", "dark"]) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect({ colorScheme, violations }).toEqual({ colorScheme, violations: [] });
    }
  });
}

async function pressKeys(page, keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test("answers by keyboard and keeps focus on the chosen answer", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();

  await pressKeys(page, ["Tab", "Tab", "Enter", "Tab", "Tab", "Space"]);

  await expect(page.getByText("Saved: Amara O. is not available.")).toBeVisible();
  await expect(family.getAnswerButton("Amara O.", "unavailable")).toBeFocused();
});

test("withdraws by keyboard and continues at the first player", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "unavailable");

  await pressKeys(page, ["Tab", "Enter"]);
  await family.waitForText("withdrawn", "Mateo R.");
  await pressKeys(page, ["Tab"]);

  await expect(page.getByRole("button", { name: "1 Noah B." })).toBeFocused();
});
