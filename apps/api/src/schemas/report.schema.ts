import { z } from "@hono/zod-openapi";
import { REPORT_REASONS, REPORT_TARGET_TYPES } from "../domain/enums.js";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { idSchema } from "./common.schema.js";
import { plainText } from "./text.schema.js";

export const reportTargetTypeSchema = z.enum(REPORT_TARGET_TYPES).openapi("ReportTargetType");
export const reportReasonSchema = z.enum(REPORT_REASONS).openapi("ReportReason");

export const reportInputSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: idSchema.openapi({
      description: "For a reply, the `id` of the `Review` or `CoachReview` that holds it.",
    }),
    reason: reportReasonSchema,
    // Not `publicText`: a reporter may quote the slur that they report.
    details: plainText(TEXT_LENGTHS.reportDetails).optional(),
  })
  .openapi("ReportInput");
export type ReportInput = z.infer<typeof reportInputSchema>;

export const supportContactSchema = z.object({ email: z.string() }).openapi("SupportContact");
