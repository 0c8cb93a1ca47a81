import { z } from "@hono/zod-openapi";
import { normalizeDigits } from "../domain/digits.js";
import type { Bounds } from "../domain/limits.js";
import { cleanText } from "../domain/text.js";

const DECIMAL_NUMBER = /^-?\d+(\.\d+)?$/;
const ARABIC_DECIMAL_SEPARATOR = "٫";

/** Stricter than `z.coerce`, which reads "", null and [] as 0. */
function parseNumericString(value: unknown): unknown {
  if (typeof value !== "string") return value;
  const text = normalizeDigits(cleanText(value)).replace(ARABIC_DECIMAL_SEPARATOR, ".");
  return DECIMAL_NUMBER.test(text) ? Number(text) : value;
}

/** A number in a query or a body. It may be a string of digits in either script. */
export function decimalInput({ min, max }: Bounds): z.ZodType<number> {
  return z.preprocess(parseNumericString, z.number().min(min).max(max));
}

/** `decimalInput` for whole numbers. */
export function integerInput({ min, max }: Bounds): z.ZodType<number> {
  return z.preprocess(parseNumericString, z.number().min(min).max(max).int());
}
