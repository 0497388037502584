import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import type { Action } from "../buttons/text-button";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { useThemeColors } from "../theme/use-theme-colors";
import { ListRow, type ListRowProps } from "./list-row";

interface SwipeableRowProps extends ListRowProps {
  swipeAction: Action & { icon: LucideIcon };
}

/** A row that reveals `swipeAction` on a left swipe, and offers it to screen readers as an action. */
export function SwipeableRow({ swipeAction, ...rowProps }: SwipeableRowProps): ReactElement {
  const colors = useThemeColors();
  const { label, icon, onPress } = swipeAction;
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Touchable aria-hidden onPress={() => onPress()}>
          <XStack
            flex={1}
            alignItems="center"
            gap={6}
            paddingHorizontal={16}
            backgroundColor="$warningContainer"
          >
            <Icon icon={icon} color="warningText" size={18} />
            <Text variant="label" color="$warningText">
              {label}
            </Text>
          </XStack>
        </Touchable>
      )}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={[{ name: "swipe", label }]}
        onAccessibilityAction={() => onPress()}
      />
    </ReanimatedSwipeable>
  );
}
