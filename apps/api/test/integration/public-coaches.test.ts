import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { coachPageSchema, coachSchema } from "../../src/schemas/public-coach.schema.js";
import { getAllItems, getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createClassSession, createClosure, createCoach, createGym } = await setUpTestApp();

describe("GET /coaches", () => {
  it("returns a coach with the gym's name in the declared shape", async () => {
    const gym = await createGym({ name: "Iron Fist" });
    await createCoach({ gymId: gym.id, name: "Mona Adel", photoId: randomUUID() });

    const { body } = await client.get("/coaches", { query: { query: "mona" } });

    expect(coachPageSchema.parse(body)).toEqual(body);
    expect(body.items).toMatchObject([{ name: "Mona Adel", gymNames: ["Iron Fist"] }]);
  });

  it("pages through 5 coaches with ties, the most rated first", async () => {
    for (const ratingCount of [0, 7, 3, 3, 3]) await createCoach({ name: "Mona", ratingCount });

    const items = await getAllItems(client, "/coaches", { query: { query: "mona", limit: 2 } });

    expect(items.map(({ ratingCount }) => ratingCount)).toEqual([7, 3, 3, 3, 0]);
    expect(new Set(getIds(items)).size).toBe(5);
  });

  it("requires a query", async () => {
    const { body } = await client.get("/coaches");

    expect(body.fieldErrors).toEqual([{ field: "query", code: "required" }]);
  });
});

describe("GET /coaches/:id", () => {
  it("returns each gym's Ramadan dates and closures in the declared shape", async () => {
    const ramadanDates = { ramadanStartDate: "2027-02-08", ramadanEndDate: "2027-03-08" };
    const { id: gymId } = await createGym(ramadanDates);
    const coach = await createCoach({ gymId });
    await createClassSession({ gymId, coachId: coach.id });
    const closure = await createClosure({ gymId, startDate: "2027-03-09", endDate: "2027-03-11" });

    const { body } = await client.get(`/coaches/${coach.id}`);

    expect(coachSchema.parse(body)).toEqual(body);
    expect(body.gyms).toMatchObject([{ ...ramadanDates, closures: [{ id: closure.id }] }]);
  });

  it("lists only the classes that the coach teaches", async () => {
    const { id: gymId } = await createGym();
    const [coach, colleague] = [await createCoach({ gymId }), await createCoach({ gymId })];
    const ownClass = await createClassSession({ gymId, coachId: coach.id });
    await createClassSession({ gymId, coachId: colleague.id });

    const { body } = await client.get(`/coaches/${coach.id}`);

    expect(getIds(body.gyms[0].classSessions)).toEqual([ownClass.id]);
  });

  it("returns a coach who has an account and no gym", async () => {
    const coach = await createCoach({ experienceYears: 12, whatsapp: "+201112345678" });

    const { body } = await client.get(`/coaches/${coach.id}`);

    expect(body).toMatchObject({ experienceYears: 12, whatsapp: "+201112345678", gyms: [] });
  });
});
