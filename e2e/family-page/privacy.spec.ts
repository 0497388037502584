import { text } from "node:stream/consumers";

import { expect, test } from "../fixtures/test";

const NAMES_WITH_SYNTAX = [
  "<img src=x onerror=alert(1)>",
  `</template>"O'Neil" &amp; <b>Co`,
  "{name} {{ 7 * 7 }} $& $1",
  "محمد 李明 ⚽",
];

for (const name of NAMES_WITH_SYNTAX) {
  test(`shows ${name} as text`, async ({ openPoll, family, page }) => {
    await openPoll({ teamName: name, matchLabel: name, labels: [`#7 ${name}`] });

    await family.tapAnswer(name, "available");

    await expect(family.getStatus(name)).toContainText(`Saved: ${name} is available.`);
    await expect(page.getByRole("heading")).toHaveText([name, `Can ${name} play?`]);
    await expect(page.locator("img, b")).toHaveCount(0);
  });
}

test("sets no cookie", async ({ openPoll, family, context }) => {
  await openPoll();

  await family.saveAnswer("Mateo R.", "available");

  expect(await context.cookies()).toEqual([]);
});

test("requests no other origin", async ({ openPoll, family, page, server }) => {
  await openPoll();

  await family.saveAnswer("Mateo R.", "available");

  const origins = (await page.requests()).map((request) => new URL(request.url()).origin);
  expect(new Set(origins)).toEqual(new Set([server.url]));
});

test("logs no Content-Security-Policy violation or other error", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();

  await family.saveAnswer("Mateo R.", "available");

  const errors = (await page.consoleMessages()).filter((message) => message.type() === "error");
  expect(errors.map((message) => message.text())).toEqual([]);
});

test("downloads a calendar event that names the match and no child", async ({
  openPoll,
  family,
  page,
}) => {
  await openPoll();
  await family.saveAnswer("Mateo R.", "available");
  const download = page.waitForEvent("download");

  await page.getByRole("link", { name: "Add to calendar" }).click();

  const calendar = await text(await (await download).createReadStream());
  expect(calendar).toContain("SUMMARY:U12 A · vs Rivals FC");
  expect(calendar).not.toContain("Mateo");
});
