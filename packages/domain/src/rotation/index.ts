export * from "./compute-rotation";
export * from "./season";
export * from "./suggest-squad";
