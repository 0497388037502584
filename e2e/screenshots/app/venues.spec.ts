import type { Route } from "@playwright/test";

import { test } from "./test";

const PICKER_PARAMS = { teamId: "u12", venueId: "riverside" };

const MARKER_QUERIES = {
  london: "Wembley Stadium",
  madrid: "Santiago Bernabéu",
  "buenos-aires": "Bombonera",
};

test("picker", async ({ app, t }) => {
  await app.openRoute("/venues", PICKER_PARAMS);
  await app.getControl("group", t("venues:map.label")).waitFor();
  await app.captureScreen("venues-picker");
  await app.fillField(t("venues:picker.search"), "river");
  await app.captureScreen("venues-picker-search");
  await app.fillField(t("venues:picker.search"), "Village Rec");
  await app.captureScreen("venues-picker-no-results");
  await app.pressButton(t("venues:picker.clearSearch"));
  await app.pressButton(t("venues:location.request"));
  await app.captureScreen("venues-picker-located");
});

test("markers", async ({ app, t }) => {
  await app.openRoute("/venues", { data: "empty" });
  await app.getControl("group", t("venues:map.label")).waitFor();
  await app.captureScreen("venues-picker-empty");
  for (const [city, query] of Object.entries(MARKER_QUERIES)) {
    await app.fillField(t("venues:picker.search"), query);
    await app.page.getByRole("radio", { name: query }).first().click();
    await app.captureScreen(`venues-marker-${city}`);
  }
});

test("assets loading and failing", async ({ app, t }) => {
  const pendingRoutes: Route[] = [];
  await app.page.route(/\.db\b/, (route) => pendingRoutes.push(route));
  await app.openRoute("/venues", PICKER_PARAMS);
  await app.captureScreen("venues-picker-loading");
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await app.page.getByText(t("venues:picker.loadFailed")).waitFor();
  await app.captureScreen("venues-picker-load-failed");
});

test("location permission denied", async ({ app, t }) => {
  await app.openRoute("/venues", { ...PICKER_PARAMS, location: "denied" });
  await app.pressButton(t("venues:location.request"));
  await app.captureScreen("venues-location-denied");
  await app.pressButton(t("venues:editor.newTitle"));
  await app.captureScreen("venues-editor-location-denied");
});

test("location services disabled", async ({ app, t }) => {
  await app.openRoute("/venues", { ...PICKER_PARAMS, location: "disabled" });
  await app.pressButton(t("venues:location.request"));
  await app.captureScreen("venues-location-disabled");
});

test("location timeout", async ({ app, t }) => {
  await app.openRoute("/venues", { ...PICKER_PARAMS, location: "timeout" });
  await app.pressButton(t("venues:location.request"));
  await app.captureScreen("venues-location-pending");
  await app.page.getByText(t("venues:location.unavailable.title")).waitFor();
  await app.captureScreen("venues-location-timeout");
});

test("new venue", async ({ app, t }) => {
  await app.openRoute("/venues/new", { location: "approximate" });
  await app.captureScreen("venues-editor-new");
  await app.pressButton(t("venues:editor.saveAndUse"));
  await app.captureScreen("venues-editor-errors");
  await app.fillField(t("venues:editor.name"), "Village Rec");
  await app.fillField(t("venues:editor.location"), "behind the church");
  await app.pressButton(t("venues:location.request"));
  await app.scrollToEnd();
  await app.captureScreen("venues-editor-location-errors");
});

test("link confirmation", async ({ app, t }) => {
  await app.page.addInitScript("window.open = () => null");
  await app.openRoute("/venues/new", { name: "Village Rec" });
  await app.fillField(t("venues:editor.address"), "Church Road, Little Hadham");
  await app.scrollToEnd();
  await app.captureScreen("venues-link-address");
  await app.fillField(t("venues:editor.location"), "https://maps.app.goo.gl/a1B2c3");
  await app.scrollToEnd();
  await app.captureScreen("venues-link-short");
  await app.pressButton(t("venues:editor.checkInMaps"));
  await app.pressControl("checkbox", t("venues:editor.confirmLink"));
  await app.captureScreen("venues-link-confirmed");
});

test("saved venue", async ({ app, t }) => {
  await app.openRoute("/venues", PICKER_PARAMS);
  await app.pressButton(t("venues:picker.edit", { name: "Riverside Park" }));
  await app.getControl("group", t("venues:map.label")).waitFor();
  await app.captureScreen("venues-editor-saved");
  await app.pressButton(t("venues:delete.action"));
  await app.captureScreen("venues-editor-delete");
  await app.closeSheet();
  await app.fillField(t("venues:editor.name"), "Bezirkssportanlage Unterschleißheim Nord");
  await app.fillField(t("venues:editor.location"), "");
  await app.navigateBack();
  await app.captureScreen("venues-editor-discard");
  await app.closeSheet();
  await app.pressButton(t("common:actions.save"));
  await app.captureScreen("venues-picker-link-unchecked");
});
