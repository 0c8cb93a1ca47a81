import { describe, expect, it } from "vitest";
import { GOVERNORATES } from "../../src/domain/governorates.js";

const districts = GOVERNORATES.flatMap((governorate) => governorate.districts);
const areas = [...GOVERNORATES, ...districts];

describe("GOVERNORATES", () => {
  it("has 27 distinct governorate ids", () => {
    expect(new Set(GOVERNORATES.map(({ id }) => id)).size).toBe(27);
  });

  it("has district ids that are unique across Egypt", () => {
    expect(new Set(districts.map(({ id }) => id)).size).toBe(districts.length);
  });

  it("uses lower-case slugs as ids", () => {
    expect(areas.filter(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it.each([
    ["nameEn", /^[A-Za-z0-9 ]+$/],
    ["nameAr", /^[\p{Script=Arabic}0-9 ]+$/u],
  ] as const)("writes every %s in its own script", (field, pattern) => {
    expect(areas.filter((area) => !pattern.test(area[field]))).toEqual([]);
  });

  it("lists Other last in each governorate", () => {
    const lastDistrictIds = GOVERNORATES.map((governorate) => governorate.districts.at(-1)?.id);

    expect(lastDistrictIds).toEqual(GOVERNORATES.map(({ id }) => `${id}-other`));
  });

  it("locates every main city between 22 and 32 degrees north and 25 and 37 degrees east", () => {
    const outliers = GOVERNORATES.filter(
      ({ lat, lng }) => lat < 22 || lat > 32 || lng < 25 || lng > 37,
    );

    expect(outliers).toEqual([]);
  });

  it.each([
    ["Fifth Settlement", "cairo"],
    ["Dokki", "giza"],
    ["Sheikh Zayed", "giza"],
    ["Miami", "alexandria"],
    ["El Gouna", "red-sea"],
  ])("lists %s under %s", (nameEn, governorateId) => {
    const governorate = GOVERNORATES.find(({ id }) => id === governorateId);

    expect(governorate?.districts).toContainEqual(expect.objectContaining({ nameEn }));
  });
});
