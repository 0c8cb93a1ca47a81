import { z } from "@hono/zod-openapi";
import { NUMBER_RANGES, TEXT_LENGTHS } from "../domain/limits.js";
import { levelSchema, pageQuerySchema, sportSchema } from "./common.schema.js";
import { districtIdSchema, governorateIdSchema } from "./governorate.schema.js";
import { decimalInput, integerInput } from "./number.schema.js";
import { plainText } from "./text.schema.js";

export const switchSchema = z
  .stringbool({ truthy: ["true"], falsy: ["false"] })
  .openapi({ type: "boolean", description: "`false` is the same as no value." });

export const gymFiltersSchema = z
  .object({
    // A parameter that occurs once arrives as a string.
    sport: z.preprocess((value) => [value].flat(), z.array(sportSchema)).optional(),
    governorate: governorateIdSchema.optional(),
    district: districtIdSchema.optional(),
    dayOfWeek: integerInput(NUMBER_RANGES.dayOfWeek).optional(),
    rangeStartMin: integerInput(NUMBER_RANGES.startMin).optional(),
    rangeEndMin: integerInput(NUMBER_RANGES.endMin).optional(),
    level: levelSchema.optional(),
    isWomenOnly: switchSchema.optional(),
    isForKids: switchSchema.optional(),
    query: plainText(TEXT_LENGTHS.searchQuery).optional(),
  })
  .refine(({ rangeStartMin = 0, rangeEndMin = Infinity }) => rangeStartMin < rangeEndMin, {
    path: ["rangeEndMin"],
    params: { code: "end_not_after_start" },
  });
export type GymFilters = z.infer<typeof gymFiltersSchema>;

export const gymListQuerySchema = gymFiltersSchema
  .safeExtend({
    lat: decimalInput(NUMBER_RANGES.lat).optional(),
    lng: decimalInput(NUMBER_RANGES.lng).optional(),
    ...pageQuerySchema.shape,
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, { path: ["lat"] })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, { path: ["lng"] });
export type GymListQuery = z.infer<typeof gymListQuerySchema>;
