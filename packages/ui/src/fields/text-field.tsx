import type { LucideIcon } from "lucide-react-native";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { Icon } from "../primitives/icon";
import { FONT_FAMILIES } from "../theme/fonts";
import { MIN_TOUCH_SIZE } from "../theme/sizes";
import { useThemeColors } from "../theme/use-theme-colors";
import { FieldFrame, type FieldTexts, InputBox } from "./field-frame";

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 11,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 15,
    // `InputBox` shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 80, maxHeight: 220, textAlignVertical: "top" },
});

interface TextBoxProps extends Omit<TextInputProps, "style"> {
  "aria-label": string;
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text input with no visible label, such as a search box. */
export function TextBox({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} isInvalid={isInvalid}>
      {icon && <Icon icon={icon} color="text" size={18} />}
      <TextInput
        {...inputProps}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputBox>
  );
}

export type TextFieldProps = FieldTexts & Omit<TextBoxProps, "aria-label" | "isInvalid">;

export function TextField({
  label,
  error,
  warning,
  hint,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} error={error} warning={warning} hint={hint}>
      <TextBox {...boxProps} aria-label={label} isInvalid={error !== undefined} />
    </FieldFrame>
  );
}
