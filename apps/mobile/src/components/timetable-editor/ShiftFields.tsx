import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import type { ShiftValues } from "@/domain/forms/timetable-forms";
import { clampShift, crossesMidnight, groupClassSessions } from "@/domain/timetable-shift";
import { useFormatters } from "@/i18n/use-formatters";
import type { ClassSession } from "@/types/api.generated";
import { ShiftPreviewRow } from "./ShiftPreviewRow";

const SHIFT_STEP_MIN = 15;
const PRESET_HOURS = [-2, -1, 1, 2, 3];

interface ShiftFieldsProps {
  label: string;
  classSessions: readonly ClassSession[];
}

/** The `shiftMin` of the enclosing form, and what it does to `classSessions`. */
export function ShiftFields({ label, classSessions }: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatList } = useFormatters();
  const { field, fieldState } = useController<ShiftValues, "shiftMin">({ name: "shiftMin" });
  const { value: shiftMin, onChange } = field;

  const groups = groupClassSessions(classSessions);
  const crossingGroups = groups.filter((group) => crossesMidnight(group, shiftMin));
  const clampedShiftMin = clampShift(groups, shiftMin);

  function describeShift(minuteCount: number): string {
    if (minuteCount === 0) return t("timetableEditor.shift.none");
    const duration = formatDuration(Math.abs(minuteCount));
    return t(`timetableEditor.shift.${minuteCount > 0 ? "later" : "earlier"}`, { duration });
  }

  return (
    <>
      <Field label={label} error={fieldState.error?.message}>
        <Row gap="sm">
          <IconButton
            icon="remove"
            label={describeShift(-SHIFT_STEP_MIN)}
            onPress={() => onChange(shiftMin - SHIFT_STEP_MIN)}
          />
          <Column fill>
            <Text aria-live="polite" variant="section" align="center">
              {describeShift(shiftMin)}
            </Text>
          </Column>
          <IconButton
            icon="add"
            label={describeShift(SHIFT_STEP_MIN)}
            onPress={() => onChange(shiftMin + SHIFT_STEP_MIN)}
          />
        </Row>
        <SegmentedControl
          label={label}
          options={PRESET_HOURS.map((hours) => ({
            value: hours * 60,
            label: `${hours > 0 ? "+" : "−"}${formatDuration(Math.abs(hours) * 60)}`,
          }))}
          value={shiftMin}
          onChange={onChange}
        />
      </Field>
      {crossingGroups.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t("timetableEditor.shift.crossingTitle")}
          message={t("timetableEditor.shift.crossingMessage", {
            titles: formatList([...new Set(crossingGroups.map(({ title }) => title))]),
          })}
        >
          <Button
            variant="outlined"
            size="small"
            label={t("timetableEditor.shift.useLimit", { shift: describeShift(clampedShiftMin) })}
            onPress={() => onChange(clampedShiftMin)}
          />
        </Notice>
      )}
      <Field
        label={t("timetableEditor.shift.preview")}
        hint={t("timetableEditor.shift.previewHint")}
      >
        {groups.map((group) => (
          <ShiftPreviewRow key={group.key} group={group} shiftMin={shiftMin} />
        ))}
      </Field>
    </>
  );
}
