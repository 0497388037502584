import { serializeBackup } from "@squadsheet/domain";
import {
  buildAppData,
  buildFamilyReply,
  buildPoll,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";
import { router } from "expo-router";

import { act, pressButton, renderApp, screen } from "../../../../test/harness";

const SEASON = {
  teams: [buildTeam()],
  matches: [buildPollingMatch({ replies: { "player-1": buildFamilyReply("available") } })],
  venues: [buildVenue()],
  settings: { isReminderEnabled: true },
};
const BACKUP_TEXT = serializeBackup(buildAppData(SEASON));
const OTHER_TEAM = buildTeam({ id: "team-2", name: "U10 Girls" });

function renderSettings(records = { teams: [OTHER_TEAM] }) {
  return renderApp({ url: "/settings", ...records });
}

function editBackup(changes) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });
}

async function exportBackup() {
  await pressButton(/Export backup/);
  await pressButton("Export file");
}

async function pickBackup(files, content = BACKUP_TEXT) {
  files.setPickedFile("backup.json", content);
  await pressButton("Import backup");
}

async function readTeamIds(storage) {
  return Object.keys((await storage.readData()).teams);
}

describe("export", () => {
  test("says that the file contains names before sharing it", async () => {
    const { files } = await renderSettings();

    await pressButton(/Export backup/);

    expect(screen.getByText(/The file contains your players' names/)).toBeOnTheScreen();
    expect(files.sharedFiles).toEqual([]);
  });

  test("shares a dated JSON file and shows the date", async () => {
    const { files } = await renderSettings();

    await exportBackup();

    expect(files.sharedFiles).toMatchObject([
      { name: "squadsheet-backup-2027-01-08.json", mimeType: "application/json" },
    ]);
    expect(screen.getByText("Last: 8 Jan 2027")).toBeOnTheScreen();
  });

  test("records no date when the share sheet fails", async () => {
    const { files } = await renderSettings();
    jest.spyOn(files, "shareFile").mockRejectedValue(new Error("shareFile failed"));

    await exportBackup();

    expect(screen.getByText("The share sheet did not open. Try again.")).toBeOnTheScreen();
    expect(screen.getByText("Not yet")).toBeOnTheScreen();
  });
});

describe("import", () => {
  test("shows what the file holds", async () => {
    const { files } = await renderSettings();

    await pickBackup(files);

    for (const label of ["Teams, 1", "Players, 12", "Matches, 1", "Open polls, 1", "Venues, 1"]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test("changes nothing when the coach cancels", async () => {
    const { files, storage } = await renderSettings();
    await pickBackup(files);

    await pressButton("Cancel");

    expect(storage.writtenBatches).toEqual([]);
  });

  test("replaces the stored data after the confirmation", async () => {
    const { files, storage } = await renderSettings();
    await pickBackup(files);

    await pressButton("Replace my data");

    expect(await screen.findByText("Backup imported")).toBeOnTheScreen();
    expect(await readTeamIds(storage)).toEqual(["team-1"]);
  });

  test("reschedules the reminders", async () => {
    const { files, notifications } = await renderSettings();
    notifications.permission = "granted";
    await pickBackup(files);

    await pressButton("Replace my data");

    expect(notifications.reminders).toMatchObject([
      { matchId: "match-1", firesAt: "2027-01-15T09:30:00.000Z" },
    ]);
  });

  test("on a new phone carries on an open poll", async () => {
    const oldPhone = await renderSettings(SEASON);
    const { server } = oldPhone;
    await exportBackup();
    screen.unmount();
    server.voteAsFamily(buildPoll().id, "#2 Player 2", "available");

    const newPhone = await renderApp({ url: "/teams", server });
    newPhone.files.setPickedFile("backup.json", oldPhone.files.sharedFiles[0].text);
    await pressButton("Restore a backup");
    await pressButton("Import");
    await act(async () => router.navigate("/matches/match-1"));
    await act(async () => server.voteAsFamily(buildPoll().id, "#3 Player 3", "available"));

    expect(await screen.findByLabelText("Available 3")).toBeOnTheScreen();
  });

  test.each([
    ["a truncated", "This backup is incomplete", BACKUP_TEXT.slice(0, 300)],
    ["a foreign", "This is not a Squadsheet backup", '{"name":"another-app"}'],
    ["a newer-version", "This backup is from a newer version", editBackup({ formatVersion: 999 })],
    ["an invalid", "This backup is damaged", editBackup({ teams: [{}] })],
    ["an inconsistent", "This backup has parts missing", editBackup({ teams: [] })],
  ])("refuses %s file and changes nothing", async (_, expectedTitle, content) => {
    const { files, storage } = await renderSettings();

    await pickBackup(files, content);

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    expect(storage.writtenBatches).toEqual([]);
  });

  test("refuses a file over 50 MB without reading it", async () => {
    const { files } = await renderSettings();
    files.pickedFile = { name: "video.mp4", byteCount: 50 * 1024 ** 2 + 1, readBytes: jest.fn() };

    await pressButton("Import backup");

    expect(await screen.findByText(/A backup is at most 50 MB/)).toBeOnTheScreen();
    expect(files.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  test("reports a file that cannot be read", async () => {
    const { files } = await renderSettings();
    jest.spyOn(files, "pickFile").mockRejectedValue(new Error("pickFile failed"));

    await pressButton("Import backup");

    expect(await screen.findByText("The file could not be opened")).toBeOnTheScreen();
  });

  test("reports a failed write and keeps the stored data", async () => {
    const { files, storage } = await renderSettings();
    await pickBackup(files);
    storage.isWriteFailing = true;

    await pressButton("Replace my data");

    expect(await screen.findByText("The backup could not be saved")).toBeOnTheScreen();
    expect(await readTeamIds(storage)).toEqual(["team-2"]);
  });

  test("retries a failed write without picking the file again", async () => {
    const { files, storage } = await renderSettings();
    await pickBackup(files);
    storage.isWriteFailing = true;
    await pressButton("Replace my data");
    await screen.findByText("The backup could not be saved");
    storage.isWriteFailing = false;

    await pressButton("Replace my data");

    expect(await readTeamIds(storage)).toEqual(["team-1"]);
  });
});
