import { describe, expect, it } from "vitest";
import { events } from "../../src/db/schema/events.js";
import { visits } from "../../src/db/schema/visits.js";
import { signVisitCode } from "../../src/domain/visit-code.js";
import { NON_PUBLIC_GYMS } from "../support/non-public-gyms.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, database, createUser, createGym, createCoach, createReview } =
  await setUpTestApp();

const GYM_COORDINATES = { lat: 30, lng: 31 };
const METRES_PER_DEGREE = 111_194.93;

function getPositionAt(distanceM: number, accuracyM = 20) {
  return {
    ...GYM_COORDINATES,
    lat: GYM_COORDINATES.lat + distanceM / METRES_PER_DEGREE,
    accuracyM,
  };
}

/** `postVisit` sends the current code from inside the gym, with the given fields replaced. */
async function setUpScan(gymValues: Parameters<typeof createGym>[0] = {}) {
  const member = await createUser();
  const owner = await createUser();
  const gym = await createGym({ ...GYM_COORDINATES, ownerId: owner.id, ...gymValues });
  const payload = signVisitCode(gym);
  const postVisit = (fields = {}, token = member.token) =>
    client.post(`/gyms/${gym.id}/visits`, {
      token,
      body: { payload, ...getPositionAt(0), ...fields },
    });
  return { member, owner, gym, payload, postVisit };
}

describe("a valid scan", () => {
  it("returns the visit with a deadline 48 hours later, and no position", async () => {
    const { gym, postVisit } = await setUpScan();

    const response = await postVisit();

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      id: expect.any(String),
      gym: expect.objectContaining({ id: gym.id, name: gym.name }),
      verifiedAt: "2027-01-11T10:00:00.000Z",
      usedForReview: false,
      reviewDeadline: "2027-01-13T10:00:00.000Z",
      nextReviewAt: null,
      isCoachAtGym: false,
    });
  });

  it("makes one visit and one visit event from 10 concurrent requests", async () => {
    const { postVisit } = await setUpScan();

    const responses = await runConcurrently(10, () => postVisit());

    const [visit] = await database.select().from(visits);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(10).fill(visit?.id));
    expect(await database.select().from(events)).toMatchObject([{ kind: "visit", count: 1 }]);
  });

  it("returns the visit from noon at 23:59 in Cairo", async () => {
    const { postVisit } = await setUpScan();
    const firstResponse = await postVisit();
    clock.setTime("2027-01-11T21:59:59Z");

    expect(await postVisit()).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it("records a second visit at midnight in Cairo", async () => {
    const { postVisit } = await setUpScan();
    await postVisit();
    clock.setTime("2027-01-11T22:00:00Z");

    expect((await postVisit()).status).toBe(201);
    expect(await database.$count(visits)).toBe(2);
  });

  it("records a visit 10 days after a review, and gives the end of the 30-day limit", async () => {
    const { gym, member, postVisit } = await setUpScan();
    await createReview({ gymId: gym.id, userId: member.id });
    clock.advanceTime({ days: 10 });

    expect(await postVisit()).toMatchObject({
      status: 201,
      body: { nextReviewAt: "2027-02-10T10:00:00.000Z" },
    });
  });

  it("reports today's visit as used after its review", async () => {
    const { gym, member, postVisit } = await setUpScan();
    const { visitId } = await createReview({ gymId: gym.id, userId: member.id });

    expect((await postVisit()).body).toMatchObject({ id: visitId, usedForReview: true });
  });

  it("reports that the visitor coaches at the gym", async () => {
    const { gym, member, postVisit } = await setUpScan();
    await createCoach({ gymId: gym.id, userId: member.id });

    expect((await postVisit()).body.isCoachAtGym).toBe(true);
  });

  it("is refused for the gym's owner", async () => {
    const { owner, postVisit } = await setUpScan();

    const response = await postVisit({}, owner.token);

    expect(response).toMatchObject({ status: 403, body: { code: "owner_cannot_review" } });
  });

  it("is refused without a valid token", async () => {
    const { postVisit } = await setUpScan();

    expect((await postVisit({}, "unknown")).status).toBe(401);
  });

  it.each(NON_PUBLIC_GYMS)("answers 404 at a %s gym", async (_status, gymValues) => {
    const { postVisit } = await setUpScan(gymValues);

    expect((await postVisit()).status).toBe(404);
  });
});

