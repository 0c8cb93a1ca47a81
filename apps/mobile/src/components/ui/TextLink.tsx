import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SIZE } from "@/theme/metrics";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

interface TextLinkProps {
  label: string;
  role?: "button" | "link";
  isDisabled?: boolean;
  onPress: () => void;
}

/** Unlike a text `Button` it has no side padding, so it lines up with the paragraph above it. */
export function TextLink({
  label,
  role = "button",
  isDisabled = false,
  onPress,
}: TextLinkProps): ReactNode {
  return (
    <ScalePressable role={role} disabled={isDisabled} onPress={onPress} style={styles.link}>
      <Text
        weight={isDisabled ? "regular" : "semibold"}
        color={isDisabled ? "secondaryText" : "accent"}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touchTarget, justifyContent: "center" },
});
