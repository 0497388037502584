import { buildPollingMatch, buildTeam } from "@squadsheet/domain/factories";

import { pickDateTime, pressButton, pressControl, renderApp, screen } from "../../../test/harness";
import { i18n } from "../../i18n/i18n";

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "squadsheet", version: "1.2.3" };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

function renderSettings(options = {}) {
  return renderApp({ url: "/settings", ...options });
}

describe("the app language", () => {
  test("offers the device's language and each language in its own name", async () => {
    await renderSettings();

    await pressButton(/App language/);

    expect(screen.getByRole("radio", { name: /Same as phone/ })).toBeChecked();
    expect(screen.getAllByRole("radio", { checked: false })).toHaveLength(6);
    for (const name of ["Español", "Italiano", "Français", "Deutsch", "Português"]) {
      expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
    }
  });

  test("overrides the device's language", async () => {
    const { storage } = await renderSettings();

    await pressButton(/App language/);
    await pressControl("radio", "Deutsch");

    expect(i18n.language).toBe("de");
    expect((await storage.readData()).settings.interfaceLanguage).toBe("de");
  });

  test("follows the device again once the override is cleared", async () => {
    await renderSettings({ settings: { interfaceLanguage: "de" } });

    await pressButton(/Deutsch/);
    await pressControl("radio", new RegExp(i18n.t("settings:language.device")));

    expect(i18n.language).toBe("en");
  });
});

describe("the message sample", () => {
  test("follows the message language, while the interface keeps its own", async () => {
    await renderSettings();
    await pressButton(/Message language/);
    await pressControl("radio", "Español");

    await pressButton(/Message format/);

    expect(screen.getByText("📅 Sábado, 9 de enero")).toBeOnTheScreen();
  });

  test("loses its emoji in the plain format", async () => {
    const { storage } = await renderSettings();
    await pressButton(/Message format/);

    await pressControl("radio", "Plain");

    expect(screen.getByText("Saturday 9 January")).toBeOnTheScreen();
    expect((await storage.readData()).settings.messageFormat).toBe("plain");
  });
});

test("stores the day and month of the picked season start", async () => {
  const { storage } = await renderSettings();

  await pickDateTime(/Season starts/, "2026-09-15");

  expect(screen.getByText("15 September")).toBeOnTheScreen();
  expect((await storage.readData()).settings.seasonStart).toEqual({ month: 9, day: 15 });
});

describe("the reminder switch", () => {
  async function enableReminders() {
    const app = await renderSettings({ teams: [buildTeam()], matches: [buildPollingMatch()] });
    await pressControl("switch", "Remind me 24 h before");
    await pressButton("Allow reminders");
    await screen.findByRole("switch", { checked: true });
    return app;
  }

  test("explains the reminder before it requests permission", async () => {
    const { notifications } = await renderSettings();

    await pressControl("switch", "Remind me 24 h before");

    expect(screen.getByText("Never miss a call-up")).toBeOnTheScreen();
    expect(notifications.permissionRequestCount).toBe(0);
  });

  test("schedules a reminder 24 h before a polling match", async () => {
    const { notifications } = await enableReminders();

    expect(notifications.reminders).toMatchObject([{ firesAt: "2027-01-15T09:30:00.000Z" }]);
  });

  test("cancels the reminders when it is turned off", async () => {
    const { notifications } = await enableReminders();

    await pressControl("switch", "Remind me 24 h before");

    expect(notifications.reminders).toEqual([]);
  });
});

test("opens the list of what a poll uploads, with the data credits", async () => {
  await renderSettings();

  await pressButton("Privacy and credits");

  expect(
    screen.getByRole("heading", { name: "What a poll sends to the server" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /Natural Earth/ })).toBeOnTheScreen();
});

test("shows the app's version", async () => {
  await renderSettings();

  expect(await screen.findByText("Squadsheet 1.2.3")).toBeOnTheScreen();
});
