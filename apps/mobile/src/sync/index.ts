export * from "./poll-hooks";
export { SyncProvider } from "./sync-provider";
