import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "../theme/sizes";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  style?: ViewStyle;
  children: ReactNode;
}

const BASE_STYLE: ViewStyle = {
  minWidth: MIN_TOUCH_SIZE,
  minHeight: MIN_TOUCH_SIZE,
  justifyContent: "center",
};

/** The base of every control: a role, a full-size touch target and pressed feedback. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [BASE_STYLE, style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
