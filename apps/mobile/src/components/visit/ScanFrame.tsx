import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { Column, Row } from "@/components/ui/Stack";
import { useColors } from "@/theme/color-scheme-context";
import { RADIUS, SPACING } from "@/theme/metrics";

const MAX_FRAME_SIZE = 260;
const CORNER_ANGLES = [0, 90, 180, 270];
// Both paths draw the top left corner of a 100 by 100 view box.
const CORNER_MASK_PATH = "M0 0H11A11 11 0 0 0 0 11Z";
const BRACKET_PATH = "M0.8 17V11A10.2 10.2 0 0 1 11 0.8H17";

/** A row of the scanner's scrim with a clear square in its centre. */
export function ScanFrame({ isChecking }: { isChecking: boolean }): ReactNode {
  const { accent, scrim, surface } = useColors();
  const size = Math.min(MAX_FRAME_SIZE, Math.round(useWindowDimensions().height * 0.31));
  const sideStyle = { flex: 1, backgroundColor: scrim };

  return (
    <Row aria-hidden align="stretch" style={styles.row}>
      <View style={sideStyle} />
      <View style={isChecking && { backgroundColor: scrim }}>
        <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
          {CORNER_ANGLES.map((angle) => (
            <G key={angle} transform={`rotate(${angle} 50 50)`}>
              {!isChecking && <Path d={CORNER_MASK_PATH} fill={scrim} />}
              <Path d={BRACKET_PATH} stroke={accent} strokeWidth={1.6} strokeLinecap="round" />
            </G>
          ))}
        </Svg>
        {isChecking && (
          <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
            <ActivityIndicator
              size="large"
              color={accent}
              style={[styles.spinner, { backgroundColor: surface }]}
            />
          </Column>
        )}
      </View>
      <View style={sideStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: "none" },
  spinner: { padding: SPACING.xxl, borderRadius: RADIUS.pill },
});
