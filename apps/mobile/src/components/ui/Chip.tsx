import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Selectable } from "./Selectable";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: "checkbox" | "radio";
}

export function Chip({ icon, role = "checkbox", ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const foreground = props.isSelected ? "onAccent" : "text";
  return (
    <Selectable {...props} role={role} style={styles.touchTarget}>
      <View style={[styles.pill, props.isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text weight="medium" color={foreground}>
          {props.label}
        </Text>
      </View>
    </Selectable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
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
  selectedPill: { backgroundColor: colors.accent },
}));
