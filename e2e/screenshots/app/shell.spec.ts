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
