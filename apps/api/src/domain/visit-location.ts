interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  accuracyM: number;
}

export const MAX_ACCURACY_M = 200;
const BASE_RADIUS_M = 150;
const MAX_ACCURACY_ALLOWANCE_M = 100;
export const EARTH_RADIUS_M = 6_371_000;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance in metres, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  // Rounding can push the sum above 1 for antipodal points, where `asin` is undefined.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(latTerm + lngScale * lngTerm, 1)));
}

export function isWithinVisitRadius(position: Position, gym: Coordinates): boolean {
  const radiusM = BASE_RADIUS_M + Math.min(position.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  return calculateDistanceM(position, gym) <= radiusM;
}
