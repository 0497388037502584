import { formatMinuteOfDay, toMinuteOfDay } from "../time/local-time";

/** Negative when `meetTime` is after `kickoffTime`. */
export function getLeadMinutes(meetTime: string, kickoffTime: string): number {
  return toMinuteOfDay(kickoffTime) - toMinuteOfDay(meetTime);
}

/** The notice gives one date, so the meeting time is never earlier than 00:00 on the match day. */
export function getMeetTime(kickoffTime: string, leadMinutes: number): string {
  return formatMinuteOfDay(Math.max(0, toMinuteOfDay(kickoffTime) - leadMinutes));
}
