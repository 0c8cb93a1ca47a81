import { isRunningInExpoGo } from "expo";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { Maps, MapViewProps } from "@/adapters/maps";
import type { BuildSettings } from "./build-settings";
import { NativeMapView } from "./NativeMapView";

type MapSettings = Pick<BuildSettings, "hasAndroidMapKey" | "hasIosMapKey">;

export function createNativeMaps({ hasAndroidMapKey, hasIosMapKey }: MapSettings): Maps {
  const isAndroid = Platform.OS === "android";
  if (isAndroid && !hasAndroidMapKey) return { MapView: null };

  // Expo Go and an iOS build without a key contain only Apple Maps, the default provider.
  const hasGoogleMaps = isAndroid || (hasIosMapKey && !isRunningInExpoGo());
  const provider = hasGoogleMaps ? "google" : undefined;

  function MapView(props: MapViewProps): ReactNode {
    // Android reads the colour scheme only when it creates the map.
    return <NativeMapView key={props.colorScheme} provider={provider} {...props} />;
  }
  return { MapView };
}
