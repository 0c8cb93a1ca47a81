import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PickerSheet } from "@/adapters/PickerSheet";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { MINUTE_INTERVAL, type NativePickerProps } from "./native-picker-props";

export function IosPicker({ mode, minimumDate, ...sheetProps }: NativePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const colorScheme = use(ColorSchemeContext);
  return (
    <PickerSheet {...sheetProps}>
      {(date, setDate) => (
        <DateTimePicker
          mode={mode}
          // The other displays ignore `minuteInterval`.
          display="spinner"
          value={date}
          minimumDate={minimumDate}
          minuteInterval={MINUTE_INTERVAL}
          locale={i18n.language}
          themeVariant={colorScheme}
          onValueChange={(_event, nextDate) => setDate(nextDate)}
          style={styles.picker}
        />
      )}
    </PickerSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
