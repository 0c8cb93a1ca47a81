import type { MapRegion } from "@/adapters/maps";
import type { Coordinates } from "@/domain/coordinates";

/** The length of a degree of longitude relative to one of latitude, at Cairo. */
const LONGITUDE_RATIO = 0.866;
const MIN_SCALE = 32;
const MAX_SCALE = 400_000;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The centre and size of the view, with its `scale` in pixels per degree of latitude. */
export interface Viewport extends Coordinates, Size {
  scale: number;
}

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function fitRegion({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): Viewport {
  const scale = Math.min(size.height / latDelta, size.width / (lngDelta * LONGITUDE_RATIO));
  return { lat, lng, width: size.width, height: size.height, scale: clampScale(scale) };
}

export function getRegion({ lat, lng, width, height, scale }: Viewport): MapRegion {
  return { lat, lng, latDelta: height / scale, lngDelta: width / (scale * LONGITUDE_RATIO) };
}

export function projectCoordinates(viewport: Viewport, { lat, lng }: Coordinates): Point {
  return {
    x: viewport.width / 2 + (lng - viewport.lng) * viewport.scale * LONGITUDE_RATIO,
    y: viewport.height / 2 - (lat - viewport.lat) * viewport.scale,
  };
}

/** Returns the coordinates that lie `offset` pixels from `origin`. */
export function offsetCoordinates(origin: Coordinates, offset: Point, scale: number): Coordinates {
  return {
    lat: origin.lat - offset.y / scale,
    lng: origin.lng + offset.x / (scale * LONGITUDE_RATIO),
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Coordinates {
  const offset = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  return offsetCoordinates(viewport, offset, viewport.scale);
}

export function panViewport(viewport: Viewport, { x, y }: Point): Viewport {
  return { ...viewport, ...offsetCoordinates(viewport, { x: -x, y: -y }, viewport.scale) };
}

/** Zooms by `factor` and keeps `anchor` at its position in the view. */
export function zoomViewport(viewport: Viewport, factor: number, anchor: Coordinates): Viewport {
  const scale = clampScale(viewport.scale * factor);
  const ratio = viewport.scale / scale;
  return {
    ...viewport,
    scale,
    lat: anchor.lat + (viewport.lat - anchor.lat) * ratio,
    lng: anchor.lng + (viewport.lng - anchor.lng) * ratio,
  };
}
