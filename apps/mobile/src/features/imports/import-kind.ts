/** Also the prefix of each import's translation keys. */
export type ImportKind = "roster" | "fixtures";
