import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from "@/theme/brand-mark";
import { useColors } from "@/theme/color-scheme-context";

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={BRAND_MARK_VIEW_BOX}>
        <Path d={BRAND_MARK_PATH} fill={useColors().accent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
