import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";

import { useIsNarrowLayout } from "../layout/use-is-narrow-layout";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable, type TouchableProps } from "../primitives/touchable";
import { type Tone, TONES } from "../theme/tones";

type AccessibilityProps = Pick<
  TouchableProps,
  "role" | "aria-label" | "aria-checked" | "accessibilityActions" | "onAccessibilityAction"
>;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** A string is shown as a caption. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A badge or value. A string is shown as a caption. It moves below the title in a narrow layout. */
  detail?: ReactNode;
  /** A control that stays at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Colours the title and icon. */
  tone?: Tone;
  /** Fills the row with the container colour of `tone`. */
  isHighlighted?: boolean;
  onPress?: () => void;
}

function renderCaption(content: ReactNode): ReactNode {
  if (!content) return null;
  return typeof content === "string" ? <Text variant="caption">{content}</Text> : content;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  detail,
  trailing,
  hasChevron,
  tone,
  isHighlighted,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const { container, content } = TONES[tone ?? "neutral"];
  const row = (
    <XStack
      alignItems="center"
      gap={12}
      minHeight={56}
      paddingHorizontal={14}
      paddingVertical={8}
      backgroundColor={isHighlighted ? `$${container}` : "$surface"}
    >
      {icon ? <Icon icon={icon} color={content} /> : leading}
      <YStack flex={1} alignItems="flex-start" gap={isNarrow ? 2 : 0}>
        <Text variant="strong" color={tone ? `$${content}` : "$text"} maxWidth="100%">
          {title}
        </Text>
        {renderCaption(subtitle)}
        {isNarrow && renderCaption(detail)}
      </YStack>
      {!isNarrow && renderCaption(detail)}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </XStack>
  );
  if (!onPress) return row;
  return (
    <Touchable onPress={() => onPress()} {...accessibilityProps}>
      {row}
    </Touchable>
  );
}
