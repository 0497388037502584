import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { type Tone, TONES } from "../theme/tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { container, content } = TONES[tone];
  return (
    <XStack
      alignItems="center"
      gap={4}
      maxWidth="100%"
      paddingHorizontal={8}
      paddingVertical={icon ? 5 : 2}
      borderRadius="$badge"
      backgroundColor={`$${container}`}
    >
      {icon && <Icon icon={icon} color={content} size={14} />}
      <Text variant="badge" color={`$${content}`} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}
