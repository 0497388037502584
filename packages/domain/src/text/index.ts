export * from "./decode-utf8";
export * from "./fold-text";
