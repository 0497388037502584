import {
  getCallUpPercentage,
  getPlayerLabel,
  isActivePlayer,
  type PlayerRotation,
  ROTATION_COUNT_COLUMNS,
} from "@squadsheet/domain";
import { Shirt, Text, Touchable, XStack, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { COUNT_COLUMN_WIDTH, TABLE_PADDING, usePercentageColumnWidth } from "./rotation-columns";

interface RotationProps {
  rotation: PlayerRotation;
}

function PercentageBar({ rotation }: RotationProps): ReactElement {
  return (
    <XStack flex={1} height={5} borderRadius="$pill" backgroundColor="$border">
      <XStack
        width={`${getCallUpPercentage(rotation) ?? 0}%`}
        borderRadius="$pill"
        backgroundColor="$primary"
      />
    </XStack>
  );
}

function PercentageText({ rotation }: RotationProps): ReactElement {
  const { t } = useTranslation("history");
  const percentage = getCallUpPercentage(rotation);
  return (
    <Text variant="strong" fontSize={14}>
      {percentage === null ? "–" : t("rotation.percentage", { percentage })}
    </Text>
  );
}

/** The name spans the columns, because touch-sized columns leave too little width beside them. */
function TabularCells({ rotation }: RotationProps): ReactElement {
  const { player } = rotation;
  const percentageWidth = usePercentageColumnWidth();
  return (
    <XStack alignItems="center" gap={8} paddingLeft={TABLE_PADDING} paddingVertical={8}>
      <Shirt number={player.shirtNumber} isMuted={!isActivePlayer(player)} />
      <YStack flex={1}>
        <Text variant="strong" paddingRight={TABLE_PADDING}>
          {player.displayName}
        </Text>
        <XStack alignItems="center">
          <PercentageBar rotation={rotation} />
          {ROTATION_COUNT_COLUMNS.map((column) => (
            <Text key={column} width={COUNT_COLUMN_WIDTH} fontSize={14} textAlign="center">
              {rotation[column]}
            </Text>
          ))}
          <XStack width={percentageWidth} justifyContent="flex-end" paddingRight={TABLE_PADDING}>
            <PercentageText rotation={rotation} />
          </XStack>
        </XStack>
      </YStack>
    </XStack>
  );
}

function StackedCells({ rotation }: RotationProps): ReactElement {
  const { t } = useTranslation("history");
  const { player } = rotation;
  return (
    <YStack gap={4} padding={TABLE_PADDING}>
      <XStack alignItems="center" gap={8}>
        <Shirt number={player.shirtNumber} isMuted={!isActivePlayer(player)} />
        <Text variant="strong" flex={1}>
          {player.displayName}
        </Text>
      </XStack>
      <XStack alignItems="center" gap={12}>
        <PercentageBar rotation={rotation} />
        <PercentageText rotation={rotation} />
      </XStack>
      <XStack flexWrap="wrap" columnGap={16} rowGap={2}>
        {ROTATION_COUNT_COLUMNS.map((column) => (
          <XStack key={column} flexGrow={1} minWidth="46%" maxWidth="100%" gap={6}>
            <Text variant="caption" flexGrow={1} flexShrink={1}>
              {t(`columns.${column}`)}
            </Text>
            <Text variant="label" color="$text">
              {rotation[column]}
            </Text>
          </XStack>
        ))}
      </XStack>
    </YStack>
  );
}

interface RotationRowProps extends RotationProps {
  isStacked: boolean;
  onPress: () => void;
}

export function RotationRow({ rotation, isStacked, onPress }: RotationRowProps): ReactElement {
  const { t } = useTranslation("history");
  const player = getPlayerLabel(rotation.player);
  const percentage = getCallUpPercentage(rotation);
  const accessibleName =
    percentage === null
      ? t("rotation.rowWithoutMatches", { player })
      : t("rotation.row", { ...rotation, player, percentage });
  return (
    <Touchable
      aria-label={accessibleName}
      accessibilityHint={t("rotation.rowHint")}
      onPress={() => onPress()}
    >
      {isStacked ? <StackedCells rotation={rotation} /> : <TabularCells rotation={rotation} />}
    </Touchable>
  );
}
