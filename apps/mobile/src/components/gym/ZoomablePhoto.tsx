import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { useDependencies } from "@/context/dependencies-context";
import type { Photo } from "@/types/api.generated";

const SWIPE_DISTANCE = 60;
const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  photo: Photo;
  /** Called with 1 for the next photo and -1 for the previous one. */
  onSwipe: (indexChange: number) => void;
}

/** A photo that zooms while it is pinched, and follows a swipe. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { layoutDirection } = useDependencies().localization;
  const nextPhotoSign = layoutDirection === "rtl" ? 1 : -1;
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(Math.min(Math.max(event.scale, 1), MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange((event) => {
      translateX.set(event.translationX);
      if (scale.get() > 1) translateY.set(event.translationY);
    })
    .onEnd((event) => {
      if (scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(event.translationX) * nextPhotoSign);
      }
      translateX.set(withTiming(0));
      translateY.set(withTiming(0));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
        <RemoteImage url={photo.url} placeholderUrl={photo.thumbnailUrl} contentFit="contain" />
      </Animated.View>
    </GestureDetector>
  );
}
