import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createTimetableOwner } from "../support/timetable-owner.js";

const testApp = await setUpTestApp();
const { createClassSession } = testApp;

/** The owner of a class on Monday from 18:00 to 19:30 that has a coach and costs 200 EGP a month. */
async function createOwnedClass() {
  const owner = await createTimetableOwner(testApp);
  const { gymId, coachId } = owner;
  const { id } = await createClassSession({ gymId, coachId, priceEgp: 200, priceUnit: "month" });
  const path = `/class-sessions/${id}`;
  return {
    ...owner,
    id,
    path,
    patchClass: (body: object) => owner.sendRequest("PATCH", path, body),
  };
}

describe("PATCH /class-sessions/:id", () => {
  it.each([
    { title: "Pad work" },
    { dayOfWeek: 5 },
    { endMin: 1200 },
    { coachId: null },
    { priceEgp: null },
    {},
  ])("changes %j and no other field", async (changes) => {
    const { patchClass, getPublicGym } = await createOwnedClass();
    const [original] = (await getPublicGym()).classSessions;

    const response = await patchClass(changes);

    expect(response.body).toEqual({ ...original, ...changes });
    expect((await getPublicGym()).classSessions).toEqual([response.body]);
  });

  it.each([
    [{ startMin: 1170 }, "end_not_after_start"],
    [{ sport: "mma" }, "sport_not_at_gym"],
    [{ coachId: "00000000-0000-4000-8000-000000000000" }, "coach_not_at_gym"],
  ])("rejects %j with %s", async (changes, code) => {
    const { patchClass } = await createOwnedClass();

    expect((await patchClass(changes)).body.fieldErrors).toMatchObject([{ code }]);
  });

  it("rejects a move onto another class of the coach", async () => {
    const { gymId, coachId, patchClass } = await createOwnedClass();
    await createClassSession({ gymId, coachId, dayOfWeek: 4, title: "Pad work" });

    const response = await patchClass({ dayOfWeek: 4 });

    expect(response.body).toMatchObject({ code: "coach_overlap", params: { title: "Pad work" } });
  });

  it("applies every change but the day to otherClassSessionIds", async () => {
    const { gymId, patchClass, getPublicGym } = await createOwnedClass();
    const other = await createClassSession({ gymId, dayOfWeek: 4 });
    await createClassSession({ gymId, dayOfWeek: 6 });

    await patchClass({ dayOfWeek: 0, priceEgp: 300, otherClassSessionIds: [other.id] });

    expect((await getPublicGym()).classSessions).toMatchObject([
      { dayOfWeek: 0, priceEgp: 300 },
      { dayOfWeek: 4, priceEgp: 300 },
      { dayOfWeek: 6, priceEgp: null },
    ]);
  });

  it("changes nothing when one of otherClassSessionIds would overlap", async () => {
    const { gymId, coachId, patchClass, getPublicGym } = await createOwnedClass();
    const other = await createClassSession({ gymId, coachId, dayOfWeek: 4 });
    await createClassSession({ gymId, coachId, dayOfWeek: 4, startMin: 1170, endMin: 1230 });
    const originalGym = await getPublicGym();

    const response = await patchClass({ endMin: 1200, otherClassSessionIds: [other.id] });

    expect(response.body.code).toBe("coach_overlap");
    expect(await getPublicGym()).toEqual(originalGym);
  });

  it("does not change another gym's class through otherClassSessionIds", async () => {
    const { patchClass } = await createOwnedClass();
    const otherOwner = await createOwnedClass();

    const response = await patchClass({ priceEgp: 1, otherClassSessionIds: [otherOwner.id] });

    expect(response.status).toBe(404);
    expect((await otherOwner.getPublicGym()).classSessions).toMatchObject([{ priceEgp: 200 }]);
  });
});

describe("DELETE /class-sessions/:id", () => {
  it("deletes that class session only", async () => {
    const { gymId, path, sendRequest, getPublicGym } = await createOwnedClass();
    const other = await createClassSession({ gymId, dayOfWeek: 4 });

    const response = await sendRequest("DELETE", path);

    expect(response.status).toBe(204);
    expect((await getPublicGym()).classSessions).toMatchObject([{ id: other.id }]);
  });

  it("answers 404 for an unknown id", async () => {
    const { sendRequest } = await createOwnedClass();

    expect((await sendRequest("DELETE", `/class-sessions/${randomUUID()}`)).status).toBe(404);
  });
});
