export * from "./compare-text";
export * from "./decode-utf8";
export * from "./fold-text";
