import { describe, expect, it } from "vitest";
import { getAllItems, getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createGym, createOwnedGym } = await setUpTestApp();

const TAHRIR_SQUARE = { lat: 30.044, lng: 31.236 };

describe("order of GET /gyms", () => {
  it("ranks 4.6 from 20 reviews above one 5-star review, an unrated gym and 2.0", async () => {
    const poor = await createGym({ ratingAvg: 2, ratingCount: 10 });
    const unrated = await createGym();
    const single = await createGym({ ratingAvg: 5, ratingCount: 1 });
    const established = await createGym({ ratingAvg: 4.6, ratingCount: 20 });

    const { body } = await client.get("/gyms");

    expect(getIds(body.items)).toEqual(getIds([established, single, unrated, poor]));
  });

  it("sorts by distance with lat and lng, and returns it in metres", async () => {
    const far = await createGym({ lat: 31.044, lng: 31.236, ratingAvg: 5, ratingCount: 50 });
    const near = await createGym({ lat: 30.044, lng: 31.246 });

    const { body } = await client.get("/gyms", { query: TAHRIR_SQUARE });

    expect(body.items).toMatchObject([
      { id: near.id, distanceM: 963 },
      { id: far.id, distanceM: 111_195 },
    ]);
  });

  it.each([
    [0, TAHRIR_SQUARE],
    [1, { lat: 30.04401, lng: 31.236 }],
    [20_015_087, { lat: -30.044, lng: -148.764 }],
  ])("returns %i m from Tahrir Square to %j", async (distanceM, coordinates) => {
    await createGym(coordinates);

    const { body } = await client.get("/gyms", { query: TAHRIR_SQUARE });

    expect(body.items).toMatchObject([{ distanceM }]);
  });
});

describe("paging of GET /gyms", () => {
  function createGymsWithTies(gymCount: number) {
    return Promise.all(
      Array.from({ length: gymCount }, (_, index) =>
        createGym({ ratingAvg: 4.3, ratingCount: index % 3, lat: 30 + (index % 4) / 7 }),
      ),
    );
  }

  it.each([
    ["rating", {}],
    ["distance", TAHRIR_SQUARE],
  ])("neither repeats nor skips any of 13 gyms with ties in %s", async (_order, query) => {
    await createGymsWithTies(13);
    const singlePage = await client.get("/gyms", { query: { ...query, limit: 50 } });

    const pagedItems = await getAllItems(client, "/gyms", { query: { ...query, limit: 2 } });

    expect(pagedItems).toHaveLength(13);
    expect(getIds(pagedItems)).toEqual(getIds(singlePage.body.items));
  });

  it("returns 10 gyms by default and the same totalCount on the next page", async () => {
    await createGymsWithTies(11);

    const first = await client.get("/gyms");
    const second = await client.get("/gyms", { query: { cursor: first.body.nextCursor } });

    expect([first.body.items.length, second.body.items.length]).toEqual([10, 1]);
    expect([first.body.totalCount, second.body.totalCount]).toEqual([11, 11]);
  });

  it("returns no cursor when the last gym fills the page", async () => {
    await createGymsWithTies(2);

    const { body } = await client.get("/gyms", { query: { limit: 2 } });

    expect(body.nextCursor).toBeNull();
  });

  it("returns an empty page when no gym matches", async () => {
    const { body } = await client.get("/gyms");

    expect(body).toEqual({ items: [], nextCursor: null, totalCount: 0 });
  });

  it("returns totalCount with an empty page when the gym after the cursor was hidden", async () => {
    await createGym({ ratingAvg: 5, ratingCount: 10 });
    const { gym, token } = await createOwnedGym();
    const first = await client.get("/gyms", { query: { limit: 1 } });
    await client.patch(`/gyms/${gym.id}`, { token, body: { status: "hidden" } });

    const second = await client.get("/gyms", { query: { cursor: first.body.nextCursor } });

    expect(second.body).toEqual({ items: [], nextCursor: null, totalCount: 1 });
  });

  it("rejects a rating cursor in distance order", async () => {
    await createGymsWithTies(2);
    const { body } = await client.get("/gyms", { query: { limit: 1 } });

    const response = await client.get("/gyms", {
      query: { ...TAHRIR_SQUARE, cursor: body.nextCursor },
    });

    expect(response.body.fieldErrors).toEqual([{ field: "cursor", code: "invalid" }]);
  });
});

describe("parameters of GET /gyms", () => {
  it.each([
    ["sport=karate", { field: "sport", code: "invalid" }],
    ["sport=mma&sport=karate", { field: "sport", code: "invalid" }],
    ["governorate=atlantis", { field: "governorate", code: "invalid" }],
    ["district=atlantis", { field: "district", code: "invalid" }],
    ["dayOfWeek=7", { field: "dayOfWeek", code: "too_large", params: { max: 6 } }],
    ["dayOfWeek=1.5", { field: "dayOfWeek", code: "invalid" }],
    ["dayOfWeek=", { field: "dayOfWeek", code: "required" }],
    ["dayOfWeek=1&dayOfWeek=2", { field: "dayOfWeek", code: "invalid" }],
    ["rangeStartMin=-1", { field: "rangeStartMin", code: "too_small", params: { min: 0 } }],
    ["rangeStartMin=600&rangeEndMin=600", { field: "rangeEndMin", code: "end_not_after_start" }],
    ["level=expert", { field: "level", code: "invalid" }],
    ["isWomenOnly=maybe", { field: "isWomenOnly", code: "invalid" }],
    [`query=${"a".repeat(81)}`, { field: "query", code: "too_long", params: { max: 80 } }],
    ["query=a%00b", { field: "query", code: "invalid" }],
    ["lat=30", { field: "lng", code: "required" }],
    ["lng=31", { field: "lat", code: "required" }],
    ["lat=91&lng=31", { field: "lat", code: "too_large", params: { max: 90 } }],
    ["lat=NaN&lng=31", { field: "lat", code: "invalid" }],
    ["limit=0", { field: "limit", code: "too_small", params: { min: 1 } }],
    ["limit=51", { field: "limit", code: "too_large", params: { max: 50 } }],
    ["cursor=abc", { field: "cursor", code: "invalid" }],
  ])("answers 422 for %s", async (queryString, fieldError) => {
    const response = await client.get(`/gyms?${queryString}`);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual([fieldError]);
  });

  it("reads a latitude of 1e-200, whose square underflows, as 0", async () => {
    await createGym({ lat: 0, lng: 31 });

    const { body } = await client.get("/gyms", {
      query: { lat: `0.${"0".repeat(199)}1`, lng: 31 },
    });

    expect(body.items).toMatchObject([{ distanceM: 0 }]);
  });

  it("reads coordinates in Arabic-Indic digits", async () => {
    await createGym({ lat: 30.5, lng: 31 });

    const { body } = await client.get("/gyms", { query: { lat: "٣٠٫٥", lng: "٣١" } });

    expect(body.items).toMatchObject([{ distanceM: 0 }]);
  });
});
