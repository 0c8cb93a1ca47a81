import { afterEach, describe, expect, it, vi } from "vitest";
import { governoratePageSchema } from "../../src/schemas/governorate.schema.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock } = await setUpTestApp();

afterEach(() => vi.unstubAllEnvs());

describe("GET /governorates", () => {
  it("lists all 27 governorates in the declared shape", async () => {
    const { body } = await client.get("/governorates");

    expect(body.items).toHaveLength(27);
    expect(governoratePageSchema.parse(body)).toEqual(body);
  });
});

describe("GET /time-zone", () => {
  it.each(["UTC", "Africa/Cairo", "America/New_York", "Asia/Kolkata"])(
    "lists both clock changes of 2027 on a server in %s",
    async (serverTimeZone) => {
      vi.stubEnv("TZ", serverTimeZone);

      const { body } = await client.get("/time-zone");

      expect(body.transitions.slice(0, 3)).toEqual([
        { startsAt: "2027-01-01T00:00:00.000Z", offsetMin: 120 },
        { startsAt: "2027-04-29T22:00:00.000Z", offsetMin: 180 },
        { startsAt: "2027-10-28T21:00:00.000Z", offsetMin: 120 },
      ]);
    },
  );

  it("stays valid for two more years on 31 December", async () => {
    clock.setTime("2027-12-31T12:00:00Z");

    const { body } = await client.get("/time-zone");

    expect(body.validUntil).toBe("2030-01-01T00:00:00.000Z");
    expect(body.transitions).toHaveLength(7);
  });
});
