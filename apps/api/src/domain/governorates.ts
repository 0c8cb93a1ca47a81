import type { Locale } from "./enums.js";
import governorates from "./governorates.json" with { type: "json" };

interface District {
  /** Unique across Egypt, so a district id alone identifies its governorate. */
  id: string;
  nameEn: string;
  nameAr: string;
}

interface Governorate {
  id: string;
  nameEn: string;
  nameAr: string;
  /** `lat` and `lng` are the coordinates of the governorate's main city. */
  lat: number;
  lng: number;
  districts: District[];
}

/**
 * In display order: the largest urban areas first, and "Other" last in each governorate.
 * Gym rows store the ids, so renaming or removing an id requires a migration.
 */
export const GOVERNORATES: readonly Governorate[] = governorates;

interface AreaIds {
  governorate: string;
  district: string;
}

/** Resolves a gym's two ids. Returns undefined when the district is not in the governorate. */
export function findArea(
  ids: AreaIds,
): { governorate: Governorate; district: District } | undefined {
  const governorate = GOVERNORATES.find(({ id }) => id === ids.governorate);
  const district = governorate?.districts.find(({ id }) => id === ids.district);
  return governorate && district && { governorate, district };
}

/** The district's name, unless it is "Other", and the governorate's. */
export function getAreaNames(ids: AreaIds, locale: Locale): string[] {
  const area = findArea(ids);
  return (area ? [area.district, area.governorate] : [])
    .filter(({ id }) => id !== `${ids.governorate}-other`)
    .map(({ nameAr, nameEn }) => (locale === "ar" ? nameAr : nameEn));
}
