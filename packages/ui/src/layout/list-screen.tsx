import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";

import { FloatingButton } from "../buttons/floating-button";
import type { Action } from "../buttons/text-button";
import { SCREEN_MARGIN } from "../theme/sizes";
import { ScreenFrame, ScreenScrollView, useBottomPadding } from "./screen-frame";

const FLOATING_BUTTON_INSET = 88;

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  "data" | "renderItem" | "keyExtractor" | "getItemType" | "refreshing" | "onRefresh"
>;

interface ListScreenProps<Item> extends ListProps<Item> {
  /** Scrolls with the list, above its items. */
  listHeader?: ReactNode;
  /** Scrolls with the list, below its items. */
  listFooter?: ReactNode;
  /** The primary action. */
  footer?: ReactNode;
  floatingAction?: Action;
}

export function ListScreen<Item>({
  listHeader,
  listFooter,
  footer,
  floatingAction,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const bottomPadding = useBottomPadding(footer);
  return (
    <ScreenFrame footer={footer}>
      <FlashList
        {...listProps}
        renderScrollComponent={ScreenScrollView}
        // An item inserted at the top must come into view, not stay above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: floatingAction ? FLOATING_BUTTON_INSET : bottomPadding,
        }}
        ListHeaderComponent={
          <YStack gap={12} paddingTop={4}>
            {listHeader}
          </YStack>
        }
        ListFooterComponent={
          <YStack gap={12} paddingTop={12}>
            {listFooter}
          </YStack>
        }
      />
      {floatingAction && <FloatingButton {...floatingAction} />}
    </ScreenFrame>
  );
}
