import PQueue from "p-queue";
import type { Logger } from "pino";
import { z } from "zod";
import type { Locale } from "../domain/enums.js";
import { NUMBER_RANGES } from "../domain/limits.js";
import { decimalInput } from "../schemas/number.schema.js";
import type { GeocodeResult, Geocoder } from "./geocoder.js";

/** Covers the wait in the queue and the request. A pin suggestion makes at most two lookups. */
const LOOKUP_TIMEOUT_MS = 5000;
/** The public Nominatim server allows one request a second. */
const REQUEST_INTERVAL_MS = 1000;
/** A lookup further back in the queue would time out before it started. */
const MAX_QUEUE_LENGTH = 4;
const MAX_CACHE_SIZE = 1000;

const searchResponseSchema = z.array(
  z.object({ lat: decimalInput(NUMBER_RANGES.lat), lon: decimalInput(NUMBER_RANGES.lng) }),
);

interface NominatimGeocoderOptions {
  baseUrl: string;
  /** Sent in the User-Agent header, which the usage policy requires to identify the operator. */
  contactEmail: string;
  logger: Logger;
  lookupTimeoutMs?: number;
  maxCacheSize?: number;
}

export function createNominatimGeocoder({
  baseUrl,
  contactEmail,
  logger,
  lookupTimeoutMs = LOOKUP_TIMEOUT_MS,
  maxCacheSize = MAX_CACHE_SIZE,
}: NominatimGeocoderOptions): Geocoder {
  const queue = new PQueue({ interval: REQUEST_INTERVAL_MS, intervalCap: 1, strict: true });
  const resultsByUrl = new Map<string, GeocodeResult>();

  async function fetchResult(url: string, signal: AbortSignal): Promise<GeocodeResult> {
    const headers = { "User-Agent": `Gawla (${contactEmail})` };
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The geocoder answered with status ${response.status}.`);
    const [match] = searchResponseSchema.parse(await response.json());
    return match ? { status: "found", lat: match.lat, lng: match.lon } : { status: "not_found" };
  }

  function cacheResult(url: string, result: GeocodeResult): void {
    resultsByUrl.set(url, result);
    const [oldestUrl] = resultsByUrl.keys();
    if (oldestUrl && resultsByUrl.size > maxCacheSize) resultsByUrl.delete(oldestUrl);
  }

  return {
    async geocodeAddress(address: string, locale: Locale): Promise<GeocodeResult> {
      const url = `${baseUrl}/search?${new URLSearchParams({
        q: address,
        format: "jsonv2",
        countrycodes: "eg",
        limit: "1",
        "accept-language": locale,
      })}`;
      const cachedResult = resultsByUrl.get(url);
      if (cachedResult) return cachedResult;
      if (queue.size >= MAX_QUEUE_LENGTH) return { status: "unavailable" };

      try {
        const signal = AbortSignal.timeout(lookupTimeoutMs);
        const result = await queue.add(() => fetchResult(url, signal), { signal });
        cacheResult(url, result);
        return result;
      } catch (error) {
        logger.warn({ error }, "Geocoding failed");
        return { status: "unavailable" };
      }
    },
  };
}
