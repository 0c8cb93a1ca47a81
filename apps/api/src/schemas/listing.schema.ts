import { z } from "@hono/zod-openapi";
import { GYM_STATUSES } from "../domain/enums.js";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../domain/limits.js";
import { PUBLISHING_REQUIREMENTS } from "../domain/listing.js";
import { createPageSchema, sportSchema } from "./common.schema.js";
import { districtIdSchema, governorateIdSchema } from "./governorate.schema.js";
import { gymSchema } from "./gym.schema.js";
import { decimalInput } from "./number.schema.js";
import { publicLine, publicText } from "./text.schema.js";
import { whatsappNumberSchema } from "./whatsapp-number.schema.js";

const gymStatusSchema = z.enum(GYM_STATUSES).openapi("GymStatus");

/** A gym as its owner sees it. */
export const listingSchema = z
  .object({
    ...gymSchema.shape,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    whatsapp: z.string().nullable(),
    status: gymStatusSchema,
    suspensionReason: z
      .string()
      .nullable()
      .openapi({ description: "Set while a moderator's suspension overrides `status`." }),
    missingRequirements: z
      .array(z.enum(PUBLISHING_REQUIREMENTS).openapi("PublishingRequirement"))
      .openapi({ description: "Empty when the gym is complete enough to publish." }),
    isTimetableConfirmationDue: z.boolean(),
    pendingInvitationCount: z.int(),
  })
  .openapi("Listing");
export type Listing = z.infer<typeof listingSchema>;

export const listingPageSchema = createPageSchema(listingSchema).openapi("ListingPage");

const optionalGymFieldsSchema = z
  .object({
    name: publicLine(TEXT_LENGTHS.gymName),
    description: publicText(TEXT_LENGTHS.gymDescription),
    sports: z.array(sportSchema).overwrite((sports) => [...new Set(sports)]),
    governorate: governorateIdSchema,
    district: districtIdSchema,
    address: publicLine(TEXT_LENGTHS.gymAddress),
    lat: decimalInput(NUMBER_RANGES.lat),
    lng: decimalInput(NUMBER_RANGES.lng),
    whatsapp: whatsappNumberSchema.nullable(),
  })
  .partial();

export const gymInputSchema = optionalGymFieldsSchema
  .required({ name: true, governorate: true, district: true })
  .openapi("GymInput");
export type GymInput = z.infer<typeof gymInputSchema>;

export const gymChangesSchema = z
  .object({ ...optionalGymFieldsSchema.shape, status: gymStatusSchema.optional() })
  .openapi("GymChanges");
export type GymChanges = z.infer<typeof gymChangesSchema>;

export const gymDeletionSchema = z
  .object({ confirmation: z.literal("DELETE") })
  .openapi("GymDeletion");

export const pinSuggestionSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    precision: z
      .enum(["address", "district", "governorate"])
      .openapi({ description: "Unless it is `address`, the owner must move the pin." }),
  })
  .openapi("PinSuggestion");
export type PinSuggestion = z.infer<typeof pinSuggestionSchema>;
