import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import { BackButton } from "./BackButton";
import type { IconButtonVariant } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  backKind?: "back" | "close";
  backVariant?: IconButtonVariant;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({
  title,
  subtitle,
  backKind,
  backVariant,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton kind={backKind} variant={backVariant} />
      <Column fill style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant="section" numberOfLines={1}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  titles: { paddingStart: SPACING.xs },
});
