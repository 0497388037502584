import type { AppData } from "@squadsheet/domain";
import { useShowToast } from "@squadsheet/ui";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getInterfaceLanguage } from "../../../i18n/languages";
import { useAppActions, useStoreSnapshot } from "../../../store";
import { BackupContents } from "./backup-contents";
import { ReplacementSheet } from "./replacement-sheet";

interface BackupPreviewSheetProps {
  data: AppData;
  onClose: () => void;
}

export function BackupPreviewSheet({ data, onClose }: BackupPreviewSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const { replaceData } = useAppActions();
  const showToast = useShowToast();
  const { teams, venues, unreadableRecordCount } = useStoreSnapshot();
  const hasStoredRecords =
    Object.keys(teams).length + Object.keys(venues).length + unreadableRecordCount > 0;

  async function importBackup(): Promise<void> {
    await replaceData(data);
    showToast({ message: t("import.imported", { lng: getInterfaceLanguage(data.settings) }) });
  }

  return (
    <ReplacementSheet
      icon={Download}
      title={t("import.title")}
      message={hasStoredRecords ? t("import.replaceMessage") : t("import.message")}
      confirmLabel={hasStoredRecords ? t("import.confirmReplace") : t("import.confirm")}
      failureTitle={t("import.writeFailed")}
      isDestructive={hasStoredRecords}
      onConfirm={importBackup}
      onClose={onClose}
    >
      <BackupContents data={data} />
    </ReplacementSheet>
  );
}
