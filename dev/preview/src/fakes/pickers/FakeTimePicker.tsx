import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TimePickerProps } from "@/adapters/date-time-pickers";
import { PickerSheet } from "@/adapters/PickerSheet";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { isolateLeftToRight } from "@/domain/text-script";
import { useFormatters } from "@/i18n/use-formatters";
import { PickerCell } from "./PickerCell";
import { PickerGrid } from "./PickerGrid";

const NOON_MIN = 720;
const HOURS = Array.from({ length: 12 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const DAY_PERIODS = [
  { name: "am", startMin: 0 },
  { name: "pm", startMin: NOON_MIN },
] as const;

interface TimeGridsProps {
  value: number;
  onChange: (value: number) => void;
}

function TimeGrids({ value, onChange }: TimeGridsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const periodStartMin = value < NOON_MIN ? 0 : NOON_MIN;
  const selectedHour = Math.floor((value - periodStartMin) / 60);
  const selectedMinute = value % 60;

  return (
    <Column gap="lg">
      <Text variant="title" align="center">
        {formatTime(value)}
      </Text>
      <PickerGrid columnCount={6}>
        {HOURS.map((hour) => (
          <PickerCell
            key={hour}
            label={`Hour ${hour || 12}`}
            text={hour || 12}
            isSelected={hour === selectedHour}
            onPress={() => onChange(periodStartMin + hour * 60 + selectedMinute)}
          />
        ))}
      </PickerGrid>
      <PickerGrid columnCount={6}>
        {MINUTES.map((minute) => (
          <PickerCell
            key={minute}
            label={`Minute ${minute}`}
            text={isolateLeftToRight(`:${String(minute).padStart(2, "0")}`)}
            isSelected={minute === selectedMinute}
            onPress={() => onChange(value - selectedMinute + minute)}
          />
        ))}
      </PickerGrid>
      <PickerGrid columnCount={2}>
        {DAY_PERIODS.map(({ name, startMin }) => (
          <PickerCell
            key={name}
            label={t(`formats.${name}`)}
            text={t(`formats.${name}`)}
            isSelected={startMin === periodStartMin}
            onPress={() => onChange(value - periodStartMin + startMin)}
          />
        ))}
      </PickerGrid>
    </Column>
  );
}

export function FakeTimePicker(props: TimePickerProps): ReactNode {
  return (
    <PickerSheet {...props}>
      {(value, setValue) => <TimeGrids value={value} onChange={setValue} />}
    </PickerSheet>
  );
}
