import { type ReactNode, useState } from "react";
import type { DatePickerProps } from "@/adapters/date-time-pickers";
import { PickerSheet } from "@/adapters/PickerSheet";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { addDays, DAYS_OF_WEEK, getDayOfWeek } from "@/domain/calendar-date";
import { useFormatters } from "@/i18n/use-formatters";
import { SIZE } from "@/theme/metrics";
import { PickerCell } from "./PickerCell";
import { PickerGrid } from "./PickerGrid";

/** Six weeks hold any month, so the sheet keeps its height. */
const CELL_COUNT = 42;

interface CalendarProps {
  value: string;
  minimumDate?: string;
  onChange: (value: string) => void;
}

function Calendar({ value, minimumDate = "", onChange }: CalendarProps): ReactNode {
  const { formatMonth, formatShortWeekday } = useFormatters();
  const [month, setMonth] = useState(value.slice(0, 7));
  const firstDate = `${month}-01`;
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(firstDate, index - getDayOfWeek(firstDate)),
  );

  function renderDay(date: string): ReactNode {
    const dayOfMonth = Number(date.slice(8));
    return date < minimumDate ? (
      <Text color="secondaryText" align="center">
        {dayOfMonth}
      </Text>
    ) : (
      <PickerCell
        label={date}
        text={dayOfMonth}
        isSelected={date === value}
        onPress={() => onChange(date)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={firstDate <= minimumDate}
          onPress={() => setMonth(addDays(firstDate, -1).slice(0, 7))}
        />
        <Text variant="cardTitle">{formatMonth(month)}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(addDays(firstDate, 31).slice(0, 7))}
        />
      </Row>
      <PickerGrid columnCount={7}>
        {DAYS_OF_WEEK.map((dayOfWeek) => (
          <Text key={dayOfWeek} variant="caption" color="secondaryText" align="center">
            {formatShortWeekday(dayOfWeek)}
          </Text>
        ))}
        {dates.map((date) => (
          <Column key={date} justify="center" style={{ height: SIZE.touchTarget }}>
            {date.startsWith(month) && renderDay(date)}
          </Column>
        ))}
      </PickerGrid>
    </Column>
  );
}

export function FakeDatePicker({ value, minimumDate = "", ...props }: DatePickerProps): ReactNode {
  return (
    <PickerSheet {...props} value={value < minimumDate ? minimumDate : value}>
      {(date, setDate) => <Calendar value={date} minimumDate={minimumDate} onChange={setDate} />}
    </PickerSheet>
  );
}
