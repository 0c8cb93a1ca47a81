import { describe, expect, it } from "vitest";
import { gyms } from "../../src/db/schema/gyms.js";
import { GOVERNORATES } from "../../src/domain/governorates.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, database, geocoder, createOwnedGym } = await setUpTestApp();

const GIZA = GOVERNORATES.find(({ id }) => id === "giza");

function getSuggestion({ gym, token }: { gym: { id: string }; token: string }) {
  return client.get(`/gyms/${gym.id}/pin-suggestion`, { token });
}

describe("GET /gyms/:id/pin-suggestion", () => {
  it("returns the coordinates of the address", async () => {
    geocoder.result = { status: "found", lat: 30.05, lng: 31.2 };

    const response = await getSuggestion(await createOwnedGym());

    expect(response.body).toEqual({ lat: 30.05, lng: 31.2, precision: "address" });
  });

  it("stores nothing", async () => {
    const ownedGym = await createOwnedGym({ status: "draft", lat: null, lng: null });

    await getSuggestion(ownedGym);

    expect(await database.select().from(gyms)).toEqual([ownedGym.gym]);
  });

  it("has district precision for a gym without an address", async () => {
    const response = await getSuggestion(await createOwnedGym({ address: "" }));

    expect(response.body.precision).toBe("district");
  });

  it.each([
    ["12 Tahrir Street", "dokki", ["12 Tahrir Street, Dokki, Giza", "Dokki, Giza"]],
    ["١٢ شارع التحرير", "dokki", ["12 شارع التحرير, الدقي, الجيزة", "الدقي, الجيزة"]],
    ["Canal Road", "giza-other", ["Canal Road, Giza"]],
  ])("looks up %s in %s as %j", async (address, district, expectedQueries) => {
    geocoder.result = { status: "not_found" };

    await getSuggestion(await createOwnedGym({ address, district }));

    expect(geocoder.requestedAddresses).toEqual(expectedQueries);
  });

  it.each(["not_found", "unavailable"] as const)(
    "falls back to the governorate when the geocoder reports %s",
    async (status) => {
      geocoder.result = { status };

      const response = await getSuggestion(await createOwnedGym());

      expect(response.body).toEqual({ lat: GIZA?.lat, lng: GIZA?.lng, precision: "governorate" });
    },
  );

  it("does not ask an unavailable geocoder twice", async () => {
    geocoder.result = { status: "unavailable" };

    await getSuggestion(await createOwnedGym());

    expect(geocoder.requestedAddresses).toHaveLength(1);
  });

  it("refuses an account's 13th request in a minute", async () => {
    const ownedGym = await createOwnedGym();

    const responses = await Promise.all(Array.from({ length: 13 }, () => getSuggestion(ownedGym)));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
