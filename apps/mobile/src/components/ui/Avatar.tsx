import type { ReactNode } from "react";
import { View } from "react-native";
import { getInitials } from "@/domain/initials";
import { createThemedStyles } from "@/theme/create-themed-styles";
import { RADIUS } from "@/theme/metrics";
import { RemoteImage } from "./RemoteImage";
import { Text } from "./Text";

const SIZES = {
  small: { diameter: 44, textVariant: "body" },
  medium: { diameter: 64, textVariant: "heading" },
  large: { diameter: 104, textVariant: "title" },
} as const;

interface AvatarProps {
  name: string;
  photoUrl?: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, photoUrl, size = "small" }: AvatarProps): ReactNode {
  const { diameter, textVariant } = SIZES[size];
  return (
    <View aria-hidden style={[useStyles().circle, { width: diameter, height: diameter }]}>
      <Text variant={textVariant} weight="bold" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {photoUrl !== undefined && <RemoteImage url={photoUrl} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
