import { ListRow, useShowToast } from "@squadsheet/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getDeviceLanguage } from "../../../i18n/languages";
import { useAppActions } from "../../../store";
import { ReplacementSheet } from "./replacement-sheet";

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { deleteAllData } = useAppActions();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteAllData();
    // The language override is deleted too.
    showToast({ message: t("deleteAll.deleted", { lng: getDeviceLanguage() }) });
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t("deleteAll.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReplacementSheet
          icon={Trash}
          title={t("deleteAll.title")}
          message={t("deleteAll.message")}
          confirmLabel={t("deleteAll.confirm")}
          failureTitle={t("deleteAll.failed")}
          isDestructive
          onConfirm={confirmDeletion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
