import type { GeocodeResult, Geocoder } from "../src/adapters/geocoder.js";
import { GOVERNORATES } from "../src/domain/governorates.js";
import { GYM_RECORDS } from "./seed/seed-data.js";

const DISTRICTS = GOVERNORATES.flatMap(({ districts }) => districts);

/** A district's coordinates are those of its seeded gym. */
const SEEDED_DISTRICTS = GYM_RECORDS.flatMap(({ district: districtId, lat, lng }) => {
  const district = DISTRICTS.find(({ id }) => id === districtId);
  return district && lat !== undefined && lng !== undefined ? { ...district, lat, lng } : [];
});

/** Finds every governorate and each district that has a seeded gym. It finds no street address. */
export class FakeOfflineGeocoder implements Geocoder {
  async geocodeAddress(address: string): Promise<GeocodeResult> {
    const [firstPart] = address.split(",");
    const area = [...GOVERNORATES, ...SEEDED_DISTRICTS].find(
      ({ nameEn, nameAr }) => firstPart === nameEn || firstPart === nameAr,
    );
    return area ? { status: "found", lat: area.lat, lng: area.lng } : { status: "not_found" };
  }
}
