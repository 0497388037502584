export * from "./poll-hooks";
export { SyncProvider } from "./sync-provider";
export type { PollConnection } from "./sync-status";
