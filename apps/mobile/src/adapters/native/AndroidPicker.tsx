import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { MINUTE_INTERVAL, type NativePickerProps } from "./native-picker-props";

const SATURDAY = 6;

export function AndroidPicker({
  mode,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}: NativePickerProps): null {
  // Opening the dialog again on a later render would reset what the user has chosen so far.
  const [initialOptions] = useState({ mode, value, minimumDate });
  const reportSelection = useEffectEvent(onSelect);
  const reportDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialOptions,
      is24Hour: false,
      minuteInterval: MINUTE_INTERVAL,
      firstDayOfWeek: SATURDAY,
      onValueChange: (_event, date) => reportSelection(date),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialOptions.mode);
  }, [initialOptions]);

  return null;
}
