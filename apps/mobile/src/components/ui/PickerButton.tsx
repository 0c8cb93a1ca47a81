import type { ReactNode } from "react";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Column } from "./Stack";
import { Text } from "./Text";

export interface PickerButtonProps {
  label: string;
  valueText: string;
  onPress: () => void;
  /** Draws the error border. The surrounding `Field` shows the message. */
  isInvalid?: boolean;
  /** Shares a `Row` equally with its siblings. */
  fill?: boolean;
}

/** A field that shows a label and a value, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  onPress,
  isInvalid = false,
  fill = false,
}: PickerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.button, isInvalid && styles.invalid, fill && styles.fill]}
    >
      <Column fill>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {label}
        </Text>
        <Text weight="semibold" numberOfLines={1}>
          {valueText}
        </Text>
      </Column>
      <Icon name="chevron-down" size={16} color="secondaryText" />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZE.field,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  fill: { flex: 1 },
}));
