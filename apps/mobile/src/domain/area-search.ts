import type { District, Governorate } from "@/types/api.generated";
import { normalizeDigits } from "./typed-input";

const MAX_MATCH_COUNT = 30;

interface AreaMatch {
  governorate: Governorate;
  /** Null when the governorate itself matched. */
  district: District | null;
}

/**
 * Finds governorates and districts by either language's name, across Egypt: people look for Dokki
 * under Cairo. It runs on the device, so the picker also works offline.
 */
export function searchAreas(governorates: readonly Governorate[], query: string): AreaMatch[] {
  const terms = getNormalizedWords(query);
  function matchesQuery({ nameAr, nameEn }: District): boolean {
    const name = getNormalizedWords(`${nameAr} ${nameEn}`).join("");
    return terms.every((term) => name.includes(term));
  }

  const governorateMatches = governorates
    .filter(matchesQuery)
    .map((governorate) => ({ governorate, district: null }));
  const districtMatches = governorates.flatMap((governorate) =>
    governorate.districts.filter(matchesQuery).map((district) => ({ governorate, district })),
  );
  return [...governorateMatches, ...districtMatches].slice(0, MAX_MATCH_COUNT);
}

function getNormalizedWords(text: string): string[] {
  return normalizeDigits(text.normalize("NFD"))
    .toLowerCase()
    .split(/[\s-]+/)
    .map((word) => word.replace(/[^a-z0-9\u0621-\u063A\u0641-\u064A]/g, ""))
    .filter((word) => word !== "el" && word !== "al")
    .map(unifySpelling);
}

/** Makes Dokki equal Doqi, Mohandessin equal Mohandeseen, and الجيزة equal جيزه. */
function unifySpelling(word: string): string {
  return word
    .replace(/^ال/, "")
    .replace(/ة/g, "ه")
    .replace(/ى/g, "ي")
    .replace(/q/g, "k")
    .replace(/[ey]/g, "i")
    .replace(/u/g, "o")
    .replace(/([a-z])\1/g, "$1");
}
