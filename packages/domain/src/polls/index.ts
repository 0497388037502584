export * from "./merge-votes";
export * from "./poll-preconditions";
export * from "./replies";
