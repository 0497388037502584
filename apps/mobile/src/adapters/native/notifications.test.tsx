import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { nativeNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const REMINDER = {
  matchId: "match-1",
  title: "Match tomorrow",
  body: "The poll is still open.",
  firesAt: "2027-01-15T09:00:00.000Z",
};

const EXPECTED_CHANNEL_CALLS = Platform.select({
  ios: [],
  android: [["reminders", { name: "Match reminders", importance: 5 }]],
});

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

let mockLastResponse = null;

function buildResponse(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  mockLastResponse = response;
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

/** Returns the array that receives the match id of each reported press. */
function collectPresses() {
  const matchIds = [];
  nativeNotifications.subscribeToReminderPress((matchId) => matchIds.push(matchId));
  return matchIds;
}

beforeEach(() => jest.clearAllMocks());

describe("permission", () => {
  test.each([
    ["a grant", "granted", { status: "granted", granted: true, canAskAgain: true }],
    ["iOS before the prompt", "undetermined", { status: "undetermined", canAskAgain: true }],
    ["Android 13 before the prompt", "undetermined", { status: "denied", canAskAgain: true }],
    ["a final refusal", "denied", { status: "denied", canAskAgain: false }],
    [
      "a system switch that is off",
      "denied",
      { status: "denied", granted: true, canAskAgain: true },
    ],
  ])("reads %s as %s", async (_description, expectedStatus, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, ...permission });

    expect(await nativeNotifications.getPermission()).toBe(expectedStatus);
  });

  test("returns the answer to the prompt", async () => {
    expect(await nativeNotifications.requestPermission()).toBe("granted");
  });

  test("creates the channel for the prompt on Android only", async () => {
    await nativeNotifications.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  });
});

describe("reminders", () => {
  test("schedules a reminder at its instant, with the match id", async () => {
    await nativeNotifications.replaceReminders([REMINDER]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: "Match tomorrow",
        body: "The poll is still open.",
        sound: true,
        data: { matchId: "match-1" },
      },
      trigger: { type: "date", date: new Date("2027-01-15T09:00:00Z"), channelId: "reminders" },
    });
  });

  test("creates the channel for a reminder on Android only", async () => {
    await nativeNotifications.replaceReminders([REMINDER]);

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(EXPECTED_CHANNEL_CALLS);
  });

  test("cancels the scheduled reminders when given none", async () => {
    await nativeNotifications.replaceReminders([]);

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test("shows a reminder that fires in the foreground", async () => {
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe("subscribeToReminderPress", () => {
  test("reports each press while the app runs", () => {
    const matchIds = collectPresses();

    emitResponse(buildResponse("first", { matchId: "match-1" }));
    emitResponse(buildResponse("second", { matchId: "match-2" }));

    expect(matchIds).toEqual(["match-1", "match-2"]);
  });

  test("reports the press that launched the app", () => {
    mockLastResponse = buildResponse("first", { matchId: "match-1" });

    expect(collectPresses()).toEqual(["match-1"]);
  });

  test("reports the launch press once when it also arrives as an event", () => {
    mockLastResponse = buildResponse("first", { matchId: "match-1" });
    const matchIds = collectPresses();

    emitResponse(buildResponse("first", { matchId: "match-1" }));

    expect(matchIds).toEqual(["match-1"]);
  });

  test("does not repeat a press to a later subscriber", () => {
    collectPresses();
    emitResponse(buildResponse("first", { matchId: "match-1" }));

    expect(collectPresses()).toEqual([]);
  });

  test("ignores a notification without a match id", () => {
    mockLastResponse = buildResponse("first", undefined);

    expect(collectPresses()).toEqual([]);
  });

  test("removes the native listener on unsubscribe", () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = nativeNotifications.subscribeToReminderPress(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
