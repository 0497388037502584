import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { formatMinuteOfDay } from "./local-time";

// A zoned timestamp is RFC 3339 with its zone's UTC offset, such as `2027-03-28T10:00:00+02:00`.
// Its local date (`YYYY-MM-DD`) and local time (`HH:mm`) therefore read the same on any device.

export function toZonedTimestamp(date: string, time: string, timeZone: string): string {
  const wallClock = `${date}T${time}:00`;
  const instantMs = fromZonedTime(wallClock, timeZone).getTime();
  if (Number.isNaN(instantMs)) throw new RangeError(`Invalid time ${wallClock} in ${timeZone}`);
  const offsetMinutes = Math.round((Date.parse(`${wallClock}Z`) - instantMs) / 60_000);
  return `${wallClock}${offsetMinutes < 0 ? "-" : "+"}${formatMinuteOfDay(Math.abs(offsetMinutes))}`;
}

export function getLocalDate(zonedTimestamp: string): string {
  return zonedTimestamp.slice(0, 10);
}

export function getLocalTime(zonedTimestamp: string): string {
  return zonedTimestamp.slice(11, 16);
}

export function getEndOfLocalDay(zonedTimestamp: string): Date {
  return new Date(zonedTimestamp.replace(/T[\d:.]+/, "T23:59:59.999"));
}
