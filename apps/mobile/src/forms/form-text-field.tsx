import { TextField, type TextFieldProps } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { type FieldPath, type FieldValues, useController } from "react-hook-form";

import type { FormFieldProps } from "./form-field-props";
import { useFieldError } from "./use-field-error";

interface FormTextFieldProps<Input extends FieldValues> extends TextFieldProps {
  /** Makes the return key "next", and keeps the keyboard open while it moves the focus. */
  onNext?: () => void;
  /** A field whose error depends on this one, and is validated again with it. */
  dependentField?: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  dependentField,
  ...fieldProps
}: FormFieldProps<Input, Output> & FormTextFieldProps<Input>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentField } });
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
