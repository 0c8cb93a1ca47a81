import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { createPageSchema, idSchema, instantSchema, nullablePhotoSchema } from "./common.schema.js";
import { gymSummarySchema } from "./gym.schema.js";
import { reportReasonSchema, reportTargetTypeSchema } from "./report.schema.js";
import { plainText } from "./text.schema.js";

const reasonSchema = plainText(TEXT_LENGTHS.moderationReason);

const reportedContentSchema = z
  .object({
    author: z.object({
      id: idSchema,
      displayName: z.string().nullable(),
      isBanned: z.boolean(),
      isModerator: z.boolean(),
    }),
    gym: z
      .object({ id: idSchema, name: z.string(), isPublic: z.boolean(), isSuspended: z.boolean() })
      .nullable(),
    coach: z.object({ id: idSchema, name: z.string() }).nullable(),
    paragraphs: z.array(z.string()),
    whatsapp: z.string().nullable(),
    rating: z.int().nullable(),
    photo: nullablePhotoSchema,
    reviewText: z.string().nullable().openapi({ description: "The review that a reply answers." }),
    contentHash: z.string(),
  })
  .openapi("ReportedContent");
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const reportSchema = z
  .object({
    id: idSchema,
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
    details: z.string().nullable(),
    createdAt: instantSchema,
    content: z
      .union([reportedContentSchema, z.null()])
      .openapi({ description: "The current content, or null when it was deleted." }),
    hasContentChanged: z.boolean(),
  })
  .openapi("Report");
export type Report = z.infer<typeof reportSchema>;

export const reportPageSchema = createPageSchema(reportSchema).openapi("ReportPage");

export const contentRemovalSchema = z
  .object({
    contentHash: z.string().openapi({ description: "Of the content that the moderator saw." }),
  })
  .openapi("ContentRemoval");

export const suspensionInputSchema = z.object({ reason: reasonSchema }).openapi("SuspensionInput");

const suspendedGymSchema = z
  .object({
    ...gymSummarySchema.shape,
    reason: z.string(),
    suspendedAt: instantSchema,
    isOwnerBanned: z.boolean(),
  })
  .openapi("SuspendedGym");
export type SuspendedGym = z.infer<typeof suspendedGymSchema>;

export const suspendedGymPageSchema =
  createPageSchema(suspendedGymSchema).openapi("SuspendedGymPage");

export const banInputSchema = z
  .object({
    reason: reasonSchema,
    shouldRemoveContent: z
      .boolean()
      .default(false)
      .openapi({ description: "Also deletes the user's reviews and coach profile." }),
  })
  .openapi("BanInput");
export type BanInput = z.infer<typeof banInputSchema>;

const bannedUserSchema = z
  .object({
    id: idSchema,
    displayName: z.string().nullable(),
    reason: z.string().nullable(),
    bannedAt: instantSchema,
  })
  .openapi("BannedUser");
export type BannedUser = z.infer<typeof bannedUserSchema>;

export const bannedUserPageSchema = createPageSchema(bannedUserSchema).openapi("BannedUserPage");
