import { test } from "./test";

test("call-up builder", async ({ app, t }) => {
  await app.openRoute("/matches/polling");
  await app.pressButton(t("callUps:builder.open"));
  await app.captureScreen("call-ups-builder-empty");
  await app.pressButton(t("callUps:suggestion.action"));
  await app.captureScreen("call-ups-builder-suggested");
  await app.scrollToEnd();
  await app.captureScreen("call-ups-builder-details");
  await app.fillField(t("callUps:fields.kit"), "");
  await app.pickDateTime(t("callUps:fields.meetTime"), "11:00");
  await app.captureScreen("call-ups-builder-invalid");
  await app.pressControl("checkbox", /^4 /);
  await app.captureScreen("call-ups-builder-unavailable");
});

test("publishing without a connection", async ({ app, t }) => {
  await app.openRoute("/matches/polling");
  await app.pressButton(t("callUps:builder.open"));
  await app.pressButton(t("callUps:suggestion.action"));
  await app.pressButton(t("callUps:builder.preview"));
  await app.captureScreen("call-ups-notice");
  await app.blockServer();
  await app.pressButton(t("callUps:notice.publish"));
  await app.captureScreen("call-ups-close-failed");
  await app.pressButton(t("callUps:closeFailed.publishAnyway"));
  await app.closeShareSheet();
  await app.captureScreen("call-ups-published-link-open");
});

test("a decline between preview and publishing", async ({ app, t, page }) => {
  await app.openRoute("/matches/polling");
  await app.pressButton(t("callUps:builder.open"));
  await app.pressButton(t("callUps:builder.selectAll"));
  await app.pressButton(t("callUps:builder.preview"));
  await page.route("**/close", async (route) => {
    const response = await route.fetch();
    const vote = (await response.json()).findLast(({ answer }) => answer === "available");
    const decline = { ...vote, answer: "unavailable", updatedAt: new Date().toISOString() };
    await route.fulfill({ response, json: [decline] });
  });
  await app.pressButton(t("callUps:notice.publish"));
  await app.captureScreen("call-ups-declined");
});

test("a venue without an exact position", async ({ app, t, page }) => {
  await app.openRoute("/venues/riverside");
  await app.fillField(t("venues:editor.location"), "");
  await app.pressButton(t("actions.save"));
  await page.goto("/matches/polling/call-up");
  await app.pressButton(t("callUps:suggestion.action"));
  await app.pressButton(t("callUps:builder.preview"));
  await app.pressButton(t("callUps:notice.publish"));
  await app.captureScreen("call-ups-map-link");
});

test("published match", async ({ app, t }) => {
  await app.openRoute("/matches/published");
  await app.captureScreen("call-ups-published");
  await app.scrollToEnd();
  await app.captureScreen("call-ups-published-squad");
  await app.pressButton(t("actions.edit"));
  await app.captureScreen("call-ups-edit-notice");
});
