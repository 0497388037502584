import { TextInput } from "react-native";

import type { DateTimePickerProps } from "../../src/adapters/types";

export const STUB_PICKER_LABEL = "Stub date and time picker";

/** Confirms the text that a test enters. */
export function StubDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={STUB_PICKER_LABEL} value={value} onChangeText={onConfirm} />;
}
