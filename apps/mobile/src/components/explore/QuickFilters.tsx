import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActiveFilterChips, AudienceChips, SportChips } from "@/components/filters/FilterChips";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { useActiveFilters } from "@/hooks/filters/use-active-filters";
import { useFilters } from "@/hooks/filters/use-filters";
import { useNearMe } from "@/hooks/filters/use-near-me";

/** The filters that have neither a chip of their own here nor a line in the header. */
const SHEET_ONLY_FILTER_KINDS = ["day", "time", "level"];

export function QuickFilters(): ReactNode {
  const { t } = useTranslation();
  const { filters, updateFilters } = useFilters();
  const { isOn, isLocating, toggleNearMe } = useNearMe();
  const sheetOnlyFilters = useActiveFilters().filter(({ kind }) =>
    SHEET_ONLY_FILTER_KINDS.includes(kind),
  );

  return (
    <ChipRow>
      <Chip
        icon={isOn ? "navigate" : "navigate-outline"}
        label={t(isLocating && !isOn ? "explore.locating" : "explore.nearMe")}
        isSelected={isOn}
        onPress={toggleNearMe}
      />
      <ActiveFilterChips activeFilters={sheetOnlyFilters} />
      <AudienceChips filters={filters} onChange={updateFilters} />
      <SportChips filters={filters} onChange={updateFilters} />
    </ChipRow>
  );
}
