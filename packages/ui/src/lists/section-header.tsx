import { XStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { Text } from "../primitives/text";
import { MIN_TOUCH_SIZE } from "../theme/sizes";

interface SectionHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** Has its own vertical space, so it needs no gap before its rows. */
export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <XStack
      flexWrap="wrap"
      alignItems="center"
      alignContent="center"
      justifyContent="space-between"
      columnGap={12}
      minHeight={MIN_TOUCH_SIZE + 4}
      paddingHorizontal={4}
      paddingTop={4}
      marginBottom={-4}
    >
      <Text role="heading" variant="label" flexShrink={1}>
        {title}
      </Text>
      {trailing}
    </XStack>
  );
}
