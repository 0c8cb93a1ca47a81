import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { ScalePressable } from "@/components/ui/ScalePressable";
import { Text } from "@/components/ui/Text";
import { useDependencies } from "@/context/dependencies-context";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { MAX_COMPACT_FONT_SCALE } from "@/theme/typography";
import type { TabRoutes } from "./routes";

const TAB_ICONS = { Explore: "compass", Now: "flash", Saved: "heart", Account: "person" } as const;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useDependencies();

  return (
    <View style={[styles.bar, { bottom: Math.max(insets.bottom, SPACING.md) }]}>
      <BlurView tint={use(ColorSchemeContext)} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? "accent" : "secondaryText";
          return (
            <ScalePressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => {
                haptics.playSelection();
                // A list scrolls to its top when its own tab emits this event.
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={23}
                color={color}
              />
              <Text variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </ScalePressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    start: SPACING.lg,
    end: SPACING.lg,
    height: SIZE.tabBar,
    overflow: "hidden",
    borderRadius: RADIUS.pill,
  },
  tabs: {
    flex: 1,
    flexDirection: "row",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.translucentSurface,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
}));
