import type { NotificationsAdapter, PermissionStatus } from "@squadsheet/mobile/src/adapters/types";

import { getPreviewOption } from "../preview-options";

let permission: PermissionStatus =
  getPreviewOption("notifications") === "denied" ? "denied" : "undetermined";

/** Grants permission on request, and logs the reminders that a phone would schedule. */
export const stubNotifications: NotificationsAdapter = {
  getPermission: async () => permission,
  async requestPermission() {
    if (permission === "undetermined") permission = "granted";
    return permission;
  },
  async replaceReminders(reminders) {
    console.info("Scheduled reminders:", reminders);
  },
  subscribeToReminderPress: () => () => undefined,
};
