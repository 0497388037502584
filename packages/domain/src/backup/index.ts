export * from "./backup-error";
export * from "./backup-file";
export * from "./records";
