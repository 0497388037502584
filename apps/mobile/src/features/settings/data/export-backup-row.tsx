import { serializeBackup, toDeviceDate } from "@squadsheet/domain";
import { ConfirmationSheet, ListRow } from "@squadsheet/ui";
import Upload from "lucide-react-native/icons/upload";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../../i18n/use-format-date";
import { useAppActions, useAppStore, useAppStoreApi } from "../../../store";
import { useShare } from "../../sharing/use-share";

export function ExportBackupRow(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const store = useAppStoreApi();
  const { updateSettings } = useAppActions();
  const { shareFile } = useShare();
  const formatDate = useFormatDate();
  const lastExportedAt = useAppStore((state) => state.settings.lastExportedAt);
  const lastExportDate = lastExportedAt && toDeviceDate(new Date(lastExportedAt));
  const [isOpen, setIsOpen] = useState(false);

  async function exportBackup(): Promise<void> {
    setIsOpen(false);
    const now = new Date();
    const state = store.getState();
    // The file holds its own export time, which the import shows.
    const settingsChange = { lastExportedAt: now.toISOString() };
    const isShared = await shareFile({
      name: `squadsheet-backup-${toDeviceDate(now)}.json`,
      mimeType: "application/json",
      text: serializeBackup({ ...state, settings: { ...state.settings, ...settingsChange } }),
    });
    if (isShared) updateSettings(settingsChange);
  }

  return (
    <>
      <ListRow
        icon={Upload}
        title={t("export.action")}
        detail={
          lastExportDate
            ? t("export.lastExport", { date: formatDate(lastExportDate, "dayMonthYear") })
            : t("export.neverExported")
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmationSheet
          icon={Upload}
          tone="primary"
          title={t("export.title")}
          message={t("export.message")}
          confirmLabel={t("export.confirm")}
          cancelLabel={t("common:actions.cancel")}
          onConfirm={exportBackup}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
