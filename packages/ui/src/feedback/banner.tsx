import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { type Action, TextButton } from "../buttons/text-button";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { type Tone, TONES } from "../theme/tones";
import { useAnnouncement } from "./use-announcement";

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

/** An inline status. One in the `danger` tone is also spoken by the screen reader. */
export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  const { container, content } = TONES[tone];
  useAnnouncement(tone === "danger" ? title : undefined);
  return (
    <XStack
      alignItems="center"
      gap={12}
      paddingHorizontal={14}
      borderRadius="$input"
      backgroundColor={`$${container}`}
    >
      <Icon icon={icon} color={content} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap={12}>
        <YStack flexGrow={1} flexShrink={1} flexBasis={170} paddingVertical={12}>
          <Text variant="label" color={`$${content}`}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={`$${content}`}>
              {message}
            </Text>
          )}
        </YStack>
        {action && <TextButton {...action} color="text" isCompact />}
      </XStack>
    </XStack>
  );
}
