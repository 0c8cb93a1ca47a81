import type { Listing, PinSuggestion } from "@/types/api.generated";
import type { Coordinates } from "./coordinates";

export interface PinPlacement {
  coordinates: Coordinates;
  /** `area` is the centre of a district or a governorate. */
  source: "saved" | "address" | "area" | "map" | "device";
}

export function getSavedPlacement({ lat, lng }: Listing): PinPlacement | null {
  return lat === null || lng === null ? null : { coordinates: { lat, lng }, source: "saved" };
}

export function getSuggestedPlacement({ lat, lng, precision }: PinSuggestion): PinPlacement {
  return { coordinates: { lat, lng }, source: precision === "address" ? "address" : "area" };
}

/** Returns null for an area's centre: a pin there would fail every visit's distance check. */
export function getConfirmableCoordinates(placement: PinPlacement | null): Coordinates | null {
  return placement === null || placement.source === "area" ? null : placement.coordinates;
}
