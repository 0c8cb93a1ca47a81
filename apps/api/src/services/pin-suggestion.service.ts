import type { ServerDependencies } from "../dependencies.js";
import { normalizeDigits } from "../domain/digits.js";
import { findArea, getAreaNames } from "../domain/governorates.js";
import type { PinSuggestion } from "../schemas/listing.schema.js";
import { getOwnedGym } from "./gym-ownership.service.js";
import { consumeRateLimit, type RateLimitPolicy } from "./rate-limit.service.js";

/** All owners share the geocoder's one request a second. */
const PIN_SUGGESTION_LIMIT: RateLimitPolicy = {
  name: "pin-suggestion",
  maxRequestCount: 12,
  windowSeconds: 60,
};

interface GeocoderQuery {
  precision: PinSuggestion["precision"];
  text: string;
}

/** Returns the queries to try, the most precise first. */
function buildQueries(address: string, areaNames: string[]): GeocoderQuery[] {
  const isDistrictNamed = areaNames.length > 1;
  const areaText = areaNames.join(", ");
  const queries: GeocoderQuery[] = [];
  if (address) queries.push({ precision: "address", text: `${address}, ${areaText}` });
  if (isDistrictNamed) queries.push({ precision: "district", text: areaText });
  return queries;
}

/** Tries the saved address, then the district, then the governorate. It stores nothing. */
export async function suggestPin(
  dependencies: ServerDependencies,
  gymId: string,
  userId: string,
): Promise<PinSuggestion> {
  const gym = await getOwnedGym(dependencies.database, gymId, userId);
  await consumeRateLimit(dependencies, PIN_SUGGESTION_LIMIT, userId);
  const area = findArea(gym);
  if (!area) throw new Error(`District ${gym.district} is not in governorate ${gym.governorate}.`);

  const address = normalizeDigits(gym.address);
  // The area's names are written in the script of the address, so that a query has one language.
  const locale = /\p{Script=Arabic}/u.test(address) ? "ar" : "en";
  for (const { precision, text } of buildQueries(address, getAreaNames(gym, locale))) {
    const result = await dependencies.geocoder.geocodeAddress(text, locale);
    if (result.status === "found") return { lat: result.lat, lng: result.lng, precision };
    if (result.status === "unavailable") break;
  }
  return { lat: area.governorate.lat, lng: area.governorate.lng, precision: "governorate" };
}
