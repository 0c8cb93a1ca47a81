import type { TFunction } from "i18next";
import { z } from "zod";
import { cleanText } from "@/domain/typed-input";
import { containsMobileNumber } from "@/domain/whatsapp-number";

interface TextLength {
  min?: number;
  max: number;
}

/** Text that is cleaned before its length is checked. With `emptyMessage` it must not be empty. */
export function createTextSchema(
  t: TFunction,
  { min = 0, max }: TextLength,
  emptyMessage?: string,
): z.ZodString {
  const text = z.string().overwrite(cleanText);
  return (emptyMessage === undefined ? text : text.nonempty(emptyMessage))
    .min(min, t("common.errors.too_short", { min }))
    .max(max, t("common.errors.too_long", { max }));
}

/** Outputs the text as it was typed, or null when the field is empty. */
export function createWhatsappSchema(t: TFunction): z.ZodType<string | null, string> {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => text === "" || containsMobileNumber(text),
      t("listing.errors.whatsapp_invalid"),
    )
    .transform((text) => text || null);
}
