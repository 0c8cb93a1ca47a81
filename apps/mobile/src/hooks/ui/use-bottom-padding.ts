import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACING } from "@/theme/metrics";

/** The padding that ends scrolling content clear of the home bar and the floating tab bar. */
export function useBottomPadding(): number {
  const isInsideTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + SPACING.xxl + (isInsideTab ? SIZE.tabBar : 0);
}
