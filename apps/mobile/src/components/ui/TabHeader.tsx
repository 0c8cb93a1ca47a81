import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PAGE_MARGIN, SPACING } from "@/theme/metrics";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: ReactNode;
  /** Actions at the end of the row. */
  children?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, overline, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        {overline}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
