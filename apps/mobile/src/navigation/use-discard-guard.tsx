import { ConfirmationSheet } from "@squadsheet/ui";
import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import PencilOff from "lucide-react-native/icons/pencil-off";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

interface DiscardGuard {
  /** The screen must render this. */
  discardSheet: ReactNode;
  /** Lets the screen close without asking. Call it after a save or delete, before navigating. */
  disableGuard: () => void;
}

/** Asks before a back button or gesture closes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardInput(action: NavigationAction): void {
    // The screen stays when a form below it blocks the same action.
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return {
    disableGuard() {
      isDisabled.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmationSheet
        icon={PencilOff}
        tone="danger"
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.confirm")}
        cancelLabel={t("discard.cancel")}
        onConfirm={() => discardInput(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
