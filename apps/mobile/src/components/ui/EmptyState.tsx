import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
  /** Further actions, shown under the main one. */
  children?: ReactNode;
}

/** Replaces content that is empty, failed or needs an account, and says what to do. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {action && <Button size="medium" {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  text: { maxWidth: 300 },
  actions: { minWidth: 170 },
});
