import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { useDependencies } from "@/context/dependencies-context";
import { useColors } from "@/theme/color-scheme-context";

export const BARS_HEIGHT = 116;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_BAR_RADIUS = 6;
/** A day without events has a minimal bar, so that it reads as zero and not as missing. */
const MIN_BAR_HEIGHT = 2;

interface BarsProps {
  /** Oldest first. Time runs in the reading direction. */
  counts: readonly number[];
  axisMaximum: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function Bars({ counts, axisMaximum, selectedIndex, onSelect }: BarsProps): ReactNode {
  const colors = useColors();
  const isRtl = useDependencies().localization.layoutDirection === "rtl";
  const [width, setWidth] = useState(0);
  const columnWidth = width / counts.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  /** Converts between an index of `counts` and a column counted from the left, in both directions. */
  const mirrorIndex = (index: number): number => (isRtl ? counts.length - 1 - index : index);

  // Ninety bars are too thin to press, so the whole chart takes a touch or a slide.
  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    const columnIndex = Math.floor(nativeEvent.locationX / columnWidth);
    onSelect(mirrorIndex(Math.min(Math.max(columnIndex, 0), counts.length - 1)));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedBar}
      onResponderRelease={selectTouchedBar}
      style={styles.bars}
    >
      <Svg width={width} height={BARS_HEIGHT} style={StyleSheet.absoluteFill}>
        {[0.5, BARS_HEIGHT / 2].map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        {counts.map((count, index) => {
          const height = Math.max((count / axisMaximum) * BARS_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={(mirrorIndex(index) + 0.5) * columnWidth - barWidth / 2}
              y={BARS_HEIGHT - height}
              width={barWidth}
              height={height}
              rx={Math.min(barWidth / 2, height / 2, MAX_BAR_RADIUS)}
              fill={count === 0 ? colors.secondaryText : colors.accent}
              opacity={index === selectedIndex ? 1 : 0.45}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bars: { height: BARS_HEIGHT, pointerEvents: "box-only" } });
