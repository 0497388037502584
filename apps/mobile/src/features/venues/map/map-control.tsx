import { YStack } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";

/** A raised frame for buttons in a bottom corner of the map. */
export function MapControl({
  side,
  children,
}: {
  side: "left" | "right";
  children: ReactNode;
}): ReactElement {
  return (
    <YStack
      position="absolute"
      bottom={10}
      {...{ [side]: 10 }}
      minWidth={44}
      minHeight={44}
      justifyContent="center"
      borderRadius={22}
      backgroundColor="$surface"
      boxShadow="0 2px 6px rgba(0, 0, 0, 0.2)"
    >
      {children}
    </YStack>
  );
}
