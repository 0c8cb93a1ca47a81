import { describe, expect, it } from "vitest";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createTimetableOwner, type TimetableOwner } from "../support/timetable-owner.js";

const testApp = await setUpTestApp();
const { createClassSession, createCoach, createGym, linkCoach } = testApp;

/** Monday from 18:00 to 19:30, like the builder's class session. */
function postClass(owner: TimetableOwner, values: object = {}) {
  return owner.sendRequest("POST", `/gyms/${owner.gymId}/class-sessions`, {
    title: "Sparring",
    sport: "boxing",
    level: "advanced",
    daysOfWeek: [2],
    startMin: 1080,
    endMin: 1170,
    ...values,
  });
}

describe("POST /gyms/:id/class-sessions", () => {
  it("creates one class session for each of 3 days", async () => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner, { daysOfWeek: [4, 0, 2] });

    expect(response.status).toBe(201);
    expect(response.body.items).toMatchObject([
      { dayOfWeek: 0 },
      { dayOfWeek: 2 },
      { dayOfWeek: 4 },
    ]);
    expect((await owner.getPublicGym()).classSessions).toEqual(response.body.items);
  });

  it("creates one class session for a repeated day", async () => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner, { daysOfWeek: [2, 2] });

    expect(response.body.items).toHaveLength(1);
  });

  it("applies a repeated request once when it gives timetableConfirmedAt", async () => {
    const timetableConfirmedAt = new Date("2027-01-01T09:00:00Z");
    const owner = await createTimetableOwner(testApp, { timetableConfirmedAt });
    await postClass(owner, { timetableConfirmedAt });

    const response = await postClass(owner, { timetableConfirmedAt });

    expect(response.body.code).toBe("timetable_changed");
    expect((await owner.getPublicGym()).classSessions).toHaveLength(1);
  });

  it("defaults to a regular class for everyone with no coach or price", async () => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner);

    expect(response.body.items[0]).toMatchObject({
      timetableKind: "regular",
      coachId: null,
      priceEgp: null,
      priceUnit: "class",
      isWomenOnly: false,
      isForKids: false,
    });
  });

  it.each([
    [{ endMin: 1440 }, { endMin: 1440 }],
    [{ priceEgp: 0 }, { priceEgp: 0 }],
    [{ priceEgp: "١٤٠٠" }, { priceEgp: 1400 }],
    [{ title: "  ملاكمة  " }, { title: "ملاكمة" }],
  ])("stores %j as %j", async (values, expected) => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner, values);

    expect(response.body.items).toMatchObject([expected]);
  });

  it.each([
    [{ endMin: 1020 }, "endMin", "end_not_after_start"],
    [{ endMin: 1080 }, "endMin", "end_not_after_start"],
    [{ endMin: 1441 }, "endMin", "too_large"],
    [{ daysOfWeek: [] }, "daysOfWeek", "too_short"],
    [{ daysOfWeek: [7] }, "daysOfWeek", "too_large"],
    [{ title: " " }, "title", "required"],
    [{ priceEgp: -1 }, "priceEgp", "too_small"],
    [{ sport: "mma" }, "sport", "sport_not_at_gym"],
  ])("rejects %j: %s is %s", async (values, field, code) => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner, values);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toMatchObject([{ field, code }]);
  });

  it("rejects a coach whose invitation is not accepted", async () => {
    const owner = await createTimetableOwner(testApp);
    const coach = await createCoach();
    await linkCoach({ gymId: owner.gymId, coachId: coach.id, status: "invited" });

    const response = await postClass(owner, { coachId: coach.id });

    expect(response.body.fieldErrors).toEqual([{ field: "coachId", code: "coach_not_at_gym" }]);
  });

  it("rejects a coach of another gym", async () => {
    const owner = await createTimetableOwner(testApp);
    const { coachId } = await createTimetableOwner(testApp);

    const response = await postClass(owner, { coachId });

    expect(response.body.fieldErrors).toEqual([{ field: "coachId", code: "coach_not_at_gym" }]);
  });

  it("rejects a Ramadan class when the gym has no Ramadan timetable", async () => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClass(owner, { timetableKind: "ramadan" });

    expect(response.status).toBe(404);
  });

  it.each([
    { daysOfWeek: [0], status: 201, expectedCount: 200 },
    { daysOfWeek: [0, 1], status: 422, expectedCount: 199 },
  ])("answers $status to days $daysOfWeek with 199 classes stored", async (example) => {
    const owner = await createTimetableOwner(testApp);
    await runConcurrently(199, () => createClassSession({ gymId: owner.gymId }));

    const response = await postClass(owner, { daysOfWeek: example.daysOfWeek });

    expect(response.status).toBe(example.status);
    expect((await owner.getPublicGym()).classSessions).toHaveLength(example.expectedCount);
  });
});

describe("coach overlap", () => {
  it("names the other class when they share one minute", async () => {
    const owner = await createTimetableOwner(testApp);
    const { gymId, coachId } = owner;
    const other = await createClassSession({ gymId, coachId, title: "Pad work" });

    const response = await postClass(owner, { coachId, startMin: 1169, endMin: 1230 });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: "coach_overlap",
      params: {
        classSessionId: other.id,
        title: "Pad work",
        dayOfWeek: 2,
        startMin: 1080,
        endMin: 1170,
      },
    });
  });

  it("creates nothing when 1 of 3 days overlaps", async () => {
    const owner = await createTimetableOwner(testApp);
    const { gymId, coachId } = owner;
    await createClassSession({ gymId, coachId });

    await postClass(owner, { coachId, daysOfWeek: [0, 2, 4] });

    expect((await owner.getPublicGym()).classSessions).toHaveLength(1);
  });

  it.each([
    ["that ends at its start", { startMin: 1020, endMin: 1080 }],
    ["that starts at its end", { startMin: 1170, endMin: 1230 }],
    ["on another day", { dayOfWeek: 3 }],
    ["in the other timetable", { timetableKind: "ramadan" as const }],
  ])("allows the coach another class %s", async (_description, values) => {
    const owner = await createTimetableOwner(testApp);
    const { gymId, coachId } = owner;
    await createClassSession({ gymId, coachId, ...values });

    expect((await postClass(owner, { coachId })).status).toBe(201);
  });

  it("allows the coach a simultaneous class at another gym", async () => {
    const owner = await createTimetableOwner(testApp);
    const otherGym = await createGym();
    const { id: coachId } = await createCoach();
    await linkCoach({ gymId: owner.gymId, coachId });
    await linkCoach({ gymId: otherGym.id, coachId });
    await createClassSession({ gymId: otherGym.id, coachId });

    expect((await postClass(owner, { coachId })).status).toBe(201);
  });

  it("allows two simultaneous classes without a coach", async () => {
    const owner = await createTimetableOwner(testApp);
    await createClassSession({ gymId: owner.gymId });

    expect((await postClass(owner)).status).toBe(201);
  });

  it("accepts 1 of 6 concurrent overlapping requests and names it to the others", async () => {
    const owner = await createTimetableOwner(testApp);

    const responses = await runConcurrently(6, () => postClass(owner, { coachId: owner.coachId }));

    expect(responses.filter(({ body }) => body.code === "coach_overlap")).toHaveLength(5);
    expect((await owner.getPublicGym()).classSessions).toHaveLength(1);
  });
});
