import type { TFunction } from "i18next";
import { z } from "zod";
import type { Area } from "@/domain/area";
import { SPORTS } from "@/domain/sports";
import { formatWhatsappNumber } from "@/domain/whatsapp-number";
import type { GymInput, Listing, Sport } from "@/types/api.generated";
import { createTextSchema, createWhatsappSchema } from "./field-schemas";

const NAME_LENGTH = { min: 2, max: 80 };
const MAX_ADDRESS_LENGTH = 200;
export const MAX_DESCRIPTION_LENGTH = 2000;

interface GymFormValues {
  name: string;
  sports: Sport[];
  area: Area;
  address: string;
  whatsapp: string;
  description: string;
}

export function getGymFormValues(listing: Listing | undefined): GymFormValues {
  return {
    name: listing?.name ?? "",
    sports: listing?.sports ?? [],
    area: { governorate: listing?.governorate ?? null, district: listing?.district ?? null },
    address: listing?.address ?? "",
    whatsapp: formatWhatsappNumber(listing?.whatsapp ?? null),
    description: listing?.description ?? "",
  };
}

export function createGymSchema(t: TFunction): z.ZodType<GymInput, GymFormValues> {
  const areaSchema = z.custom<Area>().transform(({ governorate, district }, context) => {
    if (governorate !== null && district !== null) return { governorate, district };
    context.addIssue(t("listing.editor.areaRequired"));
    return z.NEVER;
  });

  return z
    .object({
      name: createTextSchema(t, NAME_LENGTH, t("listing.editor.nameRequired")),
      sports: z.array(z.enum(SPORTS)),
      area: areaSchema,
      address: createTextSchema(t, { max: MAX_ADDRESS_LENGTH }),
      whatsapp: createWhatsappSchema(t),
      description: createTextSchema(t, { max: MAX_DESCRIPTION_LENGTH }),
    })
    .transform(({ area, ...fields }) => ({ ...fields, ...area }));
}
