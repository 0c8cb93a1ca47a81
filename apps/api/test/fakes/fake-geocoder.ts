import type { GeocodeResult, Geocoder } from "../../src/adapters/geocoder.js";

const DOKKI_RESULT: GeocodeResult = { status: "found", lat: 30.0384, lng: 31.2123 };

export class FakeGeocoder implements Geocoder {
  requestedAddresses: string[] = [];
  /** The answer to every address. */
  result: GeocodeResult = DOKKI_RESULT;

  async geocodeAddress(address: string): Promise<GeocodeResult> {
    this.requestedAddresses.push(address);
    return this.result;
  }

  resetState(): void {
    this.requestedAddresses = [];
    this.result = DOKKI_RESULT;
  }
}
