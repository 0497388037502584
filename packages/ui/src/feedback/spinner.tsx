import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "../theme/themes";
import { useThemeColors } from "../theme/use-theme-colors";

export function Spinner({ color = "textMuted" }: { color?: ColorName }): ReactElement {
  const colors = useThemeColors();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
