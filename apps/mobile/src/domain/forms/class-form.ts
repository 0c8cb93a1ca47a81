import type { TFunction } from "i18next";
import { z } from "zod";
import type { ClassDraft } from "@/domain/class-draft";
import { LEVELS, SPORTS } from "@/domain/sports";
import { cleanText, parseWholeNumber } from "@/domain/typed-input";
import { createTextSchema } from "./field-schemas";

const MAX_TITLE_LENGTH = 80;
const MAX_PRICE_EGP = 1_000_000;

export type ClassFormValues = Omit<ClassDraft, "priceEgp"> & { priceEgp: string };

export function createClassSchema(t: TFunction): z.ZodType<ClassDraft, ClassFormValues> {
  return z
    .object({
      title: createTextSchema(
        t,
        { max: MAX_TITLE_LENGTH },
        t("timetableEditor.classForm.titleRequired"),
      ),
      sport: z.enum(SPORTS),
      level: z.enum(LEVELS),
      daysOfWeek: z.array(z.number()).min(1, t("timetableEditor.classForm.daysRequired")),
      startMin: z.number(),
      endMin: z.number(),
      coachId: z.string().nullable(),
      priceEgp: z
        .string()
        .overwrite(cleanText)
        .refine(
          (text) => text === "" || parseWholeNumber(text) !== null,
          t("timetableEditor.classForm.priceInvalid"),
        )
        .refine(
          (text) => (parseWholeNumber(text) ?? 0) <= MAX_PRICE_EGP,
          t("timetableEditor.classForm.priceTooHigh", { max: MAX_PRICE_EGP }),
        ),
      priceUnit: z.enum(["class", "month"]),
      isWomenOnly: z.boolean(),
      isForKids: z.boolean(),
    })
    .refine(({ startMin, endMin }) => endMin > startMin, {
      path: ["endMin"],
      message: t("timetableEditor.errors.end_not_after_start"),
    })
    .transform((values) => ({ ...values, priceEgp: parseWholeNumber(values.priceEgp) }));
}
