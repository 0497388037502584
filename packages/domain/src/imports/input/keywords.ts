import type { Language } from "../../schemas";
import { foldText } from "../../text";

/** Maps each keyword's comparison key to its rank. The lowest rank is preferred. */
export type Keywords = ReadonlyMap<string, number>;

/** Each list is comma-separated, in lower case and without accents, so that start-up folds no text. */
export function defineKeywords(
  lists: Partial<Record<Language, string>>,
  lowPriorityList?: string,
): Keywords {
  const keys = [...Object.values(lists), lowPriorityList].join().replaceAll(" ", "").split(",");
  return new Map(keys.filter(Boolean).map((key, rank) => [key, rank]));
}

/** Folds letter case, accents and compatibility forms such as full-width digits and `º`. */
export function foldCell(text: string): string {
  return foldText(text.normalize("NFKC"));
}

export function splitWords(text: string): string[] {
  return foldCell(text).match(/[\p{L}\p{N}#]+/gu) ?? [];
}

/** Returns the same key for texts that differ only in case, accents, spacing or punctuation. */
export function toComparisonKey(text: string): string {
  return text === "" ? text : splitWords(text).join("");
}

export function isKeyword(text: string, keywords: Keywords): boolean {
  return keywords.has(toComparisonKey(text));
}

/** Looks for a keyword of one or two whole words at the start of `text`. */
export function startsWithKeyword(text: string, keywords: Keywords): boolean {
  const [firstWord = "", secondWord = ""] = text.split(" ", 2).map(toComparisonKey);
  return keywords.has(firstWord) || keywords.has(firstWord + secondWord);
}

/** Looks for a keyword of one or two whole words anywhere in `text`. */
export function containsKeyword(text: string, keywords: Keywords): boolean {
  if (text === "") return false;
  return splitWords(text).some(
    (word, index, words) => keywords.has(word) || keywords.has(word + (words[index + 1] ?? "")),
  );
}

export const YES_KEYWORDS = defineKeywords({
  en: "yes, y, true, x, 1",
  es: "si, verdadero",
  it: "vero",
  fr: "oui, vrai",
  de: "ja, wahr",
  pt: "sim, verdadeiro",
});

export const NO_KEYWORDS = defineKeywords({
  en: "no, n, false, 0",
  es: "falso",
  fr: "non, faux",
  de: "nein, falsch",
  pt: "nao",
});
