import {
  getInitialSort,
  ROTATION_COLUMNS,
  ROTATION_COUNT_COLUMNS,
  type RotationColumn,
  type RotationSort,
  toggleSort,
} from "@squadsheet/domain";
import { Icon, IconButton, OptionSheet, Text, Touchable, XStack } from "@squadsheet/ui";
import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

import {
  COLUMN_ICONS,
  COUNT_COLUMN_WIDTH,
  TABLE_PADDING,
  usePercentageColumnWidth,
} from "./rotation-columns";

const DIRECTION_ICONS = { ascending: ArrowUp, descending: ArrowDown };

export interface SortProps {
  sort: RotationSort;
  onSortChange: (sort: RotationSort) => void;
}

interface ColumnHeaderProps extends SortProps {
  column: RotationColumn;
  content: string | LucideIcon;
  style: ViewStyle;
}

function ColumnHeader({
  column,
  content,
  style,
  sort,
  onSortChange,
}: ColumnHeaderProps): ReactElement {
  const { t } = useTranslation("history");
  const isSorted = sort.column === column;
  const color = isSorted ? "primaryText" : "textMuted";
  return (
    <Touchable
      aria-label={t(`sort.${isSorted ? sort.direction : "inactive"}`, {
        column: t(`columns.${column}`),
      })}
      onPress={() => onSortChange(toggleSort(sort, column))}
      style={{ flexDirection: "row", alignItems: "center", gap: 2, ...style }}
    >
      {typeof content === "string" ? (
        <Text variant="label" color={`$${color}`} numberOfLines={1} flexShrink={1}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} color={color} size={17} />
      )}
      {isSorted && <Icon icon={DIRECTION_ICONS[sort.direction]} color={color} size={13} />}
    </Touchable>
  );
}

export function ColumnHeaders(sortProps: SortProps): ReactElement {
  const { t } = useTranslation("history");
  const percentageWidth = usePercentageColumnWidth();
  return (
    <XStack>
      <ColumnHeader
        {...sortProps}
        column="player"
        content={t("columns.player")}
        style={{ flex: 1, justifyContent: "flex-start", paddingLeft: TABLE_PADDING }}
      />
      {ROTATION_COUNT_COLUMNS.map((column) => (
        <ColumnHeader
          key={column}
          {...sortProps}
          column={column}
          content={COLUMN_ICONS[column]}
          style={{ width: COUNT_COLUMN_WIDTH }}
        />
      ))}
      <ColumnHeader
        {...sortProps}
        column="percentage"
        content="%"
        style={{ width: percentageWidth, justifyContent: "flex-end", paddingRight: TABLE_PADDING }}
      />
    </XStack>
  );
}

export function SortMenu({ sort, onSortChange }: SortProps): ReactElement {
  const { t } = useTranslation("history");
  const [isOpen, setIsOpen] = useState(false);
  const column = t(`columns.${sort.column}`);
  return (
    <XStack alignItems="center">
      <Touchable
        aria-label={t(`sort.${sort.direction}`, { column })}
        onPress={() => setIsOpen(true)}
        style={{ flex: 1 }}
      >
        <XStack alignItems="center" gap={4} padding={TABLE_PADDING}>
          <Text variant="label" color="$primaryText" flexShrink={1}>
            {t("sort.inactive", { column })}
          </Text>
          <Icon icon={ChevronDown} color="primaryText" size={16} />
        </XStack>
      </Touchable>
      <IconButton
        label={t("sort.reverse")}
        icon={DIRECTION_ICONS[sort.direction]}
        onPress={() => onSortChange(toggleSort(sort, sort.column))}
      />
      {isOpen && (
        <OptionSheet
          title={t("sort.title")}
          options={ROTATION_COLUMNS.map((value) => ({ value, label: t(`columns.${value}`) }))}
          value={sort.column}
          onChange={(value) => onSortChange(getInitialSort(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </XStack>
  );
}
