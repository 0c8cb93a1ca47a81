import type { TFunction } from "i18next";
import { z } from "zod";
import { normalizeDigits } from "@/domain/typed-input";
import { createTextSchema } from "./field-schemas";

const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };

type EmailValues = { email: string };
export type DisplayNameValues = { displayName: string };

export function createEmailSchema(t: TFunction): z.ZodType<EmailValues, EmailValues> {
  return z.object({
    email: z
      .string()
      .overwrite((email) => normalizeDigits(email).toLowerCase())
      .check(z.email(t("auth.emailInvalid"))),
  });
}

export function createDisplayNameSchema(
  t: TFunction,
): z.ZodType<DisplayNameValues, DisplayNameValues> {
  return z.object({ displayName: createTextSchema(t, DISPLAY_NAME_LENGTH) });
}
