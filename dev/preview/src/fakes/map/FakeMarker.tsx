import type { ReactNode } from "react";
import type { MapMarker, MapViewProps } from "@/adapters/maps";
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from "@/theme/brand-mark";
import { useDrag } from "./use-drag";
import { offsetCoordinates, projectCoordinates, type Viewport } from "./viewport";

interface FakeMarkerProps extends Pick<MapViewProps, "onMarkerPress" | "onMarkerDragEnd"> {
  marker: MapMarker;
  viewport: Viewport;
}

export function FakeMarker({
  marker,
  viewport,
  onMarkerPress,
  onMarkerDragEnd,
}: FakeMarkerProps): ReactNode {
  const onClick = (): void => onMarkerPress?.(marker.id);
  const drag = useDrag({
    onClick,
    onDragEnd: (offset) => onMarkerDragEnd?.(offsetCoordinates(marker, offset, viewport.scale)),
  });
  const { x, y } = projectCoordinates(viewport, marker);

  return (
    <button
      className={marker.clusterSize ? "map-cluster" : "map-pin"}
      style={{ left: x + drag.offset.x, top: y + drag.offset.y }}
      aria-label={marker.accessibilityLabel}
      aria-pressed={marker.isSelected}
      data-draggable={marker.isDraggable}
      {...(marker.isDraggable ? drag.handlers : { onClick })}
    >
      {marker.clusterSize ?? (
        <svg viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
          <circle cx="50%" cy="40%" r="32%" fill="var(--on-marker)" />
          <path d={BRAND_MARK_PATH} fill="currentColor" fillRule="evenodd" />
        </svg>
      )}
    </button>
  );
}
