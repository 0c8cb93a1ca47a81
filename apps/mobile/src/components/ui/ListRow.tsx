import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Icon } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { Column } from "./Stack";
import { Text } from "./Text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `IconTile`, an `Avatar` or a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It may hold a control only in a row without `onPress`. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column fill>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <ScalePressable onPress={onPress} style={styles.row}>
      {content}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
  },
}));
