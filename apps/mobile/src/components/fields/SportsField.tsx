import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Field, type FieldProps } from "@/components/ui/Field";
import { SPORTS } from "@/domain/sports";
import type { Sport } from "@/types/api.generated";

interface SportsFieldProps extends FieldProps {
  /** In the order of selection. */
  value: readonly Sport[];
  onChange: (sports: Sport[]) => void;
}

export function SportsField({ value, onChange, ...fieldProps }: SportsFieldProps): ReactNode {
  const { t } = useTranslation();

  function toggleSport(sport: Sport): void {
    onChange(value.includes(sport) ? value.filter((other) => other !== sport) : [...value, sport]);
  }

  return (
    <Field label={t("listing.editor.sports")} {...fieldProps}>
      <ChipGroup>
        {SPORTS.map((sport) => (
          <Chip
            key={sport}
            label={t(`common.sports.${sport}`)}
            isSelected={value.includes(sport)}
            onPress={() => toggleSport(sport)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
