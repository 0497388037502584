import type { Point } from "@squadsheet/domain";
import { Touchable, useThemeColors } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import type { MapMarker } from "../../../adapters/geo-types";

const MARKER_SIZE = 44;

/** The tip is at the bottom centre of the 32 × 44 view box. */
const PIN_PATH = "M16 43C11 35 2 26 2 15a14 14 0 0 1 28 0c0 11-9 20-14 28z";

export function VenueMarker({ marker, point }: { marker: MapMarker; point: Point }): ReactElement {
  const colors = useThemeColors();
  const { title, isSelected, onPress } = marker;
  return (
    <Touchable
      aria-label={title}
      onPress={onPress}
      style={{
        position: "absolute",
        left: point.x - MARKER_SIZE / 2,
        top: point.y - MARKER_SIZE,
        zIndex: isSelected ? 1 : 0,
        justifyContent: "flex-end",
      }}
    >
      <Svg width={MARKER_SIZE} height={isSelected ? MARKER_SIZE : 26} viewBox="0 0 32 44">
        <Path
          d={PIN_PATH}
          fill={isSelected ? colors.primary : colors.textMuted}
          stroke={colors.surface}
          strokeWidth={2}
        />
        <Circle cx={16} cy={15} r={5} fill={colors.surface} />
      </Svg>
    </Touchable>
  );
}

export function DeviceMarker({ point }: { point: Point }): ReactElement {
  const colors = useThemeColors();
  const radius = MARKER_SIZE / 2;
  return (
    <View
      style={{
        position: "absolute",
        left: point.x - radius,
        top: point.y - radius,
        pointerEvents: "none",
      }}
    >
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <Circle cx={radius} cy={radius} r={16} fill={colors.primary} opacity={0.2} />
        <Circle
          cx={radius}
          cy={radius}
          r={7}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}
