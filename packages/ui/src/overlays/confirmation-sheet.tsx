import type { ReactElement } from "react";

import { Button } from "../buttons/button";
import { MessageSheet, type MessageSheetProps } from "./message-sheet";

interface ConfirmationSheetProps extends Omit<MessageSheetProps, "children"> {
  confirmLabel: string;
  cancelLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
}

/** The `danger` tone makes the confirmation a destructive button. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <MessageSheet {...sheetProps}>
      <Button
        label={confirmLabel}
        variant={sheetProps.tone === "danger" ? "destructive" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="outlined" onPress={sheetProps.onClose} />
    </MessageSheet>
  );
}
