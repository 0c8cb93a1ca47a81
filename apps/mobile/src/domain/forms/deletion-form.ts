import type { TFunction } from "i18next";
import { z } from "zod";
import { cleanText } from "@/domain/typed-input";

export const CONFIRMATION_WORD = "DELETE";

export interface DeletionInput {
  confirmation: typeof CONFIRMATION_WORD;
}

export function createDeletionSchema(
  t: TFunction,
): z.ZodType<DeletionInput, { confirmation: string }> {
  return z.object({
    confirmation: z
      .string()
      .transform((text) => cleanText(text).toUpperCase())
      .pipe(z.literal(CONFIRMATION_WORD, t("common.deletionError", { word: CONFIRMATION_WORD }))),
  });
}
