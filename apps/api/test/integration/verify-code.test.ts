import { describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/users.js";
import { sendCode } from "../../src/services/email-code.service.js";
import { runConcurrently } from "../support/run-concurrently.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createSignInRequests, EMAIL } from "../support/sign-in-requests.js";

const { client, clock, database, dependencies, mailer, createUser } = await setUpTestApp();
const { verifyCode, receiveCode } = createSignInRequests({ client, mailer });

function getIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

function verifyConcurrently(code: string, requestCount: number) {
  return runConcurrently(requestCount, () => verifyCode(code));
}

function convertDigits(code: string, digits: string) {
  return code.replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}

describe("POST /auth/verify-code", () => {
  it("creates an account without a display name, in the locale of the request", async () => {
    const { body } = await verifyCode(await receiveCode({ locale: "ar" }));

    expect(body.user).toEqual({
      id: expect.any(String),
      email: EMAIL,
      displayName: null,
      locale: "ar",
      isModerator: false,
    });
  });

  it("returns a token of the existing account", async () => {
    const user = await createUser({ email: EMAIL });

    const { token } = (await verifyCode(await receiveCode())).body;

    expect((await client.get("/me", { token })).body.id).toBe(user.id);
  });

  it("records each sign-in as the time of accepting the terms", async () => {
    await createUser({ email: EMAIL });
    clock.advanceTime({ days: 3 });

    await verifyCode(await receiveCode());

    expect(await database.select().from(users)).toMatchObject([
      { termsAcceptedAt: clock.getCurrentTime() },
    ]);
  });

  it.each<[string, (code: string) => string]>([
    ["Arabic-Indic digits", (code) => convertDigits(code, "٠١٢٣٤٥٦٧٨٩")],
    ["Eastern Arabic-Indic digits", (code) => convertDigits(code, "۰۱۲۳۴۵۶۷۸۹")],
    ["spaces", (code) => ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`],
    ["direction marks", (code) => `\u2066${code}\u2069`],
  ])("accepts a code with %s", async (_description, formatCode) => {
    expect((await verifyCode(formatCode(await receiveCode()))).status).toBe(200);
  });

  it.each(["12345", "1234567", "12345a"])("rejects %j as a field error", async (code) => {
    expect((await verifyCode(code)).body.fieldErrors).toEqual([{ field: "code", code: "invalid" }]);
  });

  it("reports 4 remaining attempts after an incorrect code", async () => {
    expect(await verifyCode(getIncorrectCode(await receiveCode()))).toMatchObject({
      status: 422,
      body: { code: "code_incorrect", params: { remainingAttemptCount: 4 } },
    });
  });

  it.each([
    [4, 200],
    [5, 422],
  ])("answers the correct code after %i incorrect attempts with %i", async (count, status) => {
    const code = await receiveCode();
    await verifyConcurrently(getIncorrectCode(code), count);

    expect((await verifyCode(code)).status).toBe(status);
  });

  it("checks only 5 of 20 concurrent attempts", async () => {
    const responses = await verifyConcurrently(getIncorrectCode(await receiveCode()), 20);

    expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  });

  it("issues 1 token for 20 concurrent uses of a code", async () => {
    const responses = await verifyConcurrently(await receiveCode(), 20);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it.each([
    [599, 200],
    [600, 422],
  ])("answers a code that is %i s old with %i", async (seconds, status) => {
    const code = await receiveCode();
    clock.advanceTime({ seconds });

    expect((await verifyCode(code)).status).toBe(status);
  });

  it("rejects a code after a newer one was sent", async () => {
    const oldCode = await receiveCode();
    clock.advanceTime({ minutes: 1 });
    await receiveCode();

    expect((await verifyCode(oldCode)).body.code).toBe("code_incorrect");
  });

  it("rejects a code after a newer one was used", async () => {
    const oldCode = await receiveCode();
    clock.advanceTime({ minutes: 1 });
    await verifyCode(await receiveCode());

    expect((await verifyCode(oldCode)).body.code).toBe("code_expired");
  });

  it("rejects the code of another email address", async () => {
    expect((await verifyCode(await receiveCode(), "omar@example.com")).status).toBe(422);
  });

  it("rejects a code that was sent for account deletion", async () => {
    await sendCode(dependencies, { email: EMAIL, locale: "en", purpose: "account_deletion" });
    const code = mailer.sentMessages[0]?.subject.slice(-6) ?? "";

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  it("tells a banned user of the ban after a correct code", async () => {
    await createUser({ email: EMAIL, bannedAt: clock.getCurrentTime() });

    expect(await verifyCode(await receiveCode())).toMatchObject({
      status: 403,
      body: { code: "account_banned", params: { supportEmail: "support@gawla.test" } },
    });
  });

  it("does not reveal a ban after an incorrect code", async () => {
    await createUser({ email: EMAIL, bannedAt: clock.getCurrentTime() });

    const { body } = await verifyCode(getIncorrectCode(await receiveCode()));

    expect(body.code).toBe("code_incorrect");
  });
});

describe("POST /auth/sign-out", () => {
  it("revokes the token of the request", async () => {
    const { token } = await createUser();

    await client.post("/auth/sign-out", { token });

    expect((await client.get("/me", { token })).status).toBe(401);
  });

  it("keeps the account's other tokens", async () => {
    const { token } = await createUser({ email: EMAIL });
    const secondToken = (await verifyCode(await receiveCode())).body.token;

    await client.post("/auth/sign-out", { token: secondToken });

    expect((await client.get("/me", { token })).status).toBe(200);
  });
});
