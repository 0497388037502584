import { ConfirmationSheet, TextButton } from "@squadsheet/ui";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

export function DeleteVenueButton({
  name,
  onDelete,
}: {
  name: string;
  onDelete: () => void;
}): ReactElement {
  const { t } = useTranslation(["venues", "common"]);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={t("delete.action")}
        color="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={Trash2}
          tone="danger"
          title={t("delete.title", { name })}
          message={t("delete.message")}
          confirmLabel={t("common:actions.delete")}
          cancelLabel={t("common:actions.cancel")}
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
