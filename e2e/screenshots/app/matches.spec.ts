import { test } from "./test";

test("match list", async ({ app }) => {
  await app.openRoute("/");
  await app.captureScreen("matches-list");
  await app.scrollBy(600);
  await app.captureScreen("matches-list-past");
});
