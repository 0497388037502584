import { YStack } from "@tamagui/stacks";
import { createContext, type ReactElement, type ReactNode, type Ref, use, useState } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "../theme/sizes";

/** Leaves room below the caret for the field's border and its error. */
const CARET_MARGIN = 56;

const FooterHeightContext = createContext(0);

interface ScreenFrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Pins `footer` above the safe area and the keyboard. */
export function ScreenFrame({ footer, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <YStack flex={1} backgroundColor="$background">
      <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
        >
          <YStack
            gap={10}
            paddingHorizontal={SCREEN_MARGIN}
            paddingTop={12}
            paddingBottom={12 + insets.bottom}
            borderTopWidth={1}
            borderColor="$border"
            backgroundColor="$surface"
          >
            {footer}
          </YStack>
        </KeyboardStickyView>
      ) : null}
    </YStack>
  );
}

/** Returns the space below a screen's scrolling content. A footer clears the safe area itself. */
export function useBottomPadding(footer: ReactNode): number {
  const insets = useSafeAreaInsets();
  return SCREEN_MARGIN + (footer ? 0 : insets.bottom);
}

/** Keeps the focused field above the keyboard and the footer of the enclosing `ScreenFrame`. */
export function ScreenScrollView(
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
): ReactElement {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
