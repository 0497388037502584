import { styled, View } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { Children, type ReactElement, type ReactNode } from "react";

import { useAnnouncement } from "../feedback/use-announcement";
import { useIsNarrowLayout } from "../layout/use-is-narrow-layout";
import { Text } from "../primitives/text";

export interface FieldTexts {
  label: string;
  /** Only one of `error`, `warning` and `hint` is shown, in that order of precedence. */
  error?: string;
  warning?: string;
  hint?: string;
}

function FieldMessage({ error, warning, hint }: Omit<FieldTexts, "label">): ReactElement | null {
  useAnnouncement(error ?? warning);
  if (error)
    return (
      <Text variant="caption" color="$dangerText">
        {error}
      </Text>
    );
  if (warning)
    return (
      <Text variant="caption" color="$warningText">
        {warning}
      </Text>
    );
  return hint ? <Text variant="caption">{hint}</Text> : null;
}

export function FieldFrame({
  label,
  children,
  ...messages
}: FieldTexts & { children: ReactNode }): ReactElement {
  return (
    <YStack gap={6}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      <FieldMessage {...messages} />
    </YStack>
  );
}

export const InputBox = styled(XStack, {
  alignItems: "center",
  gap: 10,
  minHeight: 48,
  paddingHorizontal: 14,
  borderRadius: "$input",
  borderWidth: 1,
  borderColor: "$borderStrong",
  backgroundColor: "$surface",
  variants: {
    isFocused: { true: { borderColor: "$primary", borderWidth: 2, paddingHorizontal: 13 } },
    isInvalid: { true: { borderColor: "$dangerText", borderWidth: 2, paddingHorizontal: 13 } },
  } as const,
});

/** Sets fields side by side, or one below the other in a narrow layout. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View flexDirection={isNarrow ? "column" : "row"} gap={12}>
      {Children.map(
        children,
        (field) => field && <View flex={isNarrow ? undefined : 1}>{field}</View>,
      )}
    </View>
  );
}
