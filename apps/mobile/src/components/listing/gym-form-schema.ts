import type { TFunction } from "i18next";
import { z } from "zod";
import type { Area } from "@/domain/area";
import { SPORTS } from "@/domain/sports";
import { cleanText } from "@/domain/typed-input";
import { formatWhatsappNumber } from "@/domain/whatsapp-number";
import type { GymInput, Listing, Sport } from "@/types/api.generated";
import { createWhatsappSchema } from "./WhatsappField";

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 80;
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
  function createTextSchema(max: number): z.ZodString {
    return z.string().overwrite(cleanText).max(max, t("common.errors.too_long", { max }));
  }

  const areaSchema = z.custom<Area>().transform(({ governorate, district }, context) => {
    if (governorate !== null && district !== null) return { governorate, district };
    context.addIssue(t("listing.editor.areaRequired"));
    return z.NEVER;
  });

  return z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH)
        .nonempty(t("listing.editor.nameRequired"))
        .min(MIN_NAME_LENGTH, t("common.errors.too_short", { min: MIN_NAME_LENGTH })),
      sports: z.array(z.enum(SPORTS)),
      area: areaSchema,
      address: createTextSchema(MAX_ADDRESS_LENGTH),
      whatsapp: createWhatsappSchema(t),
      description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    })
    .transform(({ area, ...fields }) => ({ ...fields, ...area }));
}
