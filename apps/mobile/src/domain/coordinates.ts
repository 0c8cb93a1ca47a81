export interface Coordinates {
  lat: number;
  lng: number;
}

/** Three decimals are about 100 m: enough to sort by distance, too coarse to name a building. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
