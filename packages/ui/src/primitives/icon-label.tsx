import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import type { ColorName } from "../theme/themes";
import { Icon } from "./icon";
import { Text } from "./text";

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
}

/** A caption after a small icon. */
export function IconLabel({ icon, label, color = "textMuted" }: IconLabelProps): ReactElement {
  return (
    <XStack alignItems="center" gap={6} maxWidth="100%">
      <Icon icon={icon} color={color} size={15} />
      <Text variant="caption" color={`$${color}`} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}
