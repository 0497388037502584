import type { Venue } from "../schemas";
import { foldText } from "../text";

// A term is "<field>:<word> ". The trailing space turns a whole-word lookup into a prefix lookup.

/** A shorter query word is more likely an unfinished word than a whole one. */
const MIN_WHOLE_WORD_LENGTH = 3;
const MAX_QUERY_WORD_COUNT = 16;

interface TermMatcher {
  prefix: string;
  score: number;
}

export interface SearchQuery {
  /** For each query word, the ways in which it can match, by descending score. */
  wordMatchers: TermMatcher[][];
  /** Matches the venues whose name consists of exactly the query words. They score one more. */
  fullNameTerm: string;
}

function splitWords(text: string): string[] {
  const foldedText = foldText(text).replace(/['’]s\b/g, "s");
  return [...new Set(foldedText.match(/[\p{L}\p{M}\p{N}]+/gu))];
}

function buildFullNameTerm(words: string[]): string {
  return `full:${[...words].sort().join("+")} `;
}

export function listSearchTerms({ name, address }: Pick<Venue, "name" | "address">): string[] {
  const nameWords = splitWords(name);
  return [
    buildFullNameTerm(nameWords),
    ...nameWords.map((word) => `name:${word} `),
    ...splitWords(address).map((word) => `address:${word} `),
  ];
}

function listFieldMatchers(field: string, word: string, prefixScore: number): TermMatcher[] {
  const prefixMatcher = { prefix: `${field}:${word}`, score: prefixScore };
  if (word.length < MIN_WHOLE_WORD_LENGTH) return [prefixMatcher];
  return [{ prefix: `${field}:${word} `, score: prefixScore + 1 }, prefixMatcher];
}

export function parseSearchQuery(text: string): SearchQuery {
  const words = splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
  // The longest word is usually the most selective, so a query without results ends early.
  words.sort((first, second) => second.length - first.length);
  return {
    wordMatchers: words.map((word) => [
      ...listFieldMatchers("name", word, 3),
      ...listFieldMatchers("address", word, 1),
    ]),
    fullNameTerm: buildFullNameTerm(words),
  };
}
