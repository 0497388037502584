import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { Touchable } from "../primitives/touchable";
import type { ColorName } from "../theme/themes";
import type { Action } from "./text-button";

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

/** `label` is its accessible name. */
export function IconButton({
  label,
  onPress,
  icon,
  color = "primaryText",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{ alignItems: "center" }}
    >
      <Icon icon={icon} color={isDisabled ? "borderStrong" : color} size={22} />
    </Touchable>
  );
}
