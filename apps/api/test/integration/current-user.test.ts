import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, createUser } = await setUpTestApp();

describe("GET /me", () => {
  it.each([
    ["member", false],
    ["moderator", true],
  ] as const)("returns a %s with isModerator %s", async (role, isModerator) => {
    const { token, id, email, displayName, locale } = await createUser({ role });

    const { body } = await client.get("/me", { token });

    expect(body).toEqual({ id, email, displayName, locale, isModerator });
  });
});

describe("PATCH /me", () => {
  it.each([
    ["  منى عادل ", "منى عادل"],
    ["Mona \n Adel", "Mona Adel"],
    ["Mo", "Mo"],
    ["M".repeat(40), "M".repeat(40)],
  ])("stores the display name %j as %j", async (displayName, expectedName) => {
    const { token } = await createUser({ displayName: null });

    await client.patch("/me", { token, body: { displayName } });

    expect((await client.get("/me", { token })).body.displayName).toBe(expectedName);
  });

  it.each([
    [null, "required"],
    ["  ", "required"],
    [" M ", "too_short"],
    ["🥊", "too_short"],
    ["M".repeat(41), "too_long"],
    ["Mo\0na", "invalid"],
  ])("rejects the display name %j as %s", async (displayName, code) => {
    const { token } = await createUser();

    const { body } = await client.patch("/me", { token, body: { displayName } });

    expect(body.fieldErrors).toMatchObject([{ field: "displayName", code }]);
  });

  it("changes the locale and keeps the display name", async () => {
    const { token } = await createUser({ displayName: "Mona", locale: "en" });

    const { body } = await client.patch("/me", { token, body: { locale: "ar" } });

    expect(body).toMatchObject({ displayName: "Mona", locale: "ar" });
  });

  it("ignores role and email in the body", async () => {
    const { token, email } = await createUser();
    const update = { locale: "ar", role: "moderator", email: "omar@example.com" };

    const { body } = await client.patch("/me", { token, body: update });

    expect(body).toMatchObject({ email, isModerator: false });
  });

  it("rejects a body that changes nothing", async () => {
    const { token } = await createUser();

    expect((await client.patch("/me", { token, body: { name: "Mona" } })).status).toBe(422);
  });
});
