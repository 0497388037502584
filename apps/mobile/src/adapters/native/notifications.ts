import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "../../i18n/i18n";
import type { NotificationsAdapter, PermissionStatus, Reminder } from "../types";

const CHANNEL_ID = "reminders";

// Without a handler, a reminder that fires while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Creates the Android channel, or renames it in the current interface language. */
async function upsertChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("native:reminderChannel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports the status "denied" before the first request, so `canAskAgain` decides.
  // `granted` with that status means that notifications are off in the system settings.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function scheduleReminder({ matchId, title, body, firesAt }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { matchId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(firesAt),
      channelId: CHANNEL_ID,
    },
  });
}

export const nativeNotifications: NotificationsAdapter = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await upsertChannel();
    return convertPermission(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },

  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (reminders.length === 0) return;
    // Before Android 13 the permission needs no request, so the channel may not exist yet.
    await upsertChannel();
    await Promise.all(reminders.map(scheduleReminder));
  },

  subscribeToReminderPress(listener) {
    let handledIdentifier: string | undefined;

    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      const { identifier, content } = notification.request;
      // A later subscriber would otherwise receive this press as the one that launched the app.
      Notifications.clearLastNotificationResponse();
      // The press that launched the app can arrive as both the last response and an event.
      if (identifier === handledIdentifier) return;
      handledIdentifier = identifier;
      const matchId = content.data?.matchId;
      if (typeof matchId === "string") listener(matchId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
