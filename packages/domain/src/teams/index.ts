export * from "./player-form";
export * from "./roster";
export * from "./team-form";
export * from "./team-matches";
