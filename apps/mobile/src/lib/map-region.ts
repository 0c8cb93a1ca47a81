import type { MapRegion } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";

const MIN_SPAN_DEGREES = 0.03;
const NEARBY_SPAN_DEGREES = 0.12;
const MARGIN_FACTOR = 1.4;

/** Returns a region that shows every point with a margin. `points` must not be empty. */
export function getEnclosingRegion(points: readonly Coordinates[]): MapRegion {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
    lngDelta: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function getNearbyRegion(position: Coordinates): MapRegion {
  return { ...position, latDelta: NEARBY_SPAN_DEGREES, lngDelta: NEARBY_SPAN_DEGREES };
}

/** Keeps the zoom level of `region`, and puts the point in its upper half, clear of the gym's card. */
export function getRegionAboveCard(
  { lat, lng }: Coordinates,
  { latDelta, lngDelta }: MapRegion,
): MapRegion {
  return { lat: lat - latDelta / 5, lng, latDelta: latDelta / 2, lngDelta };
}
