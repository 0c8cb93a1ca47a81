import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsNarrow } from "@/hooks/ui/use-is-narrow";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

interface PillProps {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  endIcon?: IconName;
  /** Gives the chip a fixed share of its group's width, so that a group of many forms a grid. */
  isGridCell?: boolean;
}

interface ChipProps extends Omit<PillProps, "endIcon"> {
  onPress: () => void;
  role?: "checkbox" | "radio";
}

export function Chip({ icon, role = "checkbox", isGridCell, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const cellStyle = useIsNarrow() ? styles.thirdWidth : styles.quarterWidth;
  return (
    <Selectable {...props} role={role} style={[styles.touchTarget, isGridCell && cellStyle]}>
      <Pill label={props.label} isSelected={props.isSelected} icon={icon} isGridCell={isGridCell} />
    </Selectable>
  );
}

interface RemovableChipProps {
  label: string;
  accessibilityLabel: string;
  onRemove: () => void;
}

export function RemovableChip({
  label,
  accessibilityLabel,
  onRemove,
}: RemovableChipProps): ReactNode {
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      onPress={onRemove}
      style={useStyles().touchTarget}
    >
      <Pill label={label} isSelected endIcon="close" />
    </ScalePressable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

function Pill({ label, isSelected, icon, endIcon, isGridCell }: PillProps): ReactNode {
  const styles = useStyles();
  const foreground = isSelected ? "onAccent" : "text";
  return (
    <View style={[styles.pill, isSelected && styles.selectedPill, isGridCell && styles.gridPill]}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text weight="medium" color={foreground}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={16} color={foreground} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: 2 },
  touchTarget: { minHeight: SIZE.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.input,
  },
  quarterWidth: { minWidth: "23%" },
  thirdWidth: { minWidth: "31%" },
  gridPill: { justifyContent: "center", paddingHorizontal: 6 },
  selectedPill: { backgroundColor: colors.accent },
}));
