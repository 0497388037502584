import { test } from "./test";

test("match list", async ({ app, t }) => {
  await app.openRoute("/");
  await app.captureScreen("matches-list");
  await app.pressButton(t("matches:list.importFixtures"));
  await app.captureScreen("matches-list-import-team");
  await app.closeSheet();
  await app.scrollBy(550);
  await app.captureScreen("matches-list-past");
});

test("match list offline", async ({ app, context }) => {
  await app.openRoute("/");
  await context.setOffline(true);
  await app.scrollBy(120);
  await app.captureScreen("matches-list-offline");
});

test("match list without a team", async ({ app, t }) => {
  await app.openRoute("/", { data: "empty" });
  await app.captureScreen("matches-welcome");
  await app.pressButton(t("matches:list.newMatch"));
  await app.captureScreen("matches-new-no-team");
});

test("new match", async ({ app, t }) => {
  await app.openRoute("/", { data: "noMatches" });
  await app.captureScreen("matches-empty");
  await app.pressButton(t("matches:list.newMatch"));
  await app.captureScreen("matches-new");
  await app.pressButton(t("matches:editor.save"));
  await app.captureScreen("matches-new-invalid");
  await app.pressButton(`${t("matches:editor.team")},`);
  await app.captureScreen("matches-new-team");
  await app.closeSheet();
  await app.fillField(t("matches:editor.opponent"), "Rivals FC");
  await app.navigateBack();
  await app.captureScreen("matches-new-discard");
});

test("match menu", async ({ app, t }) => {
  await app.openRoute("/matches/polling");
  await app.pressButton(t("actions.more"));
  await app.captureScreen("matches-menu");
  await app.pressButton(t("matches:delete.action"));
  await app.captureScreen("matches-delete");
  await app.closeSheet();
  await app.pressButton(t("actions.more"));
  await app.pressButton(t("matches:cancel.action"));
  await app.captureScreen("matches-cancel");
  await app.blockServer();
  await app.pressButton(t("matches:cancel.action"));
  await app.captureScreen("matches-cancelled-offline");
});

test("postponing a polling match", async ({ app, t }) => {
  const nextYear = new Date().getFullYear() + 1;
  await app.openRoute("/matches/polling/edit");
  await app.captureScreen("matches-edit");
  await app.pickDateTime(t("matches:editor.date"), `${nextYear}-06-01`);
  await app.pressButton(t("matches:editor.save"));
  await app.captureScreen("matches-day-change");
  await app.blockServer();
  await app.pressButton(t("matches:dayChange.askAgain"));
  await app.captureScreen("matches-day-change-offline");
});
