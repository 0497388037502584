import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "../theme/sizes";

const DISMISS_DISTANCE = 80;

interface SheetPanelProps {
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's scrolling surface, with a handle that closes it when dragged down. */
export function SheetPanel({ onClose, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      else dragOffset.set(withTiming(0));
    });
  return (
    <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
      <YStack
        flexShrink={1}
        minHeight={0}
        borderTopLeftRadius="$sheet"
        borderTopRightRadius="$sheet"
        backgroundColor="$surface"
      >
        <GestureDetector gesture={dragGesture}>
          <Animated.View style={{ alignItems: "center", paddingTop: 10, paddingBottom: 16 }}>
            <View width={40} height={5} borderRadius="$pill" backgroundColor="$border" />
          </Animated.View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <YStack
            gap={12}
            paddingHorizontal={SCREEN_MARGIN}
            paddingBottom={SCREEN_MARGIN + insets.bottom}
          >
            {children}
          </YStack>
        </ScrollView>
      </YStack>
    </Animated.View>
  );
}
