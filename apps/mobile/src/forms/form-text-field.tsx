import { TextField, type TextFieldProps } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";
import { useFieldError } from "./use-field-error";

interface FormTextFieldProps extends TextFieldProps {
  /** Makes the return key "next", and keeps the keyboard open while it moves the focus. */
  onNext?: () => void;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...fieldProps
}: FormFieldProps<Input, Output> & FormTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...(onNext && { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: onNext })}
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={useFieldError(fieldState.error)}
    />
  );
}
