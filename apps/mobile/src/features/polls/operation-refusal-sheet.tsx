import { Button, MessageSheet } from "@squadsheet/ui";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../store";
import { useOperationRefusal } from "../../sync";

/** Tells the coach that the server refused a pending operation, which is not retried. */
export function OperationRefusalSheet(): ReactElement | null {
  const { t } = useTranslation("polls");
  const { refusal, dismissRefusal } = useOperationRefusal();
  const opponent = useAppStore(
    (state) => refusal?.matchId && state.matches[refusal.matchId]?.opponent,
  );
  if (!refusal) return null;
  return (
    <MessageSheet
      icon={CloudAlert}
      tone="warning"
      title={opponent ? t("refusal.matchTitle", { opponent }) : t("refusal.title")}
      message={t(`refusal.${refusal.kind}`)}
      onClose={dismissRefusal}
    >
      <Button label={t("refusal.dismiss")} onPress={dismissRefusal} />
    </MessageSheet>
  );
}
