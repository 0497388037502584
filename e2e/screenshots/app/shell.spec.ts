import { test } from "./test";

for (const storage of ["readFailure", "newerVersion", "corruptRecord", "writeFailure"]) {
  test(`storage fault: ${storage}`, async ({ app }) => {
    await app.openRoute("/", { storage });
    await app.captureScreen(`shell-${storage}`);
  });
}

test("unknown route", async ({ app }) => {
  await app.openRoute("/unknown");
  await app.captureScreen("shell-not-found");
});

test("error boundary", async ({ app, t, page }) => {
  await app.openRoute("/matches/new", { picker: "crash" });
  // Expo's development overlay would cover the screen.
  await page.addStyleTag({ content: "body > :not(#root) { display: none }" });
  await app.pressButton(`${t("matches:editor.date")},`);
  await app.captureScreen("shell-crash");
});
