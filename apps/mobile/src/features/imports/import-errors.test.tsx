import { Buffer } from "node:buffer";

import { buildTeam } from "@squadsheet/domain/factories";

import { fillField, pressButton, renderApp, screen } from "../../../test/harness";

jest.mock("expo-clipboard", () => ({ getStringAsync: async () => "" }));

const LATIN_1_FILE = Buffer.from("Nr;Name\n7;Jörg Müller", "latin1");

function openImport(kind) {
  return renderApp({ url: `/teams/team-1/import-${kind}`, teams: [buildTeam()] });
}

test.each([
  ["roster", "This file is not UTF-8 text", LATIN_1_FILE],
  ["fixtures", "Save it as “CSV UTF-8”, or copy the cells and paste them here.", LATIN_1_FILE],
  ["roster", "This list is empty", ""],
  ["roster", "This has more than 5,000 rows", "Kai\n".repeat(5001)],
  ["roster", "This is a calendar, not a player list", "BEGIN:VCALENDAR"],
  ["roster", "This has several tables side by side", "No,Name,No,Name\n1,Kai,2,Mia"],
  ["roster", "No column of names found", "Kid,Number\nKai,4"],
  ["roster", "Line 2 has a stray quotation mark", 'Name,Number\n"Kai,4'],
  ["fixtures", "This calendar is incomplete or damaged", "BEGIN:VCALENDAR\nBEGIN:VEVENT"],
  ["fixtures", "This is a link, not a list", "webcal://league.example/u12.ics"],
  ["fixtures", "No column of dates found", "Time,Opponent\n10:30,Rivals"],
  ["fixtures", "No column of opponents found", "Date,Time\n2027-02-06,10:30"],
  [
    "fixtures",
    /^13.04.2027 starts with the day, but 04.20.2027/,
    "Date,Opponent\n13/04/2027,Oak\n04/20/2027,Elm",
  ],
])("the %s import reports: %s", async (kind, message, content) => {
  const { files } = await openImport(kind);
  files.setPickedFile("import.csv", content);

  await pressButton("Choose file");

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("rejects a file over 2 MB without reading it", async () => {
  const { files } = await openImport("fixtures");
  files.pickedFile = { name: "video.mp4", byteCount: 2_000_001, readBytes: jest.fn() };

  await pressButton("Choose file");

  expect(screen.getByText("This is larger than 2 MB")).toBeOnTheScreen();
  expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
});

test("reports a failed read, and keeps the typed text", async () => {
  const { files } = await openImport("roster");
  files.pickedFile = {
    name: "roster.csv",
    byteCount: 10,
    readBytes: () => Promise.reject(new Error("EIO")),
  };
  await fillField("Player list", "Kai Ng");

  await pressButton("Choose file");

  expect(screen.getByText("The file could not be opened")).toBeOnTheScreen();
  expect(screen.getByLabelText("Player list")).toHaveDisplayValue("Kai Ng");
});

test("shows no error when the file picker is dismissed", async () => {
  await openImport("roster");

  await pressButton("Choose file");

  expect(screen.queryByText("The file could not be opened")).toBeNull();
  expect(screen.getByRole("button", { name: "Choose file" })).toBeEnabled();
});

test("reports an empty clipboard", async () => {
  await openImport("roster");

  await pressButton("Paste");

  expect(screen.getByText("Nothing to paste")).toBeOnTheScreen();
});

test.each(["roster", "fixtures"])("the %s import of an unknown team is not found", async (kind) => {
  await renderApp({ url: `/teams/unknown/import-${kind}` });

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});
