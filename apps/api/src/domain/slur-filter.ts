import { getSearchTerms, normalizeSearchText } from "./search-text.js";

const SLURS = new Set(
  ["nigger", "faggot", "kike", "cunt", "whore", "شرموط", "شرموطة", "متناك", "كسمك", "عرص"].map(
    normalizeSearchText,
  ),
);

/** Compares whole words, so that a harmless word which contains a slur's letters passes. */
export function containsSlur(text: string): boolean {
  return getSearchTerms(text).some((word) => SLURS.has(word));
}
