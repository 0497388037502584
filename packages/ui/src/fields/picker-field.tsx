import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { Text } from "../primitives/text";
import { Touchable } from "../primitives/touchable";
import { FieldFrame, type FieldTexts, InputBox } from "./field-frame";

interface PickerFieldProps extends FieldTexts {
  value: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function PickerField({
  value,
  placeholder = "",
  icon,
  trailingIcon,
  onPress,
  ...texts
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...texts}>
      <Touchable aria-label={`${texts.label}, ${value ?? placeholder}`} onPress={() => onPress()}>
        <InputBox isInvalid={texts.error !== undefined}>
          {icon && <Icon icon={icon} color="text" size={18} />}
          <Text flex={1} paddingVertical={10} color={value === undefined ? "$textMuted" : "$text"}>
            {value ?? placeholder}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} size={18} />}
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}
