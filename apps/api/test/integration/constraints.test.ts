import { eq, sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { gymCoaches } from "../../src/db/schema/coaches.js";
import { classSessions } from "../../src/db/schema/timetables.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { createClassSession, createCoach, createGym, database } = await setUpTestApp();

function expectViolation(result: Promise<unknown>, constraint: string) {
  return expect(result).rejects.toMatchObject({ cause: { constraint } });
}

/** Returns the ids of a gym and its coach, who teaches on Monday from 1080 to 1170. */
async function createCoachedClass() {
  const { id: gymId } = await createGym();
  const { id: coachId } = await createCoach({ gymId });
  await createClassSession({ gymId, coachId, startMin: 1080, endMin: 1170 });
  return { gymId, coachId };
}

describe("gym constraints", () => {
  it.each([{ sports: [] }, { lat: null, lng: null }, { whatsapp: null }])(
    "rejects a published gym with %o",
    async (values) => {
      await expectViolation(createGym(values), "gyms_published_is_complete");
    },
  );
});

describe("class session constraints", () => {
  it("rejects a class that overlaps the coach's other class by one minute", async () => {
    const ids = await createCoachedClass();

    await expectViolation(
      createClassSession({ ...ids, startMin: 1169, endMin: 1230 }),
      "class_sessions_coach_overlap",
    );
  });

  it.each([
    { startMin: 1170, endMin: 1230 },
    { dayOfWeek: 3 },
    { timetableKind: "ramadan" },
  ] as const)("accepts a second class of the coach with %o", async (values) => {
    const ids = await createCoachedClass();

    await createClassSession({ ...ids, ...values });

    expect(await database.$count(classSessions)).toBe(2);
  });

  it("lets one statement shift back-to-back classes by 30 minutes", async () => {
    const ids = await createCoachedClass();
    await createClassSession({ ...ids, startMin: 1170, endMin: 1230 });

    const { rowCount } = await database
      .update(classSessions)
      .set({ startMin: sql`start_min + 30`, endMin: sql`end_min + 30` });

    expect(rowCount).toBe(2);
  });

  it("rejects a coach who is linked to another gym", async () => {
    const { coachId } = await createCoachedClass();
    const otherGym = await createGym();

    await expectViolation(
      createClassSession({ gymId: otherGym.id, coachId }),
      "class_sessions_coach_link",
    );
  });

  it("keeps the class without its coach when the link is deleted", async () => {
    const { gymId, coachId } = await createCoachedClass();

    await database.delete(gymCoaches).where(eq(gymCoaches.coachId, coachId));

    expect(await database.select().from(classSessions)).toMatchObject([{ gymId, coachId: null }]);
  });
});
