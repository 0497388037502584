import { measureLayoutShift } from "../fixtures/layout-shift";
import { expect, test } from "../fixtures/test";

test("does not shift for a returning family when the script loads after the first paint", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  await page.route("**/main.js", async (route) => {
    await page.waitForFunction(() => performance.getEntriesByName("first-contentful-paint").length);
    await route.continue();
  });

  await page.reload();

  await expect(family.getCard("Mateo R.")).toBeVisible();
  expect(await measureLayoutShift(page)).toBe(0);
});

test("accepts an answer while the fonts are still loading", async ({ openPoll, family, page }) => {
  const coach = await openPoll();
  await page.route("**/*.woff2", () => {});
  await page.reload({ waitUntil: "domcontentloaded" });

  await family.saveAnswer("Mateo R.", "available");

  expect(await coach.getAnswersByLabel()).toEqual({ "#7 Mateo R.": "available" });
});

test("has touch targets of at least 44 px", async ({ openPoll, family, page }) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");

  const sizes = await page
    .getByRole("button")
    .or(page.getByRole("link"))
    .evaluateAll((controls) =>
      controls.flatMap((control) => [control.offsetWidth, control.offsetHeight]),
    );

  expect(Math.min(...sizes)).toBe(44);
});

for (const locale of ["en", "es", "it", "fr", "de", "pt"]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test("fits 200-character names at 200% text size in 320 px", async ({
      openPoll,
      family,
      page,
    }) => {
      const name = "W".repeat(200);
      await openPoll({ teamName: name, matchLabel: name, labels: [name, "M".repeat(200)] });
      await family.saveAnswer(name, "available");

      await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    });
  });
}