describe("the code check", () => {
  const INVALID_CODE = { status: 422, body: { code: "visit_code_invalid" } };

  it.each(["", "https://example.com/menu", "::", "a:1:b", "جولة:١:\u0000"])(
    "rejects the payload %j as invalid",
    async (payload) => {
      const { postVisit } = await setUpScan();

      expect(await postVisit({ payload })).toMatchObject(INVALID_CODE);
    },
  );

  it("rejects another gym's code as invalid", async () => {
    const { postVisit } = await setUpScan();

    expect(await postVisit({ payload: signVisitCode(await createGym()) })).toMatchObject(
      INVALID_CODE,
    );
  });

  it("rejects a code signed with another secret as invalid", async () => {
    const { gym, postVisit } = await setUpScan();
    const payload = signVisitCode({ ...gym, visitCodeSecret: "another secret" });

    expect(await postVisit({ payload })).toMatchObject(INVALID_CODE);
  });

  it("rejects version 1's signature with the version changed to 2 as invalid", async () => {
    const { gym, postVisit } = await setUpScan({ visitCodeVersion: 2 });
    const payload = signVisitCode({ ...gym, visitCodeVersion: 1 }).replace(":1:", ":2:");

    expect(await postVisit({ payload })).toMatchObject(INVALID_CODE);
  });

  it("rejects the previous code as outdated after regeneration", async () => {
    const { gym, owner, payload, postVisit } = await setUpScan();
    await client.post(`/gyms/${gym.id}/visit-code`, { token: owner.token });

    expect(await postVisit({ payload })).toMatchObject({
      status: 422,
      body: {
        code: "visit_code_outdated",
        message: "Code is old, ask the gym for the current one.",
      },
    });
  });

  it("accepts the regenerated code", async () => {
    const { gym, owner, postVisit } = await setUpScan();
    const { body } = await client.post(`/gyms/${gym.id}/visit-code`, { token: owner.token });

    expect((await postVisit({ payload: body.payload })).status).toBe(201);
  });

  it("runs before the location check", async () => {
    const { gym, postVisit } = await setUpScan({ visitCodeVersion: 2 });
    const payload = signVisitCode({ ...gym, visitCodeVersion: 1 });

    expect((await postVisit({ payload, lat: null })).body.code).toBe("visit_code_outdated");
  });
});

describe("the location check", () => {
  it.each([
    [80, 20],
    [149.9, 0],
    [170.4, 20.5],
    [249.9, 100],
    [249.9, 200],
  ])("accepts a visit %d m from the gym with accuracy %d m", async (distanceM, accuracyM) => {
    const { postVisit } = await setUpScan();

    expect((await postVisit(getPositionAt(distanceM, accuracyM))).status).toBe(201);
  });

  it.each([
    [500, 20],
    [150.1, 0],
    [170.6, 20.5],
    [250.1, 100],
    [250.1, 200],
  ])("rejects a visit %d m from the gym with accuracy %d m", async (distanceM, accuracyM) => {
    const { postVisit } = await setUpScan();

    expect(await postVisit(getPositionAt(distanceM, accuracyM))).toMatchObject({
      status: 422,
      body: { code: "location_too_far", message: "You seem to be away from this gym." },
    });
  });

  it.each([200.1, 201, null, undefined])(
    "rejects accuracy %s before the distance is checked",
    async (accuracyM) => {
      const { postVisit } = await setUpScan();

      expect(await postVisit({ ...getPositionAt(500), accuracyM })).toMatchObject({
        status: 422,
        body: {
          code: "location_imprecise",
          message: "Location too imprecise, move near a window.",
        },
      });
    },
  );

  it.each([
    ["a null lat", { lat: null }],
    ["no lng", { lng: undefined }],
    ["no position", { lat: undefined, lng: undefined, accuracyM: undefined }],
  ])("requires a location when the body has %s", async (_description, fields) => {
    const { postVisit } = await setUpScan();

    expect(await postVisit(fields)).toMatchObject({
      status: 422,
      body: { code: "location_required", message: "Location permission needed." },
    });
  });

  it.each([
    ["accuracyM", -1],
    ["lat", 91],
    ["lng", "east"],
  ])("names the field when %s is %j", async (field, value) => {
    const { postVisit } = await setUpScan();

    expect(await postVisit({ [field]: value })).toMatchObject({
      status: 422,
      body: { fieldErrors: [{ field }] },
    });
  });

  it("stores neither a visit nor an event when it fails", async () => {
    const { postVisit } = await setUpScan();

    await postVisit(getPositionAt(500));

    expect(await database.$count(visits)).toBe(0);
    expect(await database.$count(events)).toBe(0);
  });

  it("also applies to a second scan on the same date", async () => {
    const { postVisit } = await setUpScan();
    await postVisit();

    expect((await postVisit(getPositionAt(500))).body.code).toBe("location_too_far");
  });
});
