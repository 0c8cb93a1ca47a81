import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { PickerButton } from "@/components/ui/PickerButton";
import { Sheet } from "@/components/ui/Sheet";
import { SheetLayout } from "@/components/ui/SheetLayout";
import { Row } from "@/components/ui/Stack";
import { MINUTES_PER_DAY } from "@/domain/cairo-time";
import { groupTimesByDayPeriod, TIME_FILTER_STEP_MIN } from "@/domain/time-filter";
import { useFormatters } from "@/i18n/use-formatters";
import type { FilterInputProps } from "./FilterChips";

export function TimeRangeFields({ filters, onChange }: FilterInputProps): ReactNode {
  const { t } = useTranslation();
  const { rangeStartMin, rangeEndMin } = filters;

  function changeStart(startMin: number | null): void {
    const isEndStillLater = startMin === null || rangeEndMin === null || startMin < rangeEndMin;
    onChange({ rangeStartMin: startMin, rangeEndMin: isEndStillLater ? rangeEndMin : null });
  }

  return (
    <Row gap="sm" align="stretch">
      <TimeField
        label={t("explore.filters.from")}
        value={rangeStartMin}
        earliestMin={0}
        latestMin={MINUTES_PER_DAY - TIME_FILTER_STEP_MIN}
        onChange={changeStart}
      />
      <TimeField
        label={t("explore.filters.to")}
        value={rangeEndMin}
        earliestMin={(rangeStartMin ?? 0) + TIME_FILTER_STEP_MIN}
        latestMin={MINUTES_PER_DAY}
        onChange={(endMin) => onChange({ rangeEndMin: endMin })}
      />
    </Row>
  );
}

interface TimeFieldProps {
  label: string;
  value: number | null;
  earliestMin: number;
  latestMin: number;
  onChange: (minuteOfDay: number | null) => void;
}

function TimeField({ label, value, earliestMin, latestMin, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function describeTime(minuteOfDay: number | null): string {
    return minuteOfDay === null ? t("explore.filters.anyTime") : formatTime(minuteOfDay);
  }

  function renderChip(minuteOfDay: number | null): ReactNode {
    return (
      <Chip
        key={minuteOfDay}
        role="radio"
        isGridCell={minuteOfDay !== null}
        label={describeTime(minuteOfDay)}
        isSelected={minuteOfDay === value}
        onPress={() => {
          setIsOpen(false);
          onChange(minuteOfDay);
        }}
      />
    );
  }

  return (
    <>
      <PickerButton
        fill
        label={label}
        valueText={describeTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetLayout title={label}>
            <ChipGroup>{renderChip(null)}</ChipGroup>
            {groupTimesByDayPeriod(earliestMin, latestMin).map(({ dayPeriod, times }) => (
              <Field key={dayPeriod} label={t(`explore.filters.dayPeriods.${dayPeriod}`)}>
                <ChipGroup>{times.map(renderChip)}</ChipGroup>
              </Field>
            ))}
          </SheetLayout>
        </Sheet>
      )}
    </>
  );
}
