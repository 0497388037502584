import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the date of `instant` in the device's zone as `YYYY-MM-DD`. */
export function toDeviceDate(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the time of `instant` in the device's zone as `HH:mm`. */
export function toDeviceTime(instant: Date): string {
  return lightFormat(instant, "HH:mm");
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDeviceDate(addDays(parseISO(date), dayCount));
}
