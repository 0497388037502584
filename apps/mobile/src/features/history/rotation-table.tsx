import { type PlayerRotation, ROTATION_COUNT_COLUMNS } from "@squadsheet/domain";
import {
  IconLabel,
  RowFrame,
  SCREEN_MARGIN,
  useIsNarrowLayout,
  XStack,
  YStack,
} from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { COLUMN_ICONS } from "./rotation-columns";
import { ColumnHeaders, SortMenu, type SortProps } from "./rotation-header";
import { RotationRow } from "./rotation-row";

const HEADER_CHILD_INDEX = 1;

function RotationLegend(): ReactElement {
  const { t } = useTranslation("history");
  return (
    <XStack aria-hidden flexWrap="wrap" columnGap={12} rowGap={4} paddingHorizontal={4}>
      {ROTATION_COUNT_COLUMNS.map((column) => (
        <IconLabel key={column} icon={COLUMN_ICONS[column]} label={t(`columns.${column}`)} />
      ))}
    </XStack>
  );
}

interface RotationTableProps extends SortProps {
  rotations: readonly PlayerRotation[];
  filterBar: ReactNode;
  notes: ReactNode;
  onPlayerPress: (playerId: string) => void;
}

/** In a narrow layout each row labels its own counts, and a sort menu replaces the column headers. */
export function RotationTable({
  rotations,
  filterBar,
  notes,
  onPlayerPress,
  ...sortProps
}: RotationTableProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <ScrollView
      stickyHeaderIndices={isNarrow ? [] : [HEADER_CHILD_INDEX]}
      contentContainerStyle={{ padding: SCREEN_MARGIN, paddingTop: 4 }}
    >
      <YStack gap={8} paddingBottom={12}>
        {filterBar}
        {!isNarrow && <RotationLegend />}
      </YStack>
      <YStack backgroundColor="$background">
        <RowFrame isFirst isLast={false}>
          {isNarrow ? <SortMenu {...sortProps} /> : <ColumnHeaders {...sortProps} />}
        </RowFrame>
      </YStack>
      {rotations.map((rotation, index) => (
        <RowFrame key={rotation.player.id} isFirst={false} isLast={index === rotations.length - 1}>
          <RotationRow
            rotation={rotation}
            isStacked={isNarrow}
            onPress={() => onPlayerPress(rotation.player.id)}
          />
        </RowFrame>
      ))}
      {notes}
    </ScrollView>
  );
}
