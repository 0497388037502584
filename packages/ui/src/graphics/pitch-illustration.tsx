import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useThemeColors } from "../theme/use-theme-colors";
import { IconTile } from "./icon-tile";
import { Shirt } from "./shirt";

const SHIRT_NUMBERS = [7, 10, 4];

/** A pitch with `icon` at its centre, or else three shirts. */
export function PitchIllustration({ icon }: { icon?: LucideIcon }): ReactElement {
  const colors = useThemeColors();
  return (
    <XStack
      aria-hidden
      width={220}
      height={140}
      alignItems="center"
      justifyContent="center"
      gap={14}
      borderRadius="$card"
      backgroundColor="$successContainer"
    >
      <Svg width={220} height={140} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.successText} strokeWidth={2} opacity={0.35}>
          <Rect x={14} y={14} width={192} height={112} rx={6} />
          <Path d="M110 14v112M14 44h22v52H14M206 44h-22v52h22" />
          <Circle cx={110} cy={70} r={icon ? 36 : 26} />
        </G>
      </Svg>
      {icon ? (
        <IconTile icon={icon} tone="brand" size={56} isRound />
      ) : (
        SHIRT_NUMBERS.map((number) => <Shirt key={number} number={number} />)
      )}
    </XStack>
  );
}
