import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type {
  DatePickerProps,
  DateTimePickers,
  TimePickerProps,
} from "@/adapters/date-time-pickers";
import { AndroidPicker } from "./AndroidPicker";
import { IosPicker } from "./IosPicker";
import { MINUTE_INTERVAL, type NativePickerProps } from "./native-picker-props";

/** The pickers use the device's time zone. No zone changed its offset on this January day. */
function convertMinutesToDate(minutes: number): Date {
  return new Date(2024, 0, 15, 0, minutes);
}

/** Rounds down, because Android's keyboard input can ignore the minute interval. */
function convertDateToMinutes(date: Date): number {
  const minutes = date.getHours() * 60 + date.getMinutes();
  return minutes - (minutes % MINUTE_INTERVAL);
}

/** Uses noon, because Cairo's first day of summer time has no midnight. */
function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

function PlatformPicker(props: NativePickerProps): ReactNode {
  return Platform.OS === "android" ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function TimePicker({ value, onSelect, ...props }: TimePickerProps): ReactNode {
  return (
    <PlatformPicker
      {...props}
      mode="time"
      value={convertMinutesToDate(value)}
      onSelect={(date) => onSelect(convertDateToMinutes(date))}
    />
  );
}

function DatePicker({ value, minimumDate, onSelect, ...props }: DatePickerProps): ReactNode {
  // iOS displays `minimumDate` instead of an earlier value, but reports no change.
  const initialDate = minimumDate && value < minimumDate ? minimumDate : value;
  return (
    <PlatformPicker
      {...props}
      mode="date"
      value={parseCalendarDate(initialDate)}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      onSelect={(date) => onSelect(lightFormat(date, "yyyy-MM-dd"))}
    />
  );
}

export const nativeDateTimePickers: DateTimePickers = { TimePicker, DatePicker };
