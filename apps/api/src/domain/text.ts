// Direction marks, the zero-width space and the byte order mark arrive with pasted text. The
// joiners U+200C and U+200D stay, because they shape Arabic letters and emoji.
const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Strips invisible marks and surrounding whitespace, and converts line endings to `\n`. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_MARKS, "").replace(/\r\n?/g, "\n").trim();
}
