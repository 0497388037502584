import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { View } from "react-native";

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
  return (
    <View accessible aria-label={`${label} ${count}`} style={{ flexGrow: 1, minWidth: "31%" }}>
      <Pulse value={count}>
        <YStack
          paddingHorizontal={12}
          paddingVertical={10}
          borderRadius="$button"
          backgroundColor={`$${container}`}
        >
          <Text variant="display" color={`$${content}`}>
            {count}
          </Text>
          <Text variant="label" color={`$${content}`}>
            {label}
          </Text>
        </YStack>
      </Pulse>
    </View>
  );
}
