const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Replaces Arabic-Indic and Eastern Arabic-Indic digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16, so the remainder is the digit's value.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
