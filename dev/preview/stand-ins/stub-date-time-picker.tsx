import type { DateTimePickerProps } from "@squadsheet/mobile/src/adapters/types";
import { Button, Sheet } from "@squadsheet/ui";
import { type ReactElement, useState } from "react";

import { getPreviewOption } from "../preview-options";

/** The browser's own date or time input, in a sheet. */
export function StubDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [pickedValue, setPickedValue] = useState(value);
  if (getPreviewOption("picker") === "crash") throw new Error("picker=crash is set");
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={pickedValue}
        onChange={(event) => setPickedValue(event.target.value)}
        style={{ padding: 12, fontSize: 18 }}
      />
      <Button label="OK" isDisabled={pickedValue === ""} onPress={() => onConfirm(pickedValue)} />
    </Sheet>
  );
}
