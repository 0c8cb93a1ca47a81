import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Selectable
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text weight="medium" color={isSelected ? "onAccent" : "text"} align="center">
                {option.label}
              </Text>
            </View>
          </Selectable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: RADIUS.pill, backgroundColor: colors.input },
  touchTarget: { flex: 1, minHeight: SIZE.compactButton, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
