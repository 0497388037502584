import { ConfirmationSheet, SwitchRow } from "@squadsheet/ui";
import { useQuery } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useAdapters } from "../../adapters/context";
import { useAppActions, useAppStore } from "../../store";

/** The reminder switch. It explains the reminder before the system asks for permission. */
export function ReminderRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { notifications } = useAdapters();
  const { updateSettings } = useAppActions();
  const isEnabled = useAppStore((state) => state.settings.isReminderEnabled);
  const [openSheet, setOpenSheet] = useState<"explanation" | "denied" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  // A query, so that a return from the system settings reads the permission again.
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => notifications.getPermission(),
    networkMode: "always",
    gcTime: Infinity,
  });

  function toggleReminders(isOn: boolean): void {
    if (!isOn || permission === "granted") updateSettings({ isReminderEnabled: isOn });
    else setOpenSheet(permission === "denied" ? "denied" : "explanation");
  }

  async function requestPermission(): Promise<void> {
    closeSheet();
    const isGranted = (await notifications.requestPermission()) === "granted";
    updateSettings({ isReminderEnabled: isGranted });
    await refetchPermission();
  }

  function openSystemSettings(): void {
    closeSheet();
    updateSettings({ isReminderEnabled: true });
    void Linking.openSettings();
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t("reminder.title")}
        value={isEnabled && permission === "granted"}
        onChange={toggleReminders}
      />
      {openSheet && (
        <ConfirmationSheet
          icon={openSheet === "denied" ? BellOff : Bell}
          tone={openSheet === "denied" ? "warning" : "primary"}
          title={t(`reminder.${openSheet}.title`)}
          message={t(`reminder.${openSheet}.message`)}
          confirmLabel={t(`reminder.${openSheet}.confirm`)}
          cancelLabel={t("reminder.notNow")}
          onConfirm={openSheet === "denied" ? openSystemSettings : requestPermission}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
