import type { District, Governorate } from "@/types/api.generated";
import type { Language } from "./language";

export interface Area {
  governorate: string | null;
  district: string | null;
}

export function getLocalizedName({ nameAr, nameEn }: District, language: Language): string {
  return language === "ar" ? nameAr : nameEn;
}

/** Returns the district's name, then the governorate's. "Other" and a repeated name are left out. */
export function getAreaNames(
  area: Area,
  governorates: readonly Governorate[],
  language: Language,
): string[] {
  const governorate = governorates.find(({ id }) => id === area.governorate);
  if (!governorate) return [];
  const district = governorate.districts.find(({ id }) => id === area.district);
  const isDistrictNamed = district !== undefined && district.id !== `${governorate.id}-other`;
  const regions = isDistrictNamed ? [district, governorate] : [governorate];
  return [...new Set(regions.map((region) => getLocalizedName(region, language)))];
}

/** Returns `address` followed by the area names that the owner did not write in it already. */
export function getAddressParts(address: string, areaNames: readonly string[]): string[] {
  const missingNames = areaNames.filter(
    (name) => !address.toLowerCase().includes(name.toLowerCase()),
  );
  return [address, ...missingNames].filter((part) => part !== "");
}
