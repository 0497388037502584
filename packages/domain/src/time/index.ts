export * from "./format-date";
export * from "./local-date";
export * from "./zoned-timestamp";
