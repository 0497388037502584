import { ListRow, Spinner } from "@squadsheet/ui";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBackupImport } from "./use-backup-import";

export function ImportBackupRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { startImport, isReadingFile, importSheet } = useBackupImport();
  return (
    <>
      <ListRow
        icon={Download}
        title={t("import.action")}
        trailing={isReadingFile && <Spinner />}
        hasChevron={!isReadingFile}
        onPress={startImport}
      />
      {importSheet}
    </>
  );
}
