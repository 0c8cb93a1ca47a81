import type { ReactNode } from "react";
import { Image, Platform } from "react-native";
import { type MapMarkerProps, Marker } from "react-native-maps";

/**
 * Android redraws a marker's child view continuously or clips it. On iOS the `image` prop draws
 * nothing, because it loads through `RCTBridge`, which React Native no longer provides.
 */
export function ImageMarker({ image, ...props }: MapMarkerProps): ReactNode {
  if (Platform.OS === "android") return <Marker {...props} image={image} />;
  return (
    <Marker {...props}>
      <Image source={image} />
    </Marker>
  );
}
