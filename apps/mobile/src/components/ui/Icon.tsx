import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDependencies } from "@/context/dependencies-context";
import { useColors } from "@/theme/color-scheme-context";
import type { ColorName } from "@/theme/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_NAME = /-back|-forward|-undo|-redo|^log-(in|out)|^open|^send|^star-half/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Arrows point the other way in a right-to-left layout. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const colors = useColors();
  const { layoutDirection } = useDependencies().localization;
  const isMirrored = layoutDirection === "rtl" && DIRECTIONAL_ICON_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
