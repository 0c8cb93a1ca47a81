import type { ComponentType } from "react";

export interface PickerProps<Value> {
  title: string;
  value: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** The value is minutes after midnight: 0 to 1435, in steps of 5. */
export type TimePickerProps = PickerProps<number>;

/** The value and `minimumDate` are calendar dates in the form `YYYY-MM-DD`. */
export type DatePickerProps = PickerProps<string> & { minimumDate?: string };

/** A picker opens when it mounts. Its parent unmounts it in `onSelect` and in `onDismiss`. */
export interface DateTimePickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
