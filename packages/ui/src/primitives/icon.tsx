import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/themes";
import { useThemeColors } from "../theme/use-theme-colors";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, color = "textMuted", size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
