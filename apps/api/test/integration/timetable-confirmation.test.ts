import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createTimetableOwner } from "../support/timetable-owner.js";

const testApp = await setUpTestApp();
const { clock, createClassSession } = testApp;

const DATES = { startDate: "2027-02-08", endDate: "2027-03-08" };
const CLASS_INPUT = {
  title: "Sparring",
  sport: "boxing",
  level: "all",
  daysOfWeek: [0],
  startMin: 600,
  endMin: 660,
};

describe("timetableConfirmedAt", () => {
  it.each([
    ["POST", "/gyms/:gymId/timetable-confirmation", undefined],
    ["POST", "/gyms/:gymId/class-sessions", CLASS_INPUT],
    ["PATCH", "/class-sessions/:classSessionId", { priceEgp: 100 }],
    ["DELETE", "/class-sessions/:classSessionId", undefined],
    ["PATCH", "/gyms/:gymId/ramadan-timetable", DATES],
    ["POST", "/gyms/:gymId/ramadan-timetable/shift", { shiftMin: 60 }],
    ["DELETE", "/gyms/:gymId/ramadan-timetable", undefined],
  ])("becomes the current time after %s %s", async (method, pathTemplate, body) => {
    const { gymId, sendRequest, getPublicGym } = await createTimetableOwner(testApp, {
      ramadanStartDate: DATES.startDate,
      ramadanEndDate: DATES.endDate,
    });
    const classSession = await createClassSession({ gymId });
    const path = pathTemplate.replace(":gymId", gymId).replace(":classSessionId", classSession.id);
    clock.setTime("2027-01-20T09:00:00Z");

    await sendRequest(method, path, body);

    expect((await getPublicGym()).timetableConfirmedAt).toBe("2027-01-20T09:00:00.000Z");
  });

  it("is unchanged by a rejected request", async () => {
    const { gymId, sendRequest, getPublicGym } = await createTimetableOwner(testApp, {
      timetableConfirmedAt: new Date("2026-10-01T09:00:00Z"),
    });

    await sendRequest("POST", `/gyms/${gymId}/class-sessions`, { ...CLASS_INPUT, sport: "mma" });

    expect((await getPublicGym()).timetableConfirmedAt).toBe("2026-10-01T09:00:00.000Z");
  });
});
