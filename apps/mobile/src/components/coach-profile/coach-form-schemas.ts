import type { TFunction } from "i18next";
import { z } from "zod";
import { createWhatsappSchema } from "@/components/listing/WhatsappField";
import { SPORTS } from "@/domain/sports";
import { cleanText, parseWholeNumber } from "@/domain/typed-input";
import type { CoachProfileValues } from "@/hooks/coach-profile/use-coach-profile-draft";
import type { CoachProfileInput } from "@/types/api.generated";

const NAME_LENGTH = { min: 2, max: 80 };
const MAX_EXPERIENCE_YEARS = 60;
export const MAX_BIO_LENGTH = 1500;

export function createCoachNameSchema(t: TFunction): z.ZodObject<{ name: z.ZodString }> {
  return z.object({
    name: z
      .string()
      .overwrite(cleanText)
      .min(NAME_LENGTH.min, t("common.errors.too_short", NAME_LENGTH))
      .max(NAME_LENGTH.max, t("common.errors.too_long", NAME_LENGTH)),
  });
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
    bio: z
      .string()
      .overwrite(cleanText)
      .max(MAX_BIO_LENGTH, t("common.errors.too_long", { max: MAX_BIO_LENGTH })),
    whatsapp: createWhatsappSchema(t),
  });
}
