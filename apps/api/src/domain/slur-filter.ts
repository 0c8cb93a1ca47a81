import { normalizeSearchText } from "./search-text.js";
import {
  ARABIC_SLUR_PHRASES,
  ARABIC_SLURS,
  ENGLISH_SLURS,
  FRANCO_ARABIC_SLURS,
} from "./slur-lists.js";

/** The regular expression alternatives that people type for a letter or digraph. */
type LetterVariants = Record<string, string>;

const ENGLISH_VARIANTS: LetterVariants = { a: "a|4", e: "e|3", i: "i|1", o: "o|0", s: "s|5" };
const FRANCO_ARABIC_VARIANTS: LetterVariants = { sh: "sh|ch|4", kh: "kh|5", o: "o|u|0", e: "e|i" };

const WORD_SEPARATOR = /[^\p{L}\p{N}\p{M}\p{Cf}]+/u;
const SPACE_BETWEEN_SINGLE_LETTERS = /(?<=(?:^| )\S) (?=\S(?: |$))/gu;

/** Matches any of `words`, with each letter repeated or replaced by one of its `variants`. */
function buildAlternatives(words: readonly string[], variants: LetterVariants = {}): string {
  const patterns = words.map((word) =>
    word.replace(/sh|kh|\S/g, (letter) => `(?:${variants[letter] ?? letter})+`),
  );
  return `(?:${patterns.join("|")})`;
}

const SLUR_PATTERNS = [
  `${buildAlternatives(ENGLISH_SLURS, ENGLISH_VARIANTS)}[sz]?`,
  `(?:ya|el)?${buildAlternatives(FRANCO_ARABIC_SLURS, FRANCO_ARABIC_VARIANTS)}`,
  `و?(?:يا|ال|بال|لل)?${buildAlternatives(ARABIC_SLURS)}`,
  `و?${buildAlternatives(ARABIC_SLUR_PHRASES)}`,
].map((pattern) => new RegExp(`(?:^| )${pattern}(?: |$)`));

/** Returns the normalized words of `text`. Letters that are typed apart become one word. */
function normalizeWords(text: string): string {
  return text
    .split(WORD_SEPARATOR)
    .map(normalizeSearchText)
    .filter((word) => word !== "")
    .join(" ")
    .replace(SPACE_BETWEEN_SINGLE_LETTERS, "");
}

/** Compares whole words, so that a harmless word which contains a slur's letters passes. */
export function containsSlur(text: string): boolean {
  const words = normalizeWords(text);
  return SLUR_PATTERNS.some((pattern) => pattern.test(words));
}
