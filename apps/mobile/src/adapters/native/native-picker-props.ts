import type { PickerProps } from "@/adapters/date-time-pickers";

export const MINUTE_INTERVAL = 5;

export interface NativePickerProps extends PickerProps<Date> {
  mode: "date" | "time";
  minimumDate?: Date;
}
