import { describe, expect, it } from "vitest";
import searchCases from "../fixtures/search-queries.json" with { type: "json" };
import { getIds } from "../support/pages.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createCoach, createGym, linkCoach } = await setUpTestApp();

describe("name matching", () => {
  it.each([
    ...searchCases,
    { name: "إسلام", query: "أسلام", expectedMatch: true },
    { name: "آمال", query: "ٱمال", expectedMatch: true },
    { name: "علي كمال", query: "علی کمال", expectedMatch: true },
    { name: "ملاكمة", query: "ﻣﻼﻛﻤﺔ", expectedMatch: true },
    { name: "Round 12", query: "۱۲", expectedMatch: true },
    { name: "نادي النيل", query: "\u200f النيل\u00a0نادى ", expectedMatch: true },
    { name: "Cairo Boxing", query: "boxing,cairo", expectedMatch: true },
    { name: "MMA House", query: "m.m.a", expectedMatch: true },
    { name: "Ali's Gym", query: "ali’s", expectedMatch: true },
    { name: "Iron Fist", query: "iro", expectedMatch: true },
    { name: "Iron Fist", query: "iron 🥊", expectedMatch: true },
    { name: "Iron Fist", query: "iron club", expectedMatch: false },
    { name: "Gym", query: "g%m", expectedMatch: false },
    { name: "Gym", query: "%", expectedMatch: false },
    { name: "Gym", query: "\\", expectedMatch: false },
  ])(
    "is $expectedMatch for the name $name and the query $query",
    async ({ name, query, expectedMatch }) => {
      await createGym({ name });
      await createCoach({ name });

      const gyms = await client.get("/gyms", { query: { query } });
      const coaches = await client.get("/coaches", { query: { query } });

      expect(gyms.body.items).toHaveLength(expectedMatch ? 1 : 0);
      expect(coaches.body.items).toHaveLength(expectedMatch ? 1 : 0);
    },
  );
});

describe("GET /gyms?query=", () => {
  it("finds the gym where the named coach is active, not the one where invited", async () => {
    const [activeGym, invitedGym] = [await createGym(), await createGym()];
    const coach = await createCoach({ name: "Mona Adel" });
    await linkCoach({ gymId: activeGym.id, coachId: coach.id });
    await linkCoach({ gymId: invitedGym.id, coachId: coach.id, status: "invited" });

    const { body } = await client.get("/gyms", { query: { query: "mona" } });

    expect(getIds(body.items)).toEqual([activeGym.id]);
  });

  it("counts a gym once when its name and its coach's name both match", async () => {
    const gym = await createGym({ name: "Team Adel" });
    await createCoach({ gymId: gym.id, name: "Mona Adel" });

    const { body } = await client.get("/gyms", { query: { query: "adel" } });

    expect(body).toMatchObject({ items: [{ id: gym.id }], totalCount: 1 });
  });

  it("applies the other filters too", async () => {
    await createGym({ name: "Iron Fist", governorate: "giza" });

    const { body } = await client.get("/gyms", { query: { query: "iron", governorate: "cairo" } });

    expect(body.items).toEqual([]);
  });

  it("ignores a query of spaces", async () => {
    await createGym();

    const { body } = await client.get("/gyms", { query: { query: "  " } });

    expect(body.items).toHaveLength(1);
  });
});
