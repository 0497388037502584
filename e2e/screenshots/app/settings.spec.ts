import { readFile, writeFile } from "node:fs/promises";

import type { TFunction } from "i18next";

import type { AppPreview } from "./app-preview";
import { test } from "./test";

async function downloadBackup(app: AppPreview, t: TFunction) {
  const downloadPromise = app.page.waitForEvent("download");
  await app.pressButton(t("settings:export.confirm"));
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

/** Picks by path, because Playwright refuses a buffer over 50 MB. */
async function pickOversizedFile(app: AppPreview, t: TFunction) {
  const filePath = test.info().outputPath("oversized.json");
  await writeFile(filePath, Buffer.alloc(51 * 1024 ** 2));
  const chooser = app.page.waitForEvent("filechooser");
  await app.pressButton(t("settings:import.chooseAnother"));
  await (await chooser).setFiles(filePath);
}

test("preferences", async ({ app, t }) => {
  await app.openRoute("/settings");
  await app.captureScreen("settings-list");
  await app.pressButton(t("settings:language.interfaceLanguage"));
  await app.captureScreen("settings-language");
  await app.closeSheet();
  await app.pressButton(t("settings:format.title"));
  await app.captureScreen("settings-format-whatsapp");
  await app.pressControl("radio", t("settings:format.options.plain"));
  await app.captureScreen("settings-format-plain");
  await app.closeSheet();
  await app.pressControl("switch", t("settings:reminder.title"));
  await app.captureScreen("settings-reminder");
  await app.pressButton(t("settings:reminder.explanation.confirm"));
  await app.scrollBy(1000);
  await app.captureScreen("settings-list-end");
  await app.pressButton(t("settings:privacy.title"));
  await app.captureScreen("settings-privacy");
  await app.scrollBy(3000);
  await app.captureScreen("settings-privacy-credits");
});

test("backup", async ({ app, t }) => {
  await app.openRoute("/settings");
  await app.pressButton(t("settings:export.action"));
  await app.captureScreen("settings-export");
  const { name, text } = await downloadBackup(app, t);
  await app.pickFile(t("settings:import.action"), name, text.slice(0, 500));
  await app.captureScreen("settings-import-truncated");
  const invalidFiles = {
    foreign: "name,number",
    "newer-version": JSON.stringify({ ...JSON.parse(text), formatVersion: 999 }),
    "invalid-record": JSON.stringify({ ...JSON.parse(text), teams: [{}] }),
    "broken-reference": JSON.stringify({ ...JSON.parse(text), teams: [] }),
  };
  for (const [cause, content] of Object.entries(invalidFiles)) {
    await app.pickFile(t("settings:import.chooseAnother"), name, content);
    await app.captureScreen(`settings-import-${cause}`);
  }
  await pickOversizedFile(app, t);
  await app.captureScreen("settings-import-too-large");
  await app.pickFile(t("settings:import.chooseAnother"), name, text);
  await app.captureScreen("settings-import-replace");
  await app.closeSheet();
  await app.pressButton(t("settings:deleteAll.action"));
  await app.captureScreen("settings-delete-all");
  await app.pressButton(t("settings:deleteAll.confirm"));
  await app.pickFile(t("settings:import.action"), name, text);
  await app.page.getByText(t("settings:deleteAll.deleted")).waitFor({ state: "detached" });
  await app.captureScreen("settings-import-new-phone");
});

test("failures", async ({ app, t }) => {
  await app.openRoute("/settings", {
    data: "noMatches",
    storage: "writeFailure",
    notifications: "denied",
  });
  await app.pressControl("switch", t("settings:reminder.title"));
  await app.captureScreen("settings-reminder-denied");
  await app.closeSheet();
  await app.pressButton(t("settings:deleteAll.action"));
  await app.pressButton(t("settings:deleteAll.confirm"));
  await app.captureScreen("settings-delete-all-failed");
  await app.closeSheet();
  await app.pressButton(t("settings:export.action"));
  const { name, text } = await downloadBackup(app, t);
  await app.pickFile(t("settings:import.action"), name, text);
  await app.pressButton(t("settings:import.confirmReplace"));
  await app.captureScreen("settings-import-write-failed");
});
