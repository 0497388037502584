import { XStack } from "@tamagui/stacks";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { SCREEN_MARGIN } from "../theme/sizes";
import type { Action } from "./text-button";

export function FloatingButton({ label, onPress }: Action): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={{ position: "absolute", right: SCREEN_MARGIN, bottom: SCREEN_MARGIN }}
    >
      <XStack
        alignItems="center"
        gap={8}
        minHeight={56}
        paddingLeft={18}
        paddingRight={22}
        borderRadius="$pill"
        backgroundColor="$primary"
        boxShadow="0 6px 16px rgba(15, 102, 208, 0.3)"
      >
        <Icon icon={Plus} color="onPrimary" />
        <Text variant="button" color="$onPrimary" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
