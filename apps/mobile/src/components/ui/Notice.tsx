import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useColors } from "@/theme/color-scheme-context";
import { TONE_COLORS, type Tone } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** An action, shown under the text. */
  children?: ReactNode;
}

/** A tinted message inside a page or a form. */
export function Notice({
  icon,
  title,
  message,
  tone = "accent",
  children,
}: NoticeProps): ReactNode {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Column
      role={tone === "danger" ? "alert" : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Row gap="md">
        <Icon name={icon} size={22} color={foreground} />
        <Column fill>
          <Text weight="semibold" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.row },
});
