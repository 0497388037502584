import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import Check from "lucide-react-native/icons/check";
import { Fragment, type ReactElement } from "react";
import { View as NativeView } from "react-native";

import { useIsNarrowLayout } from "../layout/use-is-narrow-layout";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";

interface StepMarkerProps {
  index: number;
  currentIndex: number;
}

function StepMarker({ index, currentIndex }: StepMarkerProps): ReactElement {
  const isComplete = index < currentIndex;
  const isCurrent = index === currentIndex;
  const pendingColor = isCurrent ? "$primary" : "$surfaceMuted";
  return (
    <View
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={isComplete ? "$successContainer" : pendingColor}
    >
      {isComplete ? (
        <Icon icon={Check} color="successText" size={14} />
      ) : (
        <Text
          variant="badge"
          color={isCurrent ? "$onPrimary" : "$textMuted"}
          maxFontSizeMultiplier={1.2}
        >
          {index + 1}
        </Text>
      )}
    </View>
  );
}

interface StepperProps {
  steps: readonly string[];
  currentIndex: number;
  accessibleName: string;
}

export function Stepper({ steps, currentIndex, accessibleName }: StepperProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <NativeView accessible aria-label={accessibleName}>
      <XStack alignItems="center" gap={7} paddingHorizontal={4}>
        {steps.map((step, index) => (
          <Fragment key={step}>
            {index > 0 && <View flex={1} height={2} backgroundColor="$border" />}
            <StepMarker index={index} currentIndex={currentIndex} />
            {(!isNarrow || index === currentIndex) && (
              <Text variant="label" color={index === currentIndex ? "$text" : "$textMuted"}>
                {step}
              </Text>
            )}
          </Fragment>
        ))}
      </XStack>
    </NativeView>
  );
}
