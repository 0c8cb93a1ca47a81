import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme-context";
import { OfflineBanner } from "./OfflineBanner";

/** The page of a screen: it starts under the status bar and shows the offline banner. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = useColors().background;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor }}>
      <OfflineBanner />
      {children}
    </View>
  );
}
