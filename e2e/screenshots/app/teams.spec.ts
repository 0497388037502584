import type { Locator } from "@playwright/test";

import { test } from "./test";

/** Swipes by touch, because a mouse drag ends in a click. Returns the swipe's start point. */
async function swipeLeft(row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("row has no bounding box");
  const start = { x: box.x + box.width - 30, y: box.y + box.height / 2 };
  const session = await row.page().context().newCDPSession(row.page());
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  for (const distance of [20, 40, 80, 120, 160]) {
    const touchPoints = [{ ...start, x: start.x - distance }];
    await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  return start;
}

test("first team", async ({ app, t }) => {
  await app.openRoute("/teams", { data: "empty" });
  await app.captureScreen("teams-list-empty");
  await app.pressButton(t("teams:list.newTeam"));
  await app.captureScreen("teams-new");
  await app.pressButton(t("teams:team.create"));
  await app.captureScreen("teams-new-error");
  await app.fillField(t("teams:team.name"), "U12 A");
  await app.pressButton(t("teams:team.create"));
  await app.captureScreen("teams-editor-empty");
  await app.pressButton(t("teams:roster.addPlayer"));
  await app.captureScreen("teams-player-new");
  await app.fillField(t("teams:player.name"), "Mateo R.");
  await app.fillField(t("teams:player.shirtNumber"), "7");
  await app.fillField(t("teams:player.position"), "Forward");
  await app.pressButton(t("teams:player.saveAndAddAnother"));
  await app.captureScreen("teams-player-added");
  await app.fillField(t("teams:player.name"), "Mateo R.");
  await app.fillField(t("teams:player.shirtNumber"), "7");
  await app.pressButton(t("teams:player.saveAndAddAnother"));
  await app.captureScreen("teams-player-duplicate");
  await app.fillField(t("teams:player.shirtNumber"), "");
  await app.pressButton(t("common:actions.save"));
  await app.captureScreen("teams-editor-no-matches");
});

test("roster", async ({ app, t }) => {
  await app.openRoute("/teams");
  await app.captureScreen("teams-list");
  await app.pressButton(/Under 12/);
  await app.captureScreen("teams-editor");
  await app.scrollBy(200);
  const { x, y } = await swipeLeft(app.getControl("button", /^2\s?\D/));
  await app.captureScreen("teams-editor-swipe");
  await app.page.mouse.click(x, y);
  await app.scrollBy(5000);
  await app.captureScreen("teams-editor-undo");
  await app.getControl("button", t("common:actions.undo")).waitFor({ state: "detached" });
  await app.fillField(t("teams:team.category"), "Under 13");
  await app.scrollBy(-5000);
  await app.captureScreen("teams-editor-unsaved");
});

test("team menu", async ({ app, t }) => {
  await app.openRoute("/teams/u12");
  const teamName = await app.page.getByLabel(t("teams:team.name"), { exact: true }).inputValue();
  await app.pressButton(t("common:actions.more"));
  await app.captureScreen("teams-menu");
  await app.pressButton(t("teams:deleteTeam.action"));
  await app.captureScreen("teams-delete");
  await app.fillField(t("teams:deleteTeam.nameLabel"), teamName);
  await app.captureScreen("teams-delete-confirmed");
  await app.closeSheet();
  await app.pressButton(t("common:actions.more"));
  await app.pressButton(t("teams:archiveTeam.action"));
  await app.captureScreen("teams-archive-open-poll");
  await app.pressButton(t("teams:archiveTeam.confirm"));
  await app.captureScreen("teams-list-undo");
  await app.pressButton(/Under 12/);
  await app.captureScreen("teams-editor-archived");
});

test("player in history", async ({ app, t }) => {
  await app.openRoute("/teams/u12/players/player-7");
  await app.captureScreen("teams-player");
  await app.fillField(t("teams:player.name"), "");
  await app.fillField(t("teams:player.shirtNumber"), "100");
  await app.pressButton(t("common:actions.save"));
  await app.captureScreen("teams-player-errors");
  await app.pressButton(t("teams:deletePlayer.action"));
  await app.captureScreen("teams-player-delete-in-history");
});

test("archived player", async ({ app, t }) => {
  await app.openRoute("/teams/u12/players/archived", { data: "noMatches" });
  await app.captureScreen("teams-player-archived");
  await app.pressButton(t("teams:deletePlayer.action"));
  await app.captureScreen("teams-player-delete");
});
