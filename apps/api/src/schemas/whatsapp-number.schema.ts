import { z } from "@hono/zod-openapi";
import { normalizeWhatsappNumber } from "../domain/whatsapp-number.js";

/** Accepts a number as people type or paste it, and outputs +20 followed by 10 digits. */
export const whatsappNumberSchema = z
  .string()
  .overwrite((input) => normalizeWhatsappNumber(input) ?? input)
  .refine((number) => normalizeWhatsappNumber(number) !== null, {
    params: { code: "whatsapp_invalid" },
  })
  .openapi({ description: "An Egyptian mobile number in any common notation, or a wa.me link." });
