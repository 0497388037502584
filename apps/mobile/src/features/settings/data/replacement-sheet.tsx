import { Banner, Button, MessageSheet } from "@squadsheet/ui";
import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import SaveOff from "lucide-react-native/icons/save-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface ReplacementSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  failureTitle: string;
  isDestructive: boolean;
  /** Replaces the stored data. On rejection the sheet stays open for a retry. */
  onConfirm: () => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms an atomic replacement of all stored data, and reports a failed write. */
export function ReplacementSheet({
  confirmLabel,
  failureTitle,
  isDestructive,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: ReplacementSheetProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: onConfirm,
    onSuccess: onClose,
    networkMode: "always",
  });

  function cancelReplacement(): void {
    // A write cannot be cancelled, and its failure must not go unseen.
    if (!isPending) onClose();
  }

  return (
    <MessageSheet
      {...sheetProps}
      tone={isDestructive ? "danger" : "primary"}
      onClose={cancelReplacement}
    >
      {isError ? (
        <Banner tone="danger" icon={SaveOff} title={failureTitle} message={t("writeFailedHint")} />
      ) : (
        children
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "primary"}
        isLoading={isPending}
        onPress={mutate}
      />
      <Button
        label={t("common:actions.cancel")}
        variant="outlined"
        isDisabled={isPending}
        onPress={cancelReplacement}
      />
    </MessageSheet>
  );
}
