const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARK = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,،٬\s]\d{3})+)$/;

/** Removes the invisible marks that come with pasted text, and the space around it. */
export function cleanText(text: string): string {
  return text.replace(DIRECTION_MARK, "").trim();
}

/** Like `cleanText`, and converts Arabic-Indic digits, which phone keypads type, to ASCII. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16, so the remainder is the digit's value.
  return cleanText(text).replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Reads "1400", "1,400" or "١٬٤٠٠". Returns null for anything but a whole number. */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = normalizeDigits(text);
  return WHOLE_NUMBER.test(normalizedText) ? Number(normalizedText.replace(/\D/g, "")) : null;
}
