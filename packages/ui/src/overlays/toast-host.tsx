import { XStack } from "@tamagui/stacks";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Action, TextButton } from "../buttons/text-button";
import { useAnnouncement } from "../feedback/use-announcement";
import { Text } from "../primitives/text";
import { SCREEN_MARGIN } from "../theme/sizes";

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;

/** Clears a screen's footer, and the tab bar with a floating button above it. */
const BOTTOM_OFFSET = 140;

interface Toast {
  message: string;
  action?: Action;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

function ToastView({
  message,
  action,
  onDismiss,
}: Toast & { onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: "absolute",
        // Above the portal of an open sheet.
        zIndex: 2,
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: insets.bottom + BOTTOM_OFFSET,
        pointerEvents: action ? "auto" : "none",
      }}
    >
      <Animated.View entering={FadeInDown.duration(180)} exiting={FadeOut.duration(150)}>
        <XStack
          alignItems="center"
          gap={16}
          paddingHorizontal={16}
          borderRadius="$input"
          backgroundColor="$text"
          boxShadow="0 4px 14px rgba(0, 0, 0, 0.25)"
        >
          <Text flex={1} paddingVertical={14} color="$background">
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              color="primaryInverse"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </XStack>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("useShowToast requires a ToastHost ancestor");
  return showToast;
}
