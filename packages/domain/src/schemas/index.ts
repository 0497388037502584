export type * from "./app-data";
export type { CallUp, CallUpDraft } from "./call-up";
export * from "./limits";
export * from "./match";
export * from "./poll";
export { type Answer, ANSWERS, type PlayerReplies, type Reply } from "./reply";
export * from "./settings";
export * from "./team";
export * from "./venue";
