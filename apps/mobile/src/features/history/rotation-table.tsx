import { type PlayerRotation, ROTATION_COUNT_COLUMNS } from "@squadsheet/domain";
import { IconLabel, ListScreen, RowFrame, useIsNarrowLayout, XStack } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { COLUMN_ICONS } from "./rotation-columns";
import { ColumnHeaders, SortMenu, type SortProps } from "./rotation-header";
import { RotationRow } from "./rotation-row";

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
    <ListScreen
      data={rotations}
      keyExtractor={({ player }) => player.id}
      renderItem={({ item, index }) => (
        <RowFrame isFirst={false} isLast={index === rotations.length - 1}>
          <RotationRow
            rotation={item}
            isStacked={isNarrow}
            onPress={() => onPlayerPress(item.player.id)}
          />
        </RowFrame>
      )}
      listHeader={
        <>
          {filterBar}
          {!isNarrow && <RotationLegend />}
          <RowFrame isFirst isLast={false}>
            {isNarrow ? <SortMenu {...sortProps} /> : <ColumnHeaders {...sortProps} />}
          </RowFrame>
        </>
      }
      listFooter={notes}
    />
  );
}
