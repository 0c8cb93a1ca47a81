import type { ReactNode } from "react";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Selectable } from "./Selectable";
import { Column } from "./Stack";
import { Text } from "./Text";

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a sheet's list. */
export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Selectable
      role="radio"
      label={description === undefined ? label : `${label}, ${description}`}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Column fill>
        <Text weight="medium" color={isSelected ? "accent" : "text"}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </Column>
      {isSelected && <Icon name="checkmark" color="accent" />}
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZE.compactButton,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  selectedRow: { backgroundColor: colors.accentTint },
}));
