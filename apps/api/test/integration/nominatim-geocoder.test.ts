import type { RequestListener } from "node:http";
import { afterEach, describe, expect, it, vi } from "vitest";
import { createNominatimGeocoder } from "../../src/adapters/nominatim-geocoder.js";
import { createLogger } from "../../src/lib/logger.js";
import { FakeLogDestination } from "../fakes/fake-log-destination.js";
import { startMockHttpServer } from "../support/mock-http-server.js";

const DOKKI_BODY = JSON.stringify([{ lat: "30.0384", lon: "31.2123", name: "Dokki" }]);

function respondWith(body: string, status = 200): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

/** The queue's timers are fake; the lookup timeout and the sockets are real. */
async function setUpGeocoder(
  listener: RequestListener,
  options: { lookupTimeoutMs?: number; maxCacheSize?: number } = {},
) {
  const { baseUrl, requests } = await startMockHttpServer(listener);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "Date"] });
  const geocoder = createNominatimGeocoder({
    baseUrl,
    contactEmail: "support@example.com",
    logger: createLogger(new FakeLogDestination()),
    lookupTimeoutMs: 600_000,
    ...options,
  });
  async function geocodeInSequence(...addresses: string[]) {
    for (const address of addresses) {
      await geocoder.geocodeAddress(address, "en");
      vi.advanceTimersByTime(1000);
    }
  }
  return { geocoder, requests, geocodeInSequence };
}

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe("Nominatim geocoder", () => {
  it("returns the coordinates of the match as numbers", async () => {
    const { geocoder } = await setUpGeocoder(respondWith(DOKKI_BODY));

    const result = await geocoder.geocodeAddress("Dokki, Giza", "en");

    expect(result).toEqual({ status: "found", lat: 30.0384, lng: 31.2123 });
  });

  it("searches Egypt with the address as one parameter", async () => {
    const { geocoder, requests } = await setUpGeocoder(respondWith(DOKKI_BODY));

    await geocoder.geocodeAddress("شارع التحرير #12 &limit=50", "ar");

    const { pathname, searchParams } = new URL(`http://localhost${requests[0]?.url}`);
    expect(pathname).toBe("/search");
    expect(Object.fromEntries(searchParams)).toEqual({
      q: "شارع التحرير #12 &limit=50",
      format: "jsonv2",
      countrycodes: "eg",
      limit: "1",
      "accept-language": "ar",
    });
  });

  it("identifies the operator in the User-Agent header", async () => {
    const { geocoder, requests } = await setUpGeocoder(respondWith(DOKKI_BODY));

    await geocoder.geocodeAddress("Dokki", "en");

    expect(requests[0]?.headers["user-agent"]).toBe("Gawla (support@example.com)");
  });

  it("reports not_found for an empty array", async () => {
    const { geocoder } = await setUpGeocoder(respondWith("[]"));

    expect(await geocoder.geocodeAddress("Unknown", "en")).toEqual({ status: "not_found" });
  });

  it.each<[string, RequestListener]>([
    ["status 429", respondWith("[]", 429)],
    ["an HTML body", respondWith("<html></html>")],
    ["a latitude of 91", respondWith('[{"lat":"91","lon":"31"}]')],
    ["empty coordinates", respondWith('[{"lat":"","lon":""}]')],
    ["a closed connection", (request) => request.destroy()],
  ])("reports unavailable for %s", async (_failure, listener) => {
    const { geocoder } = await setUpGeocoder(listener);

    expect(await geocoder.geocodeAddress("Dokki", "en")).toEqual({ status: "unavailable" });
  });

  it.each<[string, RequestListener]>([
    ["headers", () => {}],
    ["body", (_request, response) => response.write("[")],
  ])("reports unavailable when waiting for the %s times out", async (_part, listener) => {
    const { geocoder } = await setUpGeocoder(listener, { lookupTimeoutMs: 100 });

    expect(await geocoder.geocodeAddress("Dokki", "en")).toEqual({ status: "unavailable" });
  });

  it("starts a second request 1000 ms after the first", async () => {
    const { geocoder } = await setUpGeocoder(respondWith(DOKKI_BODY));
    await geocoder.geocodeAddress("Dokki", "en");
    const fetchSpy = vi.spyOn(globalThis, "fetch");

    const secondResult = geocoder.geocodeAddress("Maadi", "en");
    await vi.advanceTimersByTimeAsync(999);
    expect(fetchSpy).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(await secondResult).toMatchObject({ status: "found" });
  });

  it("reports unavailable at once when 4 lookups are waiting", async () => {
    const { geocoder } = await setUpGeocoder(respondWith(DOKKI_BODY));
    await geocoder.geocodeAddress("Dokki", "en");
    for (const address of ["A", "B", "C", "D"]) void geocoder.geocodeAddress(address, "en");

    expect(await geocoder.geocodeAddress("E", "en")).toEqual({ status: "unavailable" });
  });

  it("answers a repeated address from its cache", async () => {
    const { requests, geocodeInSequence } = await setUpGeocoder(respondWith(DOKKI_BODY));

    await geocodeInSequence("Dokki", "Dokki");

    expect(requests).toHaveLength(1);
  });

  it("does not cache a failure", async () => {
    const { requests, geocodeInSequence } = await setUpGeocoder(respondWith("", 503));

    await geocodeInSequence("Dokki", "Dokki");

    expect(requests).toHaveLength(2);
  });

  it("evicts the oldest address from a full cache", async () => {
    const { requests, geocodeInSequence } = await setUpGeocoder(respondWith(DOKKI_BODY), {
      maxCacheSize: 2,
    });

    await geocodeInSequence("Dokki", "Maadi", "Zamalek", "Maadi", "Dokki");

    expect(requests).toHaveLength(4);
  });
});
