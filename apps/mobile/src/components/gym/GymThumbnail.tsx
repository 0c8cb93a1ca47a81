import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS } from "@/theme/metrics";
import { GymCover, type GymCoverProps } from "./GymCover";

/** A gym's cover as a square, for rows. */
export function GymThumbnail({
  size = 56,
  ...cover
}: GymCoverProps & { size?: number }): ReactNode {
  return (
    <View style={[useStyles().frame, { width: size, height: size }]}>
      <GymCover {...cover} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", borderRadius: RADIUS.field, backgroundColor: colors.input },
}));
