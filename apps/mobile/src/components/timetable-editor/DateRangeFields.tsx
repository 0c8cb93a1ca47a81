import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Stack";
import { useCurrentTime } from "@/context/CurrentTimeProvider";
import { useDependencies } from "@/context/dependencies-context";
import { addDays, countDaysBetween, getDayOfWeek, getYear } from "@/domain/calendar-date";
import { countDays, type DateRange } from "@/domain/timetable-dates";
import { useFormatters } from "@/i18n/use-formatters";
import { PickerField } from "./PickerField";

/** The `startDate` and `endDate` of the enclosing form. */
export function DateRangeFields(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const { DatePicker } = useDependencies().dateTimePickers;
  const today = useCurrentTime().now.date;
  const { control, trigger } = useFormContext<DateRange>();
  const { field: start, fieldState: startState } = useController({ control, name: "startDate" });
  const { field: end, fieldState: endState } = useController({ control, name: "endDate" });

  function changeStart(startDate: string): void {
    // The end follows the start only until the owner has chosen it.
    if (!endState.isTouched)
      end.onChange(addDays(end.value, countDaysBetween(start.value, startDate)));
    start.onChange(startDate);
    void trigger("endDate");
  }

  function changeEnd(endDate: string): void {
    end.onChange(endDate);
    end.onBlur();
    void trigger("endDate");
  }

  return (
    <Field
      label={t("timetableEditor.dates.label")}
      hint={t("timetableEditor.dates.description", {
        count: countDays({ startDate: start.value, endDate: end.value }),
        day: formatWeekday(getDayOfWeek(start.value)),
        date: formatDate(start.value),
        year: getYear(start.value),
      })}
      error={(startState.error ?? endState.error)?.message}
    >
      <Row gap="sm">
        <PickerField
          label={t("timetableEditor.dates.firstDay")}
          valueText={formatDate(start.value)}
          value={start.value}
          isInvalid={startState.invalid}
          onChange={changeStart}
          renderPicker={(props) => (
            <DatePicker {...props} minimumDate={start.value < today ? undefined : today} />
          )}
        />
        <PickerField
          label={t("timetableEditor.dates.lastDay")}
          valueText={formatDate(end.value)}
          value={end.value < start.value ? start.value : end.value}
          isInvalid={endState.invalid}
          onChange={changeEnd}
          renderPicker={(props) => <DatePicker {...props} minimumDate={start.value} />}
        />
      </Row>
    </Field>
  );
}
