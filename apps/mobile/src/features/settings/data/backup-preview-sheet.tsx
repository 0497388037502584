import type { AppData } from "@squadsheet/domain";
import { Banner, useShowToast } from "@squadsheet/ui";
import Download from "lucide-react-native/icons/download";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getInterfaceLanguage } from "../../../i18n/languages";
import { useAppActions, useAppStore } from "../../../store";
import { BackupContents } from "./backup-contents";
import { ReplacementSheet } from "./replacement-sheet";

export interface PickedBackup {
  fileName: string;
  data: AppData;
}

export function BackupPreviewSheet({
  fileName,
  data,
  onClose,
}: PickedBackup & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("settings");
  const { replaceData } = useAppActions();
  const showToast = useShowToast();
  const hasStoredRecords = useAppStore(
    ({ teams, venues, unreadableRecordCount }) =>
      Object.keys(teams).length + Object.keys(venues).length + unreadableRecordCount > 0,
  );

  async function importBackup(): Promise<void> {
    await replaceData(data);
    showToast({ message: t("import.imported", { lng: getInterfaceLanguage(data.settings) }) });
  }

  return (
    <ReplacementSheet
      icon={Download}
      title={t("import.title")}
      message={fileName}
      confirmLabel={hasStoredRecords ? t("import.confirmReplace") : t("import.confirm")}
      failureTitle={t("import.writeFailed")}
      isDestructive={hasStoredRecords}
      onConfirm={importBackup}
      onClose={onClose}
    >
      <BackupContents data={data} />
      {hasStoredRecords && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t("import.replaceTitle")}
          message={t("import.replaceMessage")}
        />
      )}
    </ReplacementSheet>
  );
}
