export * from "./compute-rotation";
export * from "./date-range";
export * from "./group-by-month";
export * from "./player-outcomes";
export * from "./rotation-csv";
export * from "./season";
export * from "./sort-rotation";
export * from "./suggest-squad";
