import { View } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";

import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <XStack role="radiogroup" borderRadius="$input" backgroundColor="$surfaceMuted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1, padding: 3 }}
          >
            <View
              flexGrow={1}
              justifyContent="center"
              padding={6}
              borderRadius={10}
              backgroundColor={isSelected ? "$surfaceRaised" : "$surfaceMuted"}
              boxShadow={isSelected ? "0 1px 3px rgba(0, 0, 0, 0.14)" : undefined}
            >
              <Text
                variant="strong"
                fontSize={14}
                color={isSelected ? "$text" : "$textMuted"}
                textAlign="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </XStack>
  );
}
