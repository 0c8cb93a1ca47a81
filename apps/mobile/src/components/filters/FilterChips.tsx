import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, RemovableChip } from "@/components/ui/Chip";
import { toggleSport, type GymFilters } from "@/domain/gym-filters";
import { LEVELS, SPORTS } from "@/domain/sports";
import type { ActiveFilter } from "@/hooks/filters/use-active-filters";

export interface FilterInputProps {
  filters: GymFilters;
  onChange: (changes: Partial<GymFilters>) => void;
}

export function SportChips({ filters, onChange }: FilterInputProps): ReactNode {
  const { t } = useTranslation();
  return SPORTS.map((sport) => (
    <Chip
      key={sport}
      label={t(`common.sports.${sport}`)}
      isSelected={filters.sports.includes(sport)}
      onPress={() => onChange(toggleSport(filters, sport))}
    />
  ));
}

export function LevelChips({ filters, onChange }: FilterInputProps): ReactNode {
  const { t } = useTranslation();
  return LEVELS.map((level) => (
    <Chip
      key={level}
      label={t(`common.levels.${level}`)}
      isSelected={filters.level === level}
      onPress={() => onChange({ level: filters.level === level ? null : level })}
    />
  ));
}

export function AudienceChips({ filters, onChange }: FilterInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        label={t("common.womenOnly")}
        isSelected={filters.isWomenOnly}
        onPress={() => onChange({ isWomenOnly: !filters.isWomenOnly })}
      />
      <Chip
        label={t("common.forKids")}
        isSelected={filters.isForKids}
        onPress={() => onChange({ isForKids: !filters.isForKids })}
      />
    </>
  );
}

export function ActiveFilterChips({ activeFilters }: { activeFilters: ActiveFilter[] }): ReactNode {
  const { t } = useTranslation();
  return activeFilters.map(({ label, removeFilter }) => (
    <RemovableChip
      key={label}
      label={label}
      accessibilityLabel={t("explore.filters.remove", { name: label })}
      onRemove={removeFilter}
    />
  ));
}
