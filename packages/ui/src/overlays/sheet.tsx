import { Portal } from "@tamagui/portal";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut, SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../feedback/use-announcement";
import { Text } from "../primitives/text";
import { MIN_TOUCH_SIZE } from "../theme/sizes";
import { useThemeColors } from "../theme/use-theme-colors";
import { useSheetHost } from "./sheet-host";
import { SheetPanel } from "./sheet-panel";

interface SheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/**
 * A bottom sheet that is open while mounted. It is not a native modal, because iOS cannot present
 * the share sheet while one is closing. Its children see only the contexts above `UiProvider`,
 * and update one render late, so a text input's state belongs in a child.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { closeLabel } = useSheetHost();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(150)}
        exiting={FadeOut.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, pointerEvents: "auto" }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <Pressable
            role="button"
            aria-label={closeLabel}
            onPress={() => onClose()}
            style={{ flexGrow: 1, minHeight: insets.top + MIN_TOUCH_SIZE }}
          />
          <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
            <SheetPanel onClose={onClose}>
              {title !== undefined && (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
              {children}
            </SheetPanel>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}
