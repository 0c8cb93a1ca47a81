import { Image, type ImageContentFit } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ENTER_DURATION_MS } from "@/theme/motion";

interface RemoteImageProps {
  url: string;
  /** A smaller copy that is cached already. It shows while `url` loads, and offline. */
  placeholderUrl?: string;
  contentFit?: ImageContentFit;
}

/** A decorative image that fills its parent and is cached on disk. */
export function RemoteImage({
  url,
  placeholderUrl,
  contentFit = "cover",
}: RemoteImageProps): ReactNode {
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: url }}
      recyclingKey={url}
      placeholder={placeholderUrl ? { uri: placeholderUrl } : undefined}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy="memory-disk"
      transition={ENTER_DURATION_MS}
      style={StyleSheet.absoluteFill}
    />
  );
}
