import { test } from "./test";

const SEASON_YEARS_PATTERN = /\d{4}\/\d{2}/;

test("past matches and filters", async ({ app, t }) => {
  await app.openRoute("/history");
  await app.captureScreen("history-matches");
  await app.pressButton(t("common:allTeams"));
  await app.captureScreen("history-team-sheet");
  await app.closeSheet();
  await app.pressButton(SEASON_YEARS_PATTERN);
  await app.captureScreen("history-season-sheet");
});

test("custom range", async ({ app, t }) => {
  await app.openRoute("/history");
  await app.pressButton(SEASON_YEARS_PATTERN);
  await app.pressControl("radio", t("history:range.custom"));
  await app.captureScreen("history-custom-range");
  await app.pickDateTime(t("history:range.to"), "2020-06-30");
  await app.captureScreen("history-custom-range-error");
  await app.pickDateTime(t("history:range.from"), "2020-01-01");
  await app.pressButton(t("history:range.apply"));
  await app.captureScreen("history-empty-range");
});

test("rotation", async ({ app, t }) => {
  await app.openRoute("/history");
  await app.pressControl("radio", t("history:views.rotation"));
  await app.captureScreen("history-rotation");
  await app.scrollToEnd();
  await app.captureScreen("history-rotation-end");
});

test("the sort menu of a narrow screen", async ({ app, t }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.openRoute("/history");
  await app.pressControl("radio", t("history:views.rotation"));
  await app.pressButton(t("history:sort.ascending", { column: t("history:columns.percentage") }));
  await app.captureScreen("history-sort-sheet");
});

test("a player's season", async ({ app, t }) => {
  await app.openRoute("/history");
  await app.pressControl("radio", t("history:views.rotation"));
  await app.page.getByRole("button", { name: /^#\d/ }).first().click();
  await app.captureScreen("history-player");
  await app.scrollBy(500);
  await app.captureScreen("history-player-matches");
});

test("a player with no match", async ({ app }) => {
  await app.openRoute("/history/u12/player-1", { from: "2020-01-01", to: "2020-06-30" });
  await app.captureScreen("history-empty-player");
});

test("only upcoming matches", async ({ app, t }) => {
  await app.openRoute("/history");
  await app.pressButton(t("common:allTeams"));
  await app.pressControl("radio", "U10 Girls");
  await app.captureScreen("history-empty-upcoming");
});

test("no call-ups", async ({ app, t }) => {
  await app.openRoute("/history", { data: "noMatches" });
  await app.captureScreen("history-empty-matches");
  await app.pressControl("radio", t("history:views.rotation"));
  await app.captureScreen("history-empty-rotation");
});

test("no teams", async ({ app }) => {
  await app.openRoute("/history", { data: "empty" });
  await app.captureScreen("history-empty-teams");
});
