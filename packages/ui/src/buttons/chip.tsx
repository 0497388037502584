import { XStack } from "@tamagui/stacks";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import type { Action } from "./text-button";

interface ChipProps extends Action {
  isSelected?: boolean;
  /** Shows that the chip opens a list of options. */
  hasMenu?: boolean;
  /** Defaults to `label`. */
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  hasMenu,
  accessibleName = label,
}: ChipProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibleName}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={{ maxWidth: 260 }}
    >
      <XStack
        alignItems="center"
        gap={4}
        minHeight={36}
        paddingHorizontal={14}
        borderRadius="$pill"
        borderWidth={1}
        borderColor={isSelected ? "$text" : "$border"}
        backgroundColor={isSelected ? "$text" : "$surface"}
      >
        <Text
          variant="label"
          color={isSelected ? "$background" : "$text"}
          numberOfLines={1}
          flexShrink={1}
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color="text" size={16} />}
      </XStack>
    </Touchable>
  );
}
