import type { Language } from "./language";

const ARABIC_LETTER = /[\u0621-\u064A\u066E-\u06D3]/;
const LATIN_OR_ARABIC_LETTER = /[A-Za-z\u00C0-\u024F\u0621-\u064A\u066E-\u06D3]/;
const ARABIC_RUN = /([\u0600-\u06FF]+(?: +[\u0600-\u06FF]+)*)/;
const ISOLATED_TEXT = /[\u2066-\u2068][^\u2069]*\u2069/g;

export function containsArabic(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Returns the language of the first letter outside isolated parts, or null without a letter. */
export function detectLanguage(text: string): Language | null {
  const firstLetter = LATIN_OR_ARABIC_LETTER.exec(text.replace(ISOLATED_TEXT, ""))?.[0];
  if (firstLetter === undefined) return null;
  return containsArabic(firstLetter) ? "ar" : "en";
}

/** Splits `text` into parts that are either wholly Arabic or free of Arabic. */
export function splitByScript(text: string): string[] {
  return text.split(ARABIC_RUN);
}

/** Keeps a name in the other script from reordering the sentence around it. */
export function isolateOtherScript(text: string, sentenceLanguage: string): string {
  const language = detectLanguage(text);
  return language === null || language === sentenceLanguage ? text : `\u2068${text}\u2069`;
}

/** Keeps a phone number, an email address or a ratio left to right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
