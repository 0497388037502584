import type { DateTimePickerProps } from "../types";

type PickerMode = DateTimePickerProps["mode"];

/**
 * The native pickers edit an instant. In the device's zone, a wall-clock time can be skipped or
 * repeated on a daylight saving day, so they run in UTC.
 */
export const PICKER_TIME_ZONE = "UTC";

export function parsePickerValue(mode: PickerMode, value: string): Date {
  // The iOS picker ignores the timestamp 0, so the date of a time is not 1970-01-01.
  return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  const isoText = date.toISOString();
  return mode === "date" ? isoText.slice(0, 10) : isoText.slice(11, 16);
}
