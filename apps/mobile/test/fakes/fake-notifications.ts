import type { NotificationsAdapter, PermissionStatus, Reminder } from "../../src/adapters/types";

export class FakeNotifications implements NotificationsAdapter {
  permission: PermissionStatus = "undetermined";
  /** The coach's answer to the system prompt. */
  promptResult: PermissionStatus = "granted";
  permissionRequestCount = 0;
  reminders: Reminder[] = [];
  private readonly pressListeners = new Set<(matchId: string) => void>();
  private launchMatchId: string | undefined;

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
    if (this.launchMatchId) listener(this.launchMatchId);
    this.launchMatchId = undefined;
    return () => {
      this.pressListeners.delete(listener);
    };
  };

  /** A press before any subscription launches the app, and reaches the first subscriber at once. */
  pressReminder(matchId: string) {
    if (this.pressListeners.size === 0) this.launchMatchId = matchId;
    for (const listener of this.pressListeners) listener(matchId);
  }
}
