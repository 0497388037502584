import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { useThemeColors } from "../theme/use-theme-colors";
import { ListRow, type ListRowProps } from "./list-row";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  // The whole row is the control, because the native switch alone is lower than a touch target.
  const indicator = (
    <View aria-hidden style={{ pointerEvents: "none" }}>
      <Switch
        value={value}
        ios_backgroundColor={colors.borderStrong}
        thumbColor={colors.onBrandSurface}
        trackColor={{ true: colors.primary, false: colors.borderStrong }}
      />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
    />
  );
}
