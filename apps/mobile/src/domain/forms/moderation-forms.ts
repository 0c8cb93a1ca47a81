import type { TFunction } from "i18next";
import { z } from "zod";
import type { BanInput, ReportReason } from "@/types/api.generated";
import { createTextSchema } from "./field-schemas";

export const REPORT_REASONS = ["spam", "abuse", "fake", "wrong_information", "other"] as const;
export const MAX_DETAILS_LENGTH = 1000;
export const MAX_REASON_LENGTH = 500;

interface ReportValues {
  reason: ReportReason;
  details: string;
}

export function createReportSchema(t: TFunction): z.ZodType<ReportValues, ReportValues> {
  return z.object({
    reason: z.enum(REPORT_REASONS, t("moderation.report.reasonRequired")),
    details: createTextSchema(t, { max: MAX_DETAILS_LENGTH }),
  });
}

export function createSanctionSchema(
  t: TFunction,
): z.ZodType<Required<BanInput>, Required<BanInput>> {
  return z.object({
    reason: createTextSchema(t, { max: MAX_REASON_LENGTH }, t("moderation.reasonRequired")),
    shouldRemoveContent: z.boolean(),
  });
}
