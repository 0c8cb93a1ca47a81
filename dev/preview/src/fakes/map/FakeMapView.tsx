import "./map.css";
import {
  type MouseEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import type { MapRegion, MapViewProps } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";
import { FakeMarker } from "./FakeMarker";
import { MapDrawing } from "./MapDrawing";
import { useDrag } from "./use-drag";
import {
  fitRegion,
  getRegion,
  panViewport,
  type Size,
  unprojectPoint,
  zoomViewport,
} from "./viewport";

const WHEEL_PX_PER_ZOOM_LEVEL = 200;

export function FakeMapView({
  ref,
  initialRegion,
  markers,
  colorScheme,
  bottomInset = 0,
  onRegionChange,
  onPress,
  ...markerCallbacks
}: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [region, setRegion] = useState(initialRegion);
  const settledViewport = fitRegion(region, size);
  const drag = useDrag({
    onClick: (event) => onPress?.(getEventCoordinates(event)),
    onDragEnd: (offset) => setRegion(getRegion(panViewport(settledViewport, offset))),
  });
  const viewport = panViewport(settledViewport, drag.offset);

  useImperativeHandle(ref, () => ({ moveToRegion: setRegion }), []);

  const reportRegion = useEffectEvent((visibleRegion: MapRegion) =>
    onRegionChange?.(visibleRegion),
  );
  useEffect(() => {
    if (size.width > 0) reportRegion(getRegion(fitRegion(region, size)));
  }, [region, size]);

  function getEventCoordinates({ currentTarget, clientX, clientY }: MouseEvent): Coordinates {
    const { left, top } = currentTarget.getBoundingClientRect();
    return unprojectPoint(settledViewport, { x: clientX - left, y: clientY - top });
  }

  function zoomMap(factor: number, anchor: Coordinates = settledViewport): void {
    setRegion(getRegion(zoomViewport(settledViewport, factor, anchor)));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <div
          className="map"
          data-color-scheme={colorScheme}
          dir="ltr"
          onWheel={(event) =>
            zoomMap(2 ** (-event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL), getEventCoordinates(event))
          }
        >
          <div className="map-surface" data-testid="map" {...drag.handlers}>
            <MapDrawing viewport={viewport} />
          </div>
          {markers.map((marker) => (
            <FakeMarker key={marker.id} marker={marker} viewport={viewport} {...markerCallbacks} />
          ))}
          <div className="map-zoom" style={{ bottom: bottomInset }}>
            <button aria-label="Zoom in" onClick={() => zoomMap(2)}>
              +
            </button>
            <button aria-label="Zoom out" onClick={() => zoomMap(0.5)}>
              −
            </button>
          </div>
        </div>
      )}
    </View>
  );
}
