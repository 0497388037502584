import { View } from "@tamagui/core";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualized list look like one card. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps): ReactElement {
  const topRadius = isFirst ? "$card" : 0;
  const bottomRadius = isLast ? "$card" : 0;
  return (
    <View
      overflow="hidden"
      backgroundColor="$surface"
      borderColor="$border"
      borderWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
    </View>
  );
}

/** A card with one row for each child. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}
