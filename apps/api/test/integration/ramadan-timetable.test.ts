import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createTimetableOwner } from "../support/timetable-owner.js";

const testApp = await setUpTestApp();
const { client, clock, createClassSession } = testApp;

const DATES = { startDate: "2027-02-08", endDate: "2027-03-08" };

/** One coach teaches Monday from 18:00 to 19:30 and then until 21:00. */
async function createEveningGym() {
  const { gymId, coachId, sendRequest, getPublicGym } = await createTimetableOwner(testApp);
  await createClassSession({ gymId, coachId, title: "Pad work", priceEgp: 150, isForKids: true });
  await createClassSession({ gymId, coachId, title: "Sparring", startMin: 1170, endMin: 1260 });
  const path = `/gyms/${gymId}/ramadan-timetable`;
  return {
    getPublicGym,
    createRamadan: (values: object = {}) => sendRequest("POST", path, { ...DATES, ...values }),
    patchDates: (dates: object) => sendRequest("PATCH", path, dates),
    shiftRamadan: (shiftMin: number, timetableConfirmedAt?: string) =>
      sendRequest("POST", `${path}/shift`, { shiftMin, timetableConfirmedAt }),
    deleteRamadan: () => sendRequest("DELETE", path),
    getClasses: async (kind: string) =>
      (await getPublicGym()).classSessions.filter(({ timetableKind }) => timetableKind === kind),
  };
}

describe("GET /ramadan-dates", () => {
  it("suggests 8 February to 8 March in January 2027", async () => {
    expect((await client.get("/ramadan-dates")).body).toEqual(DATES);
  });

  it("suggests the next year from midnight in Cairo after the last day", async () => {
    clock.setTime("2027-03-08T22:00:00Z");

    expect((await client.get("/ramadan-dates")).body.startDate).toBe("2028-01-28");
  });
});

describe("POST /gyms/:id/ramadan-timetable", () => {
  it("copies every field of the regular classes", async () => {
    const { createRamadan, getClasses } = await createEveningGym();

    await createRamadan();

    const expectedClasses = (await getClasses("regular")).map((classSession) => ({
      ...classSession,
      id: expect.not.stringMatching(classSession.id),
      timetableKind: "ramadan",
    }));
    expect(await getClasses("ramadan")).toEqual(expectedClasses);
  });

  it("stores the dates", async () => {
    const { createRamadan, getPublicGym } = await createEveningGym();

    await createRamadan();

    expect(await getPublicGym()).toMatchObject({
      ramadanStartDate: "2027-02-08",
      ramadanEndDate: "2027-03-08",
    });
  });

  it.each([
    [180, [{ startMin: 1260 }, { endMin: 1440 }]],
    [-1080, [{ startMin: 0 }, { endMin: 180 }]],
  ])("shifts the copy by %i min, up to midnight", async (shiftMin, expectedClasses) => {
    const { createRamadan, getClasses } = await createEveningGym();

    await createRamadan({ shiftMin });

    expect(await getClasses("ramadan")).toMatchObject(expectedClasses);
  });

  it.each([
    [181, { title: "Sparring", dayOfWeek: 2, startMin: 1170, endMin: 1260 }],
    [-1081, { title: "Pad work", dayOfWeek: 2, startMin: 1080, endMin: 1170 }],
  ])("names the class that a shift of %i min moves across midnight", async (shiftMin, params) => {
    const { createRamadan } = await createEveningGym();

    const response = await createRamadan({ shiftMin });

    expect(response.status).toBe(422);
    expect(response.body).toMatchObject({
      code: "shift_crosses_midnight",
      fieldErrors: [{ params }],
    });
  });

  it("stores nothing when the shift crosses midnight", async () => {
    const { createRamadan, getPublicGym } = await createEveningGym();
    const originalGym = await getPublicGym();

    await createRamadan({ shiftMin: 240 });

    expect(await getPublicGym()).toEqual(originalGym);
  });

  it.each([
    ["2027-02-08", "2027-02-07", "end_date_before_start"],
    ["2026-02-18", "2026-03-19", "date_in_past"],
    ["2027-02-08", "2027-03-25", "date_range_too_long"],
  ])("rejects %s to %s with %s", async (startDate, endDate, code) => {
    const { createRamadan } = await createEveningGym();

    const response = await createRamadan({ startDate, endDate });

    expect(response.body.fieldErrors).toMatchObject([{ field: "endDate", code }]);
  });

  it("makes one copy for 3 concurrent requests", async () => {
    const { createRamadan, getClasses } = await createEveningGym();

    const responses = await Promise.all([createRamadan(), createRamadan(), createRamadan()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409]);
    expect(await getClasses("ramadan")).toHaveLength(2);
  });

  it("refuses a gym without regular classes", async () => {
    const { gymId, sendRequest } = await createTimetableOwner(testApp);

    const response = await sendRequest("POST", `/gyms/${gymId}/ramadan-timetable`, DATES);

    expect(response.body.code).toBe("regular_timetable_empty");
  });
});

