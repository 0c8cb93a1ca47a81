import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AreaFields } from "@/components/area/AreaFields";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/Chip";
import { DaySelector } from "@/components/ui/DaySelector";
import { Field } from "@/components/ui/Field";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { EMPTY_FILTERS, type GymFilters } from "@/domain/gym-filters";
import { useFilters } from "@/hooks/filters/use-filters";
import { useGymList } from "@/hooks/gym/use-gyms";
import { useFormatters } from "@/i18n/use-formatters";
import { useStoreSelector } from "@/store/use-store-selector";
import { AudienceChips, LevelChips, SportChips } from "./FilterChips";
import { TimeRangeFields } from "./TimeRangeFields";

interface FiltersFormProps {
  /** The search text, which the count on Apply also respects. */
  query: string;
  onApplied: () => void;
}

export function FiltersForm({ query, onApplied }: FiltersFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatters();
  const { filters, updateFilters } = useFilters();
  const [draft, setDraft] = useState(filters);
  const changeDraft = (changes: Partial<GymFilters>): void => setDraft({ ...draft, ...changes });

  // The count comes with the list's first page, so the list is ready when the user applies.
  const position = useStoreSelector((state) => state.filters.position);
  const count = useGymList({ filters: draft, position, query }).data?.pages[0]?.totalCount;
  const countText = count !== undefined && t("explore.gymCount", { count });

  return (
    <SheetLayout
      title={t("explore.filters.title")}
      headerAction={
        <Button
          variant="text"
          size="small"
          label={t("explore.filters.clear")}
          onPress={() => setDraft(EMPTY_FILTERS)}
        />
      }
      footer={
        <Button
          label={formatDetails([t("explore.filters.apply"), countText])}
          onPress={() => {
            updateFilters(draft);
            onApplied();
          }}
        />
      }
    >
      <Field label={t("explore.filters.sport")}>
        <ChipGroup>
          <SportChips filters={draft} onChange={changeDraft} />
        </ChipGroup>
      </Field>
      <AreaFields value={draft} onChange={changeDraft} />
      <Field label={t("explore.filters.dayAndTime")}>
        <DaySelector
          role="checkbox"
          selectedDays={draft.dayOfWeek === null ? [] : [draft.dayOfWeek]}
          onPressDay={(day) => changeDraft({ dayOfWeek: draft.dayOfWeek === day ? null : day })}
        />
        <TimeRangeFields filters={draft} onChange={changeDraft} />
      </Field>
      <Field label={t("explore.filters.level")}>
        <ChipGroup>
          <LevelChips filters={draft} onChange={changeDraft} />
        </ChipGroup>
      </Field>
      <Field label={t("explore.filters.audience")}>
        <ChipGroup>
          <AudienceChips filters={draft} onChange={changeDraft} />
        </ChipGroup>
      </Field>
    </SheetLayout>
  );
}
