import { use, useEffect, useRef, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapHandle, MapRegion, MapViewProps } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";
import type { PinPlacement } from "@/domain/pin-placement";
import { ColorSchemeContext } from "@/theme/color-scheme-context";

/** In degrees: about 450 m and 4.5 km. */
const STREET_SPAN = 0.004;
const AREA_SPAN = 0.04;

function getRegion({ coordinates, source }: PinPlacement): MapRegion {
  const span = source === "area" ? AREA_SPAN : STREET_SPAN;
  return { ...coordinates, latDelta: span, lngDelta: span };
}

interface PinMapProps {
  MapView: ComponentType<MapViewProps>;
  placement: PinPlacement;
  bottomInset: number;
  onPlace: (coordinates: Coordinates) => void;
}

export function PinMap({ MapView, placement, bottomInset, onPlace }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const visibleSpanRef = useRef(getRegion(placement).lngDelta);

  useEffect(() => {
    // A tap on a zoomed-out map can miss by hundreds of metres, so the map zooms in on it too.
    const isFineAdjustment = placement.source === "map" && visibleSpanRef.current < 2 * STREET_SPAN;
    if (!isFineAdjustment) mapRef.current?.moveToRegion(getRegion(placement));
  }, [placement]);

  return (
    <MapView
      ref={mapRef}
      initialRegion={getRegion(placement)}
      markers={[
        {
          id: "pin",
          ...placement.coordinates,
          accessibilityLabel: t("listing.pin.marker"),
          isSelected: true,
          isDraggable: true,
        },
      ]}
      colorScheme={use(ColorSchemeContext)}
      bottomInset={bottomInset}
      onRegionChange={({ lngDelta }) => {
        visibleSpanRef.current = lngDelta;
      }}
      onPress={onPlace}
      onMarkerDragEnd={onPlace}
    />
  );
}
