import { normalizeDigits } from "./digits.js";

const MARKS_AND_TATWEEL = /[\p{M}\p{Cf}\u0640]/gu;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
// Punctuation separates words ("Cairo/Boxing") but not single letters ("M.M.A", "K-1").
const WORD_SEPARATOR = /\s+|(?<=[\p{L}\p{N}]{2})\p{P}+(?=[\p{L}\p{N}]{2})/u;

/**
 * Reduces `text` to the letters and digits that a search compares. Spaces are removed too, so
 * that "Kick Boxing" equals "kickboxing". NFKD splits accents and hamza from their base letters.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize("NFKD"))
    .toLowerCase()
    .replace(MARKS_AND_TATWEEL, "")
    .replace(/ٱ/g, "ا")
    .replace(/ة/g, "ه")
    .replace(/[ىی]/g, "ي")
    .replace(/ک/g, "ك")
    .replace(NON_ALPHANUMERIC, "");
}

/** Returns the distinct normalized words of `query`. A name matches when it contains them all. */
export function getSearchTerms(query: string): string[] {
  const terms = query.split(WORD_SEPARATOR).map(normalizeSearchText);
  return [...new Set(terms)].filter((term) => term !== "");
}
