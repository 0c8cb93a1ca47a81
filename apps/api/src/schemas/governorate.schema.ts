import { z } from "@hono/zod-openapi";
import { GOVERNORATES } from "../domain/governorates.js";
import { createPageSchema } from "./common.schema.js";

const GOVERNORATE_IDS = new Set(GOVERNORATES.map(({ id }) => id));
const DISTRICT_IDS = new Set(
  GOVERNORATES.flatMap(({ districts }) => districts).map(({ id }) => id),
);

// These are not enums in the OpenAPI document, so that adding an area changes no client's types.
export const governorateIdSchema = z
  .string()
  .refine((id) => GOVERNORATE_IDS.has(id))
  .openapi({ example: "giza" });
export const districtIdSchema = z
  .string()
  .refine((id) => DISTRICT_IDS.has(id))
  .openapi({ example: "dokki" });

const areaFields = { id: z.string(), nameEn: z.string(), nameAr: z.string() };

const governorateSchema = z
  .object({
    ...areaFields,
    lat: z.number(),
    lng: z.number(),
    districts: z.array(z.object(areaFields).openapi("District")),
  })
  .openapi("Governorate");

export const governoratePageSchema = createPageSchema(governorateSchema).openapi("GovernoratePage");
