import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { normalizeDigits } from "./digits.js";

const SEPARATORS = /[\s\p{Cf}\p{Pd}().]/gu;
/** Matches a chat link after its dots were removed with the other separators. */
const CHAT_LINK = /^(?:https?:\/\/)?(?:wame\/|\w*whatsappcom\/send\/?\?phone=)(?:\+|%2B)?(\d+)/i;

/** Returns an Egyptian mobile number as +20 and 10 digits, or null for any other `input`. */
export function normalizeWhatsappNumber(input: string): string | null {
  const compactInput = normalizeDigits(input).replace(SEPARATORS, "");
  // In right-to-left text, people type the plus sign last so that it appears on the left.
  const digits = compactInput.match(CHAT_LINK)?.[1] ?? compactInput.replace(/^(\d+)\+$/, "+$1");
  if (!/^\+?\d+$/.test(digits)) return null;
  const phoneNumber = parsePhoneNumberFromString(digits, "EG");
  return phoneNumber?.country === "EG" && phoneNumber.isValid() ? phoneNumber.number : null;
}
