import type { NotificationsAdapter, PermissionStatus, Reminder } from "../../src/adapters/types";

export class FakeNotifications implements NotificationsAdapter {
  permission: PermissionStatus = "undetermined";
  /** The coach's answer to the system prompt. */
  promptResult: PermissionStatus = "granted";
  permissionRequestCount = 0;
  reminders: Reminder[] = [];
  private readonly pressListeners = new Set<(matchId: string) => void>();

  getPermission = async () => this.permission;

  requestPermission = async () => {
    this.permissionRequestCount += 1;
    if (this.permission === "undetermined") this.permission = this.promptResult;
    return this.permission;
  };

  replaceReminders = async (reminders: Reminder[]) => {
    this.reminders = reminders;
  };

  subscribeToReminderPress = (listener: (matchId: string) => void) => {
    this.pressListeners.add(listener);
    return () => {
      this.pressListeners.delete(listener);
    };
  };

  pressReminder(matchId: string) {
    for (const listener of this.pressListeners) listener(matchId);
  }
}
