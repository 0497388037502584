import { type BackupErrorCode, MAX_BACKUP_BYTE_COUNT } from "@squadsheet/domain";
import { ConfirmationSheet } from "@squadsheet/ui";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const MAX_MEGABYTES = MAX_BACKUP_BYTE_COUNT / 1024 ** 2;

interface BackupFailureSheetProps {
  cause: BackupErrorCode | "unreadable";
  onRetry: () => void;
  onClose: () => void;
}

export function BackupFailureSheet({
  cause,
  onRetry,
  onClose,
}: BackupFailureSheetProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <ConfirmationSheet
      icon={FileX}
      tone="warning"
      title={t(`import.failures.${cause}.title`)}
      message={t(`import.failures.${cause}.message`, { maxMegabytes: MAX_MEGABYTES })}
      confirmLabel={t("import.chooseAnother")}
      cancelLabel={t("common:actions.cancel")}
      onConfirm={onRetry}
      onClose={onClose}
    />
  );
}
