import { useImperativeHandle } from "react";
import { Pressable } from "react-native";
import type { MapRegion, MapViewProps } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";
import { createRecordingComponent } from "./recording-component";

export function createFakeMaps({ hasMapKey = true } = {}) {
  const map = createRecordingComponent<MapViewProps>("map");
  const moveToRegion = jest.fn((_region: MapRegion) => {});

  function FakeMapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveToRegion }));
    return (
      <>
        <map.Component {...props} />
        {props.markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="button"
            aria-label={marker.accessibilityLabel}
            aria-selected={marker.isSelected}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        ))}
      </>
    );
  }

  return {
    MapView: hasMapKey ? FakeMapView : null,
    moveToRegion,
    getMapProps: map.getProps,
    pressMap: (coordinates: Coordinates) => map.getProps().onPress?.(coordinates),
    dragMarker: (coordinates: Coordinates) => map.getProps().onMarkerDragEnd?.(coordinates),
    changeRegion: (region: MapRegion) => map.getProps().onRegionChange?.(region),
  };
}
