import type { ReactElement } from "react";

import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import type { ColorName } from "../theme/themes";

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  color?: ColorName;
  isCompact?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = "primaryText",
  isCompact,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <Text variant={isCompact ? "label" : "strong"} color={`$${color}`} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
