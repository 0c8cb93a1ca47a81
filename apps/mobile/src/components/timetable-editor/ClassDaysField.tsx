import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DaySelector } from "@/components/ui/DaySelector";
import { Field } from "@/components/ui/Field";
import type { ClassFormValues } from "@/domain/forms/class-form";

/** The days of the enclosing class form. A saved class has exactly one. */
export function ClassDaysField({ isSingleDay = false }: { isSingleDay?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ClassFormValues, "daysOfWeek">({
    name: "daysOfWeek",
  });

  function selectDay(dayOfWeek: number): void {
    const otherDays = field.value.filter((day) => day !== dayOfWeek);
    if (isSingleDay) field.onChange([dayOfWeek]);
    else if (field.value.includes(dayOfWeek)) field.onChange(otherDays);
    else field.onChange([...otherDays, dayOfWeek].sort());
  }

  return (
    <Field
      label={t(isSingleDay ? "timetableEditor.classForm.day" : "common.days")}
      error={fieldState.error?.message}
    >
      <DaySelector
        role={isSingleDay ? "radio" : "checkbox"}
        selectedDays={field.value}
        onPressDay={selectDay}
      />
    </Field>
  );
}
