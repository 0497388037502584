import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { Text } from "../primitives/text";

interface EmptyStateProps {
  illustration: ReactElement;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={12}
      paddingHorizontal={16}
      paddingVertical={32}
    >
      {illustration}
      <Text role="heading" variant="heading" textAlign="center" marginTop={4}>
        {title}
      </Text>
      <Text color="$textMuted" textAlign="center">
        {message}
      </Text>
      <YStack minWidth={220} maxWidth="100%" gap={4} marginTop={4}>
        {children}
      </YStack>
    </YStack>
  );
}
