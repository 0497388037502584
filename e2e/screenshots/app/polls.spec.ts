import { test } from "./test";

test("draft match", async ({ app, t }) => {
  await app.openRoute("/matches/draft");
  await app.captureScreen("polls-draft");
  await app.blockServer();
  await app.pressButton(t("polls:start.action"));
  await app.captureScreen("polls-draft-offline");
  await app.stallServer();
  await app.pressButton(t("polls:start.action"));
  await app.scrollBy(900);
  await app.captureScreen("polls-draft-uploading");
});

test("polling match", async ({ app, t }) => {
  await app.openRoute("/matches/polling");
  await app.captureScreen("polls-live");
  await app.pressButton(t("polls:link.qr"));
  await app.captureScreen("polls-qr");
  await app.closeSheet();
  await app.pressButton(t("polls:link.copy"));
  await app.scrollBy(450);
  await app.captureScreen("polls-replies");
  await app.pressButton(t("polls:reply.setByCoach"));
  await app.captureScreen("polls-reply-sheet");
});

test("polling match offline", async ({ app, context }) => {
  await app.openRoute("/matches/polling");
  await context.setOffline(true);
  await app.captureScreen("polls-offline");
});

for (const poll of ["closed", "expired"]) {
  test(`${poll} poll`, async ({ app }) => {
    await app.openRoute("/matches/polling", { poll });
    await app.captureScreen(`polls-${poll}`);
  });
}

test("refused poll update", async ({ app, t }) => {
  await app.openRoute("/matches/polling/edit");
  await app.refuseRequests();
  await app.fillField(t("matches:editor.opponent"), "Rivals FC B");
  await app.pressButton(t("matches:editor.save"));
  await app.captureScreen("polls-refusal");
});
