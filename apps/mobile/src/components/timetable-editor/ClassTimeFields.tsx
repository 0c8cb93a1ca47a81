import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/ui/Field";
import { Row } from "@/components/ui/Stack";
import { useDependencies } from "@/context/dependencies-context";
import { MINUTES_PER_DAY } from "@/domain/cairo-time";
import { moveTimeRange } from "@/domain/class-draft";
import type { ClassFormValues } from "@/domain/forms/class-form";
import { useFormatters } from "@/i18n/use-formatters";
import { PickerField } from "./PickerField";

/** The start and end of the enclosing class form. */
export function ClassTimeFields(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { TimePicker } = useDependencies().dateTimePickers;
  const { control, trigger } = useFormContext<ClassFormValues>();
  const { field: start } = useController({ control, name: "startMin" });
  const { field: end, fieldState } = useController({ control, name: "endMin" });

  function changeStart(startMin: number): void {
    // The end follows the start only until the owner has chosen it.
    if (!fieldState.isTouched) {
      end.onChange(moveTimeRange({ startMin: start.value, endMin: end.value }, startMin).endMin);
    }
    start.onChange(startMin);
    void trigger("endMin");
  }

  function changeEnd(minuteOfDay: number): void {
    // The picker has no 24:00.
    end.onChange(minuteOfDay === 0 ? MINUTES_PER_DAY : minuteOfDay);
    end.onBlur();
    void trigger("endMin");
  }

  return (
    <Field error={fieldState.error?.message}>
      <Row gap="sm">
        <PickerField
          label={t("timetableEditor.classForm.start")}
          valueText={formatTime(start.value)}
          value={start.value}
          onChange={changeStart}
          renderPicker={(props) => <TimePicker {...props} />}
        />
        <PickerField
          label={t("timetableEditor.classForm.end")}
          valueText={formatTime(end.value)}
          value={end.value % MINUTES_PER_DAY}
          isInvalid={fieldState.invalid}
          onChange={changeEnd}
          renderPicker={(props) => <TimePicker {...props} />}
        />
      </Row>
    </Field>
  );
}
