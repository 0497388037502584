export * from "./merge-votes";
export * from "./poll-preconditions";
export * from "./replies";
export * from "./reply-by-date";
