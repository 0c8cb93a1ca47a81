import { useTranslation } from "react-i18next";
import { getLocalizedName, type Area } from "@/domain/area";
import { searchAreas } from "@/domain/area-search";
import { useLanguage } from "@/i18n/use-language";
import type { District, Governorate } from "@/types/api.generated";
import { useGovernorates } from "./use-governorates";

interface AreaOption {
  area: Area;
  label: string;
  description?: string;
}

interface AreaOptionsInput {
  query: string;
  /** The governorate whose districts are listed, or null for the list of governorates. */
  parentId: string | null;
  includesWholeArea: boolean;
}

/** The rows of the area picker: search matches, one governorate's districts, or the governorates. */
export function useAreaOptions({
  query,
  parentId,
  includesWholeArea,
}: AreaOptionsInput): AreaOption[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const governorates = useGovernorates().data ?? [];

  function createOption(governorate: Governorate, district: District | null): AreaOption {
    return {
      area: { governorate: governorate.id, district: district?.id ?? null },
      label: getLocalizedName(district ?? governorate, language),
    };
  }

  if (query.trim() !== "") {
    return searchAreas(governorates, query).map(({ governorate, district }) => ({
      ...createOption(governorate, district),
      description: district
        ? getLocalizedName(governorate, language)
        : t("explore.area.governorate"),
    }));
  }

  const parent = governorates.find(({ id }) => id === parentId);
  const options = parent
    ? parent.districts.map((district) => createOption(parent, district))
    : governorates.map((governorate) => createOption(governorate, null));
  if (!includesWholeArea) return options;

  const label = parent
    ? t("explore.area.allOf", { name: getLocalizedName(parent, language) })
    : t("explore.area.allOfEgypt");
  return [{ area: { governorate: parentId, district: null }, label }, ...options];
}
