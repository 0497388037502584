import type { AppData } from "@squadsheet/domain";
import { focusManager } from "@tanstack/react-query";

import type { Reminder } from "../adapters/types";
import { getInterfaceLanguage } from "../i18n/languages";
import { buildReminder } from "../messages/reminder";
import { getMatchTeam } from "../store/selectors";
import type { SyncDependencies } from "./sync-dependencies";

function listReminders(data: AppData): Reminder[] {
  if (!data.settings.isReminderEnabled) return [];
  const language = getInterfaceLanguage(data.settings);
  return Object.values(data.matches)
    .filter((match) => match.status === "polling")
    .map((match) => buildReminder(match, getMatchTeam(data, match), language))
    .filter((reminder) => Date.parse(reminder.firesAt) > Date.now());
}

/** Keeps the scheduled reminders equal to those that the state implies, until it is stopped. */
export function startReminders({ store, notifications }: SyncDependencies): () => void {
  let scheduledJson: string | undefined;
  let lastTask = Promise.resolve();

  async function scheduleReminders(reminders: Reminder[]): Promise<void> {
    try {
      const isPermitted = (await notifications.getPermission()) === "granted";
      await notifications.replaceReminders(isPermitted ? reminders : []);
    } catch {
      // The next state change or return to the foreground tries again.
      scheduledJson = undefined;
    }
  }

  function reconcileReminders({ isPermissionStale }: { isPermissionStale: boolean }): void {
    const state = store.getState();
    if (state.hydration !== "ready") return;
    const reminders = listReminders(state);
    const json = JSON.stringify(reminders);
    if (json === scheduledJson && !isPermissionStale) return;
    scheduledJson = json;
    // Overlapping replacements could schedule a reminder twice.
    lastTask = lastTask.then(() => scheduleReminders(reminders));
  }

  // The permission changes with the reminder switch, or in the system settings.
  const unsubscribeFromStore = store.subscribe((state, previous) =>
    reconcileReminders({ isPermissionStale: state.settings !== previous.settings }),
  );
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) =>
    reconcileReminders({ isPermissionStale: isFocused }),
  );
  reconcileReminders({ isPermissionStale: true });

  return () => {
    unsubscribeFromStore();
    unsubscribeFromFocus();
  };
}
