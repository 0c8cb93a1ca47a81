import { useEffect, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { PULSE_DURATION_MS } from "@/theme/motion";

const MINIMUM_OPACITY = 0.4;
const INFINITE_REPEAT_COUNT = -1;

/** A shape that fades out and in. With reduced motion, Reanimated leaves it opaque. */
export function Pulse({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fadeOut = withTiming(MINIMUM_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, INFINITE_REPEAT_COUNT, true));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, opacityStyle]} />;
}
