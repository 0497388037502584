import { View } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

/** The navy card with a halfway line and a centre circle. */
export function BrandCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <YStack
      gap={8}
      padding={16}
      borderRadius="$card"
      backgroundColor="$brandSurface"
      overflow="hidden"
    >
      <View
        position="absolute"
        top={0}
        bottom={0}
        right={8}
        alignItems="center"
        justifyContent="center"
        opacity={0.6}
      >
        <View position="absolute" top={0} bottom={0} width={1.5} backgroundColor="$brandOverlay" />
        <View
          width={84}
          height={84}
          borderRadius="$pill"
          borderWidth={1.5}
          borderColor="$brandOverlay"
        />
      </View>
      <YStack gap={8}>{children}</YStack>
    </YStack>
  );
}
