import {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { useCallback, useRef, type ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { SPACING } from "@/theme/metrics";

/**
 * The body of a sheet that is as high as its content. Its padding lifts the sheet above the keyboard.
 * A sheet that reaches the top scrolls to its end instead, so a text field must be the last control.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const { animatedPosition } = useBottomSheet();
  const contentHeight = useSharedValue(0);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(keyboardHeight, useSafeAreaInsets().bottom) + SPACING.md;

  const scrollToEnd = useCallback(() => scrollViewRef.current?.scrollToEnd(), []);

  // The library locks scrolling while the sheet moves, so this waits for position 0, the top.
  useAnimatedReaction(
    () => (keyboardHeight > 0 && animatedPosition.get() === 0 ? contentHeight.get() : 0),
    (height, previousHeight) => {
      if (height > (previousHeight ?? 0)) scheduleOnRN(scrollToEnd);
    },
  );

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
      onContentSizeChange={(_width, height) => contentHeight.set(height)}
    >
      {children}
    </BottomSheetScrollView>
  );
}
