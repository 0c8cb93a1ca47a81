import { describe, expect, it } from "vitest";
import { grantModeratorRole } from "../../src/services/moderator-role.service.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, clock, database, createUser } = await setUpTestApp();

describe("grantModeratorRole", () => {
  it("opens the queue to the account's current token, whatever the address's case", async () => {
    const { token } = await createUser({ email: "dina@example.com" });

    await grantModeratorRole(database, " Dina@Example.com ");

    expect((await client.get("/moderation/reports", { token })).status).toBe(200);
  });

  it.each([
    ["dina", "is not an email address"],
    ["nobody@example.com", "No account has the email nobody@example.com"],
    ["banned@example.com", "is banned"],
  ])("rejects %s", async (email, expectedMessage) => {
    await createUser({ email: "banned@example.com", bannedAt: clock.getCurrentTime() });

    await expect(grantModeratorRole(database, email)).rejects.toThrow(expectedMessage);
  });
});
