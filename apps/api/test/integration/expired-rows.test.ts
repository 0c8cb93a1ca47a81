import { describe, expect, it } from "vitest";
import { authSessions, signInCodes } from "../../src/db/schema/auth.js";
import { rateLimits } from "../../src/db/schema/rate-limits.js";
import { deleteExpiredRows } from "../../src/services/expired-rows.service.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { clock, createUser, database, dependencies } = await setUpTestApp();

describe("deleteExpiredRows", () => {
  it.each([
    [1, 89],
    [0, 90],
  ])("leaves %i auth sessions after %i days", async (expectedCount, days) => {
    await createUser();
    clock.advanceTime({ days });

    await deleteExpiredRows(dependencies);

    expect(await database.$count(authSessions)).toBe(expectedCount);
  });

  it.each([
    [1, 23],
    [0, 24],
  ])("leaves %i expired sign-in codes after %i hours", async (expectedCount, hours) => {
    const now = clock.getCurrentTime();
    await database.insert(signInCodes).values({
      email: "salma@example.com",
      locale: "en",
      codeHash: "hash",
      createdAt: now,
      expiresAt: now,
    });
    clock.advanceTime({ hours });

    await deleteExpiredRows(dependencies);

    expect(await database.$count(signInCodes)).toBe(expectedCount);
  });

  it.each([
    [1, 59],
    [0, 60],
  ])("leaves %i counters of a 60 s window after %i seconds", async (expectedCount, seconds) => {
    const expire = clock.getCurrentTime().getTime() + 60_000;
    await database.insert(rateLimits).values({ key: "test", expire });
    clock.advanceTime({ seconds });

    await deleteExpiredRows(dependencies);

    expect(await database.$count(rateLimits)).toBe(expectedCount);
  });
});
