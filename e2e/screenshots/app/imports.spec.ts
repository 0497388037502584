import type { TFunction } from "i18next";

import type { AppPreview } from "./app-preview";
import { test } from "./test";

const ROSTER_ROUTE = "/teams/u12/import-roster";
const FIXTURE_ROUTE = "/teams/u12/import-fixtures";

const ROSTER = `Hi all, new players for spring:
17 Mia Vidal (GK)
18 Mia Vogel
19 Maximiliane-Charlotte Oberhauser-Lindner - Midfielder
Sam Lee
Sam Lee
Ada Quinn #123
1 Noah Brown
Coach: Pat Lane`;

const LEAGUE = `Date,Time,Home,Away,Venue,Status
05/12/2026,10:30,Millbrook,Elm Town,Riverside Park,
06/12/2026,12:00,Ash Vale,Millbrook,Ash Lane,
03/04/2027,10:30,Millbrook,Rivals FC,Riverside Park,
03/04/2027,11:00,Oakfield,Millbrook II,Oak Lane,
10/04/2027,TBC,Northgate,Millbrook,North Road,
01/05/2027,09:00,Sportgemeinschaft Oberhausen-Lindenau II,Millbrook,Sportzentrum am Alten Wasserturm Lindenau,
08/05/2027,10:30,Millbrook,Oakfield,Riverside Park,Postponed`;

const OPPONENT_LIST = "Sat 3 Apr 10:30 Rivals FC\nSat 10 Apr 9:00 Northgate";

const ROSTER_ERRORS = {
  "not-utf8": Buffer.from("Nr;Name\n7;Jörg", "latin1"),
  "too-large": "x".repeat(2_000_001),
  "too-many-rows": "Kai Ng\n".repeat(5001),
  "missing-name-column": "Kid,Number\nKai,4",
  "invalid-quotes": 'Name,Number\n"Kai,4\nMia,5',
};

const FIXTURE_ERRORS = {
  "invalid-calendar": "BEGIN:VCALENDAR\nBEGIN:VEVENT",
  "link-only": "webcal://league.example/u12.ics",
  "mixed-date-order": "Date,Opponent\n13/04/2027,Rivals FC\n04/20/2027,Northgate",
};

function pickFile(app: AppPreview, t: TFunction, content: string | Buffer): Promise<void> {
  return app.pickFile(t("imports:source.chooseFile"), "import.csv", content);
}

test("roster import", async ({ app, t }) => {
  await app.openRoute(ROSTER_ROUTE, { data: "season" });
  await app.captureScreen("imports-roster-source");
  await app.fillField(t("imports:roster.textLabel"), ROSTER);
  await app.captureScreen("imports-roster-source-filled");
  await app.pressButton(t("imports:source.continue"));
  await app.captureScreen("imports-roster-preview");
  await app.pressButton(/Mia Vi\./);
  await app.captureScreen("imports-roster-edit-sheet");
  await app.fillField(t("teams:player.shirtNumber"), "123");
  await app.pressButton(t("actions.done"));
  await app.captureScreen("imports-roster-edit-sheet-invalid");
  await app.closeSheet();
  await app.scrollBy(2000);
  await app.captureScreen("imports-roster-preview-skipped");
});

test("roster import with nothing to add", async ({ app, t }) => {
  await app.openRoute(ROSTER_ROUTE, { data: "season" });
  await pickFile(app, t, "1 Noah Brown");
  await app.captureScreen("imports-roster-nothing-new");
  await app.pressButton(t("imports:source.edit"));
  await pickFile(app, t, "Staff:\nPat Lane");
  await app.captureScreen("imports-roster-none-found");
});

test("league import", async ({ app, t }) => {
  await app.openRoute(FIXTURE_ROUTE);
  await app.captureScreen("imports-fixtures-source");
  await pickFile(app, t, LEAGUE);
  await app.captureScreen("imports-fixtures-question-date-order");
  await app.pressButton(t("imports:questions.dayFirst"));
  await app.captureScreen("imports-fixtures-question-team");
  await app.pressButton(/^Millbrook$/);
  await app.captureScreen("imports-fixtures-preview");
  await app.pressButton(/Rivals FC/);
  await app.captureScreen("imports-fixtures-edit-sheet");
  await app.closeSheet();
  await app.scrollBy(2000);
  await app.captureScreen("imports-fixtures-preview-skipped");
});

test("import of a list without years or home and away", async ({ app, t }) => {
  await app.openRoute(FIXTURE_ROUTE);
  await pickFile(app, t, OPPONENT_LIST);
  await app.captureScreen("imports-fixtures-question-year");
  await app.pressButton(/20\d\d/);
  await app.captureScreen("imports-fixtures-preview-home-away");
});

for (const [route, files] of [
  [ROSTER_ROUTE, ROSTER_ERRORS],
  [FIXTURE_ROUTE, FIXTURE_ERRORS],
] as const) {
  test(`errors of ${route}`, async ({ app, t }) => {
    await app.openRoute(route);
    for (const [name, content] of Object.entries(files)) {
      await pickFile(app, t, content);
      await app.captureScreen(`imports-error-${name}`);
    }
  });
}
