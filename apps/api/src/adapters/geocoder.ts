import type { Locale } from "../domain/enums.js";

export type GeocodeResult =
  | { status: "found"; lat: number; lng: number }
  | { status: "not_found" }
  | { status: "unavailable" };

export interface Geocoder {
  /** Never rejects: a timeout or a provider error resolves to the status `unavailable`. */
  geocodeAddress(address: string, locale: Locale): Promise<GeocodeResult>;
}
