import { z } from "zod";

export const dateRangeSchema = z
  .object({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "history:range.endBeforeStart" });

/** `YYYY-MM-DD` dates, both inclusive. */
export type DateRange = z.infer<typeof dateRangeSchema>;

export function isInRange(date: string, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}
