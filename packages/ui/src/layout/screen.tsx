import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { SCREEN_MARGIN } from "../theme/sizes";
import { ScreenFrame, ScreenScrollView, useBottomPadding } from "./screen-frame";

interface ScreenProps {
  /** The primary action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen. Use `ListScreen` for content that grows with the coach's data. */
export function Screen({ footer, children }: ScreenProps): ReactElement {
  const bottomPadding = useBottomPadding(footer);
  return (
    <ScreenFrame footer={footer}>
      <ScreenScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <YStack
          flexGrow={1}
          gap={12}
          padding={SCREEN_MARGIN}
          paddingTop={4}
          paddingBottom={bottomPadding}
        >
          {children}
        </YStack>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
