import { z } from "@hono/zod-openapi";
import { normalizeDigits } from "../domain/digits.js";
import type { Bounds } from "../domain/limits.js";
import { cleanText } from "../domain/text.js";

const DECIMAL_NUMBER = /^-?\d+(\.\d+)?$/;
const ARABIC_DECIMAL_SEPARATOR = "٫";
/** 0.01 mm in a coordinate. PostgreSQL's distance calculation underflows on a value like 1e-200. */
const DECIMAL_PLACE_COUNT = 10;

/** Stricter than `z.coerce`, which reads "", null and [] as 0. */
function parseNumericString(value: unknown): unknown {
  if (typeof value !== "string") return value;
  const text = normalizeDigits(cleanText(value)).replace(ARABIC_DECIMAL_SEPARATOR, ".");
  return DECIMAL_NUMBER.test(text) ? Number(text) : value;
}

/** A number in a query or a body. It may be a string of digits in either script. */
export function decimalInput({ min, max }: Bounds): z.ZodType<number> {
  const roundValue = (value: number): number => Number(value.toFixed(DECIMAL_PLACE_COUNT));
  return z.preprocess(parseNumericString, z.number().min(min).max(max).overwrite(roundValue));
}

/** `decimalInput` for whole numbers. */
export function integerInput({ min, max }: Bounds): z.ZodType<number> {
  return z.preprocess(parseNumericString, z.number().min(min).max(max).int());
}
