import type { TFunction } from "i18next";
import { z } from "zod";
import { cleanText } from "@/domain/typed-input";

const NAME_LENGTH = { min: 2, max: 80 };

export function createCoachNameSchema(t: TFunction): z.ZodObject<{ name: z.ZodString }> {
  return z.object({
    name: z
      .string()
      .overwrite(cleanText)
      .min(NAME_LENGTH.min, t("common.errors.too_short", NAME_LENGTH))
      .max(NAME_LENGTH.max, t("common.errors.too_long", NAME_LENGTH)),
  });
}
