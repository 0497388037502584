import type { DateStyle } from "@squadsheet/domain";
import { PickerField } from "@squadsheet/ui";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";

import { useAdapters } from "../adapters/context";
import { useFormatDate } from "../i18n/use-format-date";
import type { FormFieldProps } from "./form-field-props";
import { useFieldError } from "./use-field-error";

interface DateTimeFieldProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  dateStyle?: DateStyle;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  label,
  value,
  dateStyle = "short",
  error,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const formatDate = useFormatDate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={mode === "date" ? CalendarDays : Clock}
        value={mode === "date" ? formatDate(value, dateStyle) : value}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output> &
  Pick<DateTimeFieldProps, "mode" | "label" | "dateStyle">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      error={useFieldError(fieldState.error)}
      onChange={field.onChange}
    />
  );
}
