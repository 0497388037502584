import { View } from "@tamagui/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "../primitives/text";
import { useThemeColors } from "../theme/use-theme-colors";

const SHIRT_PATH =
  "M14 3 5 6.5 1 15.5l7.5 3V37h23V18.5l7.5-3-4-9L26 3c-1 2.4-3.2 3.8-6 3.8S15 5.4 14 3Z";

interface ShirtProps {
  number: number | undefined;
  isMuted?: boolean;
}

export function Shirt({ number, isMuted }: ShirtProps): ReactElement {
  const colors = useThemeColors();
  const fill = isMuted ? colors.surfaceMuted : colors.shirt;
  const stroke = isMuted ? colors.borderStrong : colors.shirt;
  return (
    <View width={38} height={38} alignItems="center" justifyContent="center" paddingTop={4}>
      <Svg aria-hidden width={38} height={38} viewBox="0 0 40 40" style={StyleSheet.absoluteFill}>
        <Path d={SHIRT_PATH} fill={fill} stroke={stroke} strokeLinejoin="round" />
      </Svg>
      <Text
        position="relative"
        variant="badge"
        fontFamily="$heading"
        color={isMuted ? "$textMuted" : "$onBrandSurface"}
        maxFontSizeMultiplier={1.2}
      >
        {number}
      </Text>
    </View>
  );
}
