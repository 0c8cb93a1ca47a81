import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { type LatLng, type Provider, type Region } from "react-native-maps";
import type { MapRegion, MapViewProps } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";
import { ImageMarker } from "./ImageMarker";
import { getMarkerAppearance } from "./marker-appearance";
import { useAppendOnlyMarkers } from "./use-append-only-markers";

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function convertFromRegion(region: Region): MapRegion {
  return {
    ...convertFromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function convertToRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

export function NativeMapView({
  ref,
  provider,
  initialRegion,
  markers,
  colorScheme,
  bottomInset = 0,
  onRegionChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps & { provider: Provider }): ReactNode {
  const mapRef = useRef<MapView>(null);
  // Android has no map object to move or pad until `onMapReady`.
  const [isReady, setIsReady] = useState(false);
  const [targetRegion, setTargetRegion] = useState<Region | null>(null);
  const markerEntries = useAppendOnlyMarkers(markers);

  useImperativeHandle(
    ref,
    () => ({ moveToRegion: (region) => setTargetRegion(convertToRegion(region)) }),
    [],
  );

  useEffect(() => {
    if (isReady && targetRegion) mapRef.current?.animateToRegion(targetRegion);
  }, [isReady, targetRegion]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        provider={provider}
        initialRegion={convertToRegion(initialRegion)}
        userInterfaceStyle={colorScheme}
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        // Android's toolbar opens directions without counting the event.
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => onRegionChange?.(convertFromRegion(region))}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== "marker-press") onPress?.(convertFromLatLng(coordinate));
        }}
      >
        {/* No `zIndex`: React Native applies it by reordering the map's children. */}
        {markerEntries.map(({ key, marker }) => (
          <ImageMarker
            key={key}
            {...getMarkerAppearance(marker)}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            accessibilityLabel={marker.accessibilityLabel}
            draggable={marker.isDraggable}
            stopPropagation
            onPress={() => onMarkerPress?.(marker.id)}
            onDragEnd={({ nativeEvent }) =>
              onMarkerDragEnd?.(convertFromLatLng(nativeEvent.coordinate))
            }
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { direction: "ltr" } });
