import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { DAYS_OF_WEEK } from "@/domain/calendar-date";
import { useFormatters } from "@/i18n/use-formatters";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { PAGE_MARGIN, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

const CELL_MARGIN = 2;

interface DaySelectorProps {
  selectedDays: readonly number[];
  onPressDay: (dayOfWeek: number) => void;
  /** `checkbox` where several days, or none, can be selected. */
  role?: "radio" | "checkbox";
  /** The days that get a dot because they have classes. */
  markedDays?: readonly number[];
}

/** Seven fixed cells from Saturday to Friday, as wide as the page's content. */
export function DaySelector({
  selectedDays,
  onPressDay,
  role = "radio",
  markedDays,
}: DaySelectorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatWeekday, formatShortWeekday } = useFormatters();
  // On a narrow phone the row extends into the page margins to keep each touch target 44 wide.
  const contentWidth = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const missingWidth = DAYS_OF_WEEK.length * SIZE.touchTarget - contentWidth;

  return (
    <View
      role={role === "radio" ? "radiogroup" : "group"}
      aria-label={t("common.days")}
      style={[styles.row, { marginHorizontal: -Math.max(CELL_MARGIN, missingWidth / 2) }]}
    >
      {DAYS_OF_WEEK.map((dayOfWeek) => {
        const isSelected = selectedDays.includes(dayOfWeek);
        const dotStyle = isSelected ? styles.selectedDot : styles.markedDot;
        return (
          <Selectable
            key={dayOfWeek}
            role={role}
            label={formatWeekday(dayOfWeek)}
            isSelected={isSelected}
            onPress={() => onPressDay(dayOfWeek)}
            style={styles.touchTarget}
          >
            <View style={[styles.cell, isSelected && styles.selectedCell]}>
              <Text
                variant="caption"
                weight="medium"
                color={isSelected ? "onAccent" : "text"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatShortWeekday(dayOfWeek)}
              </Text>
              {markedDays && (
                <View style={[styles.dot, markedDays.includes(dayOfWeek) && dotStyle]} />
              )}
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row" },
  touchTarget: { flex: 1, paddingHorizontal: CELL_MARGIN },
  cell: {
    minHeight: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: 11,
    borderRadius: RADIUS.field,
    backgroundColor: colors.input,
  },
  selectedCell: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  markedDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
}));
