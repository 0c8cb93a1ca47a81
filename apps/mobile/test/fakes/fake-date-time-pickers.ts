import type { DatePickerProps, TimePickerProps } from "@/adapters/date-time-pickers";
import { createRecordingComponent } from "./recording-component";

export function createFakeDateTimePickers() {
  const timePicker = createRecordingComponent<TimePickerProps>("time-picker");
  const datePicker = createRecordingComponent<DatePickerProps>("date-picker");
  return {
    TimePicker: timePicker.Component,
    DatePicker: datePicker.Component,
    selectTime: (minutes: number) => timePicker.getProps().onSelect(minutes),
    selectDate: (date: string) => datePicker.getProps().onSelect(date),
    getTimePickerProps: timePicker.getProps,
    getDatePickerProps: datePicker.getProps,
  };
}
