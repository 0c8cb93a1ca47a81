import { z } from "@hono/zod-openapi";
import type { Bounds } from "../domain/limits.js";
import { containsSlur } from "../domain/slur-filter.js";
import { cleanText } from "../domain/text.js";

// Control characters other than tab and line feed, and unpaired surrogates.
const UNPRINTABLE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Text that a user types. It is cleaned before its length is checked. */
export function plainText(
  { min, max }: Bounds,
  normalizeText: (text: string) => string = cleanText,
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(min)
    .max(max, { abort: true })
    .refine((text) => !UNPRINTABLE_CHARACTER.test(text));
}

/** Text that other users read: `plainText` without slurs. */
export function publicText(bounds: Bounds, normalizeText?: (text: string) => string): z.ZodString {
  return plainText(bounds, normalizeText).refine((text) => !containsSlur(text), {
    params: { code: "offensive_text" },
  });
}

/** A one-line field: `publicText` in which line breaks and repeated spaces become one space. */
export function publicLine(bounds: Bounds): z.ZodString {
  return publicText(bounds, (text) => cleanText(text).replace(/\s+/g, " "));
}
