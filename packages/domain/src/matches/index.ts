export * from "./match-defaults";
export * from "./match-form";
export * from "./schedule";
