import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Spinner } from "../feedback/spinner";
import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";

const COLORS = {
  primary: { container: "primary", border: "primary", content: "onPrimary" },
  tonal: { container: "primaryContainer", border: "primaryContainer", content: "primaryText" },
  outlined: { container: "surface", border: "border", content: "text" },
  destructive: { container: "dangerText", border: "dangerText", content: "surface" },
  disabled: { container: "surfaceMuted", border: "surfaceMuted", content: "textMuted" },
} as const;

const ButtonFrame = styled(XStack, {
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  gap: 8,
  paddingVertical: 8,
  borderWidth: 1,
  variants: {
    isCompact: {
      true: { minHeight: 44, paddingHorizontal: 12, borderRadius: "$input" },
      false: { minHeight: 52, paddingHorizontal: 20, borderRadius: "$button" },
    },
  } as const,
});

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof COLORS, "disabled">;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  /** Shares the free width of its row. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = false,
  isFlexible = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const { container, border, content } = COLORS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={{ flexGrow: isFlexible ? 1 : 0, maxWidth: "100%" }}
    >
      <ButtonFrame
        isCompact={isCompact}
        backgroundColor={`$${container}`}
        borderColor={`$${border}`}
      >
        {isLoading ? (
          <Spinner color={content} />
        ) : (
          icon && <Icon icon={icon} color={content} size={18} />
        )}
        <Text
          variant="button"
          fontSize={isCompact ? 14 : 16}
          color={`$${content}`}
          textAlign="center"
          flexShrink={1}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={content} size={18} />}
      </ButtonFrame>
    </Touchable>
  );
}
