import type { TFunction } from "i18next";
import { z } from "zod";
import { SPORTS } from "@/domain/sports";
import { parseWholeNumber } from "@/domain/typed-input";
import type { CoachProfileInput } from "@/types/api.generated";
import { createTextSchema, createWhatsappSchema } from "./field-schemas";

const NAME_LENGTH = { min: 2, max: 80 };
const MAX_EXPERIENCE_YEARS = 60;
export const MAX_BIO_LENGTH = 1500;

/** The shape of the profile form at any moment, valid or not. */
export const coachProfileValuesSchema = z.object({
  name: z.string(),
  sports: z.array(z.enum(SPORTS)),
  experienceYears: z.string(),
  bio: z.string(),
  whatsapp: z.string(),
});

export type CoachProfileValues = z.infer<typeof coachProfileValuesSchema>;

export function createCoachNameSchema(t: TFunction): z.ZodObject<{ name: z.ZodString }> {
  return z.object({ name: createTextSchema(t, NAME_LENGTH) });
}

export function createCoachProfileSchema(
  t: TFunction,
): z.ZodType<CoachProfileInput, CoachProfileValues> {
  const experienceError = t("coachProfile.editor.experienceInvalid", { max: MAX_EXPERIENCE_YEARS });

  return createCoachNameSchema(t).extend({
    sports: z.array(z.enum(SPORTS)).min(1, t("coachProfile.editor.sportsRequired")),
    experienceYears: z
      .string()
      .transform(parseWholeNumber)
      .pipe(z.number(experienceError).max(MAX_EXPERIENCE_YEARS, experienceError)),
    bio: createTextSchema(t, { max: MAX_BIO_LENGTH }),
    whatsapp: createWhatsappSchema(t),
  });
}