describe("POST /gyms/:id/ramadan-timetable/shift", () => {
  it.each([30, -30])("moves back-to-back classes of one coach by %i min", async (shiftMin) => {
    const { createRamadan, shiftRamadan, getClasses } = await createEveningGym();
    await createRamadan();

    await shiftRamadan(shiftMin);

    expect(await getClasses("ramadan")).toMatchObject([
      { startMin: 1080 + shiftMin, endMin: 1170 + shiftMin },
      { startMin: 1170 + shiftMin, endMin: 1260 + shiftMin },
    ]);
  });

  it("applies a repeated request once when it gives timetableConfirmedAt", async () => {
    const { createRamadan, shiftRamadan, getClasses, getPublicGym } = await createEveningGym();
    await createRamadan();
    const { timetableConfirmedAt } = await getPublicGym();
    clock.advanceTime({ minutes: 1 });
    await shiftRamadan(60, timetableConfirmedAt);

    const response = await shiftRamadan(60, timetableConfirmedAt);

    expect(response.body.code).toBe("timetable_changed");
    expect(await getClasses("ramadan")).toMatchObject([{ startMin: 1140 }, { startMin: 1230 }]);
  });

  it("leaves the regular timetable unchanged", async () => {
    const { createRamadan, shiftRamadan, getClasses } = await createEveningGym();
    const regularClasses = await getClasses("regular");

    await createRamadan({ shiftMin: 60 });
    await shiftRamadan(60);

    expect(await getClasses("regular")).toEqual(regularClasses);
  });

  it("changes nothing when one class would cross midnight", async () => {
    const { createRamadan, shiftRamadan, getPublicGym } = await createEveningGym();
    await createRamadan({ shiftMin: 120 });
    const originalGym = await getPublicGym();

    const response = await shiftRamadan(90);

    expect(response.body.params).toEqual({ titles: "Sparring" });
    expect(await getPublicGym()).toEqual(originalGym);
  });

  it("answers 404 without a Ramadan timetable", async () => {
    const { shiftRamadan } = await createEveningGym();

    expect((await shiftRamadan(60)).status).toBe(404);
  });
});

describe("PATCH /gyms/:id/ramadan-timetable", () => {
  it("reuses the classes of 2026 with the dates of 2027", async () => {
    const { gymId, sendRequest, getPublicGym } = await createTimetableOwner(testApp, {
      ramadanStartDate: "2026-02-18",
      ramadanEndDate: "2026-03-19",
    });
    const { id } = await createClassSession({ gymId, timetableKind: "ramadan" });

    await sendRequest("PATCH", `/gyms/${gymId}/ramadan-timetable`, DATES);

    expect(await getPublicGym()).toMatchObject({
      ramadanStartDate: "2027-02-08",
      ramadanEndDate: "2027-03-08",
      classSessions: [{ id }],
    });
  });

  it("answers 404 without a Ramadan timetable", async () => {
    const { patchDates } = await createEveningGym();

    expect((await patchDates(DATES)).status).toBe(404);
  });
});

describe("DELETE /gyms/:id/ramadan-timetable", () => {
  it("removes the Ramadan classes and dates, and nothing else", async () => {
    const { createRamadan, deleteRamadan, getPublicGym } = await createEveningGym();
    const originalGym = await getPublicGym();
    await createRamadan();

    await deleteRamadan();

    expect(await getPublicGym()).toEqual(originalGym);
  });
});
