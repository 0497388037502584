import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrowLayout } from "../layout/use-is-narrow-layout";
import { Text } from "../primitives/text";
import { type Tone, TONES } from "../theme/tones";
import { Pulse } from "./pulse";

interface CounterTileProps {
  count: number;
  label: string;
  tone: Tone;
}

export function CounterTile({ count, label, tone }: CounterTileProps): ReactElement {
  const { container, content } = TONES[tone];
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible aria-label={`${label} ${count}`}>
      <Pulse value={count}>
        <YStack
          paddingLeft={isNarrow ? 9 : 12}
          paddingRight={4}
          paddingVertical={10}
          borderRadius="$button"
          backgroundColor={`$${container}`}
        >
          <Text variant="display" color={`$${content}`}>
            {count}
          </Text>
          <Text
            variant="label"
            fontSize={isNarrow ? 12 : 13}
            numberOfLines={1}
            adjustsFontSizeToFit
            color={`$${content}`}
          >
            {label}
          </Text>
        </YStack>
      </Pulse>
    </View>
  );
}
