import { normalizeDigits } from "./typed-input";

/**
 * True when the digits of `text` include an Egyptian mobile number. It is deliberately loose: the
 * server parses the notation and rejects the remaining invalid numbers.
 */
export function containsMobileNumber(text: string): boolean {
  return /1[0125]\d{8}/.test(normalizeDigits(text).replace(/\D/g, ""));
}

/** Formats +201012345678 as 010 1234 5678, and null as an empty string. */
export function formatWhatsappNumber(e164Number: string | null): string {
  return e164Number?.replace(/^\+20(\d{2})(\d{4})(\d{4})$/, "0$1 $2 $3") ?? "";
}
