import { ConfirmationSheet } from "@squadsheet/ui";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface UnavailablePlayerSheetProps {
  playerName: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function UnavailablePlayerSheet({
  playerName,
  ...handlers
}: UnavailablePlayerSheetProps): ReactElement {
  const { t } = useTranslation(["callUps", "common"]);
  return (
    <ConfirmationSheet
      {...handlers}
      icon={UserX}
      tone="warning"
      title={t("unavailable.title", { playerName })}
      message={t("unavailable.message", { playerName })}
      confirmLabel={t("unavailable.confirm")}
      cancelLabel={t("common:actions.cancel")}
    />
  );
}
