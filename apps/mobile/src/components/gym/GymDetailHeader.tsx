import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SaveGymButton } from "@/components/saved/SaveGymButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { createThemedStyles } from "@/theme/create-themed-styles";
import type { Gym } from "@/types/api.generated";
import { ShareGymButton } from "./ShareGymButton";

interface GymDetailHeaderProps {
  gym: Gym;
  isOverPhoto: boolean;
}

/** Floats over the photos, and becomes an opaque bar with the gym's name once they scroll away. */
export function GymDetailHeader({ gym, isOverPhoto }: GymDetailHeaderProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const variant = isOverPhoto ? "overPhoto" : "filled";
  return (
    <View style={[styles.header, { paddingTop }, isOverPhoto ? styles.floating : styles.opaque]}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <ScreenHeader title={isOverPhoto ? undefined : gym.name} backVariant={variant}>
        <ShareGymButton gym={gym} variant={variant} />
        <SaveGymButton gym={gym} variant={variant} />
      </ScreenHeader>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: "absolute", top: 0, start: 0, end: 0, zIndex: 1 },
  floating: { pointerEvents: "box-none" },
  opaque: { backgroundColor: colors.background },
}));
