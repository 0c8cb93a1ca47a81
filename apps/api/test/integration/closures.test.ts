import { describe, expect, it } from "vitest";
import { addDaysToDate } from "../../src/domain/cairo-time.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createTimetableOwner, type TimetableOwner } from "../support/timetable-owner.js";

const testApp = await setUpTestApp();
const { createClosure } = testApp;

const EID_DATES = { startDate: "2027-03-09", endDate: "2027-03-11" };

function postClosure(owner: TimetableOwner, body: object) {
  return owner.sendRequest("POST", `/gyms/${owner.gymId}/closures`, body);
}

async function createTwentyClosures(gymId: string, firstDate: string) {
  for (let index = 0; index < 20; index++) {
    const date = addDaysToDate(firstDate, index);
    await createClosure({ gymId, startDate: date, endDate: date });
  }
}

describe("POST /gyms/:id/closures", () => {
  it("shows the closure and its note to visitors", async () => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClosure(owner, { ...EID_DATES, note: "عيد الفطر" });

    expect(response.body).toEqual({ id: expect.any(String), ...EID_DATES, note: "عيد الفطر" });
    expect((await owner.getPublicGym()).closures).toEqual([response.body]);
  });

  it.each([undefined, null, "  "])("stores the note %j as null", async (note) => {
    const owner = await createTimetableOwner(testApp);

    expect((await postClosure(owner, { ...EID_DATES, note })).body.note).toBeNull();
  });

  it.each([
    ["2027-01-11", "2027-01-11"],
    ["2027-01-05", "2027-01-11"],
    ["2027-02-01", "2027-07-30"],
  ])("accepts %s to %s on 2027-01-11", async (startDate, endDate) => {
    const owner = await createTimetableOwner(testApp);

    expect((await postClosure(owner, { startDate, endDate })).status).toBe(201);
  });

  it.each([
    ["2027-03-09", "2027-03-08", "end_date_before_start"],
    ["2027-01-09", "2027-01-10", "date_in_past"],
    ["2029-01-11", "2029-01-11", "date_too_far_ahead"],
    ["2027-02-01", "2027-07-31", "date_range_too_long"],
    ["2027-02-01", "2027-02-30", "invalid"],
  ])("rejects %s to %s with %s", async (startDate, endDate, code) => {
    const owner = await createTimetableOwner(testApp);

    const response = await postClosure(owner, { startDate, endDate });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toMatchObject([{ code }]);
  });

  it("names the closure with which a new one shares a day", async () => {
    const owner = await createTimetableOwner(testApp);
    await createClosure({ gymId: owner.gymId, ...EID_DATES });

    const response = await postClosure(owner, { startDate: "2027-03-11", endDate: "2027-03-12" });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: "closure_overlap", params: EID_DATES });
  });

  it("rejects a 21st future closure", async () => {
    const owner = await createTimetableOwner(testApp);
    await createTwentyClosures(owner.gymId, "2027-02-01");

    const response = await postClosure(owner, EID_DATES);

    expect(response.body).toMatchObject({ code: "too_many_closures", params: { max: 20 } });
  });

  it("does not count 20 past closures towards the limit", async () => {
    const owner = await createTimetableOwner(testApp);
    await createTwentyClosures(owner.gymId, "2026-02-01");

    expect((await postClosure(owner, EID_DATES)).status).toBe(201);
  });
});

describe("DELETE /closures/:id", () => {
  it("deletes that closure only", async () => {
    const { gymId, sendRequest, getPublicGym } = await createTimetableOwner(testApp);
    const closure = await createClosure({ gymId, ...EID_DATES });
    const other = await createClosure({ gymId, startDate: "2027-05-16", endDate: "2027-05-19" });

    await sendRequest("DELETE", `/closures/${closure.id}`);

    expect((await getPublicGym()).closures).toMatchObject([{ id: other.id }]);
  });
});
