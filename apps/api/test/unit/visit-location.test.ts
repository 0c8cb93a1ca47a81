import { describe, expect, it } from "vitest";
import { calculateDistanceM } from "../../src/domain/visit-location.js";

describe("calculateDistanceM", () => {
  // Arcs of a sphere with a radius of 6,371 km, where one degree is 111,194.93 m.
  it.each([
    ["identical points", { lat: 30, lng: 31 }, { lat: 30, lng: 31 }, 0],
    ["1° of latitude", { lat: 30, lng: 31 }, { lat: 31, lng: 31 }, 111_194.93],
    ["0.001° of longitude at 30° north", { lat: 30, lng: 31 }, { lat: 30, lng: 31.001 }, 96.3],
    ["1° across the antimeridian", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111_194.93],
    ["antipodal points", { lat: 30, lng: 31 }, { lat: -30, lng: -149 }, 20_015_086.8],
  ])("measures %s", (_description, from, to, expectedDistanceM) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 1);
  });
});
