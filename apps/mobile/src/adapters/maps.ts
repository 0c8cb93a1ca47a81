import type { ComponentType, Ref } from "react";
import type { Coordinates } from "@/domain/coordinates";

/** A centre and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** Set on a cluster: the number of gyms in it. */
  clusterSize?: number;
  isSelected?: boolean;
  isDraggable?: boolean;
}

export interface MapHandle {
  moveToRegion: (region: MapRegion) => void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  colorScheme: "dark" | "light";
  /** The height at the bottom that other views cover; the provider's logo stays above it. */
  bottomInset?: number;
  /** Called when a movement of the map ends. */
  onRegionChange?: (region: MapRegion) => void;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (coordinates: Coordinates) => void;
}

export interface Maps {
  /** Fills its parent. Null when the build has no map key, because mounting would crash. */
  MapView: ComponentType<MapViewProps> | null;
}
