import { normalizeDigits } from "./typed-input";

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 60;

const COMPLETE_CODE = /\d{3}[\s-]?\d{3}/;

/**
 * Returns the code after the input's text changed from `previousCode` to `text`. A complete code
 * that is pasted, alone or in a sentence, replaces the digits typed before it.
 */
export function extractCode(text: string, previousCode: string): string {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = normalizeDigits(addedText).match(COMPLETE_CODE)?.[0];
  return (pastedCode ?? normalizeDigits(text)).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
