import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** Binds a field component to one string value of a react-hook-form form. */
export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}
