import { describe, expect, it } from "vitest";
import { createApp } from "../../src/app.js";
import { signInCodes } from "../../src/db/schema/auth.js";
import { createHttpClient } from "../support/http-client.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createSignInRequests, EMAIL } from "../support/sign-in-requests.js";

const { client, clock, database, dependencies, logDestination, mailer, createUser } =
  await setUpTestApp();
const { requestCode, verifyCode, receiveCode } = createSignInRequests({ client, mailer });

async function receiveCodes(codeCount: number, intervalMinutes: number) {
  for (let index = 0; index < codeCount; index++) {
    await receiveCode();
    clock.advanceTime({ minutes: intervalMinutes });
  }
}

describe("POST /auth/request-code", () => {
  it.each([
    ["en", /^Your Gawla sign-in code: \d{6}$/],
    ["ar", /^كود الدخول إلى جولة: \d{6}$/],
  ])("emails a six-digit code in locale %s", async (locale, subject) => {
    await requestCode({ locale });

    expect(mailer.sentMessages).toMatchObject([
      { to: EMAIL, subject: expect.stringMatching(subject) },
    ]);
  });

  it.each([" Mona90@Example.COM ", "\u200fmona90@example.com\n", "mona٩٠@example.com"])(
    "normalizes %j to mona90@example.com",
    async (email) => {
      await requestCode({ email });

      expect(mailer.sentMessages).toMatchObject([{ to: "mona90@example.com" }]);
    },
  );

  it.each([
    [" ", "required"],
    ["mona", "invalid"],
    ["mona@example", "invalid"],
    ["mona@example.com, omar@example.com", "invalid"],
    ["mona@example.com\nBcc: omar@example.com", "invalid"],
    ["mo\0na@example.com", "invalid"],
    [`${"m".repeat(243)}@example.com`, "too_long"],
  ])("rejects the email %j as %s", async (email, code) => {
    const { body } = await requestCode({ email });

    expect(body.fieldErrors).toMatchObject([{ field: "email", code }]);
  });

  it("does not store the code itself", async () => {
    const code = await receiveCode();

    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(`"${code}"`);
  });

  it.each([
    ["an active", null],
    ["a banned", new Date("2027-01-01")],
  ])("answers for %s account as for an unknown address", async (_state, bannedAt) => {
    const { email } = await createUser({ bannedAt });
    const { status, text } = await requestCode();

    expect(await requestCode({ email })).toMatchObject({ status, text });
  });

  it("refuses a resend after 59 s with the remaining time", async () => {
    await requestCode();
    clock.advanceTime({ seconds: 59 });

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { code: "code_already_sent", params: { retryAfterSeconds: 1 } },
    });
  });

  it("allows a resend after 60 s", async () => {
    await requestCode();
    clock.advanceTime({ seconds: 60 });

    expect((await requestCode()).status).toBe(204);
  });

  it("sends a working code at once after the previous one was used", async () => {
    await verifyCode(await receiveCode());

    expect((await verifyCode(await receiveCode())).status).toBe(200);
  });

  it("refuses a 6th code until the first is an hour old", async () => {
    await receiveCodes(5, 10);

    expect(await requestCode()).toMatchObject({
      status: 429,
      body: { code: "rate_limited", params: { retryAfterSeconds: 600 } },
    });
  });

  it("refuses a 21st code until the first is a day old", async () => {
    await receiveCodes(20, 60);

    expect((await requestCode()).body.params).toEqual({ retryAfterSeconds: 4 * 3600 });
  });

  it("limits each email address separately", async () => {
    await receiveCodes(5, 1);

    expect((await requestCode({ email: "omar@example.com" })).status).toBe(204);
  });

  it("sends 1 email for 20 concurrent requests to two app instances", async () => {
    const secondClient = createHttpClient(createApp({ ...dependencies }));
    const secondInstance = createSignInRequests({ client: secondClient, mailer });

    await Promise.all(
      Array.from({ length: 10 }).flatMap(() => [requestCode(), secondInstance.requestCode()]),
    );

    expect(mailer.sentMessages).toHaveLength(1);
  });
});

describe("POST /auth/request-code when the mail server fails", () => {
  async function requestCodeWithMailFailure() {
    mailer.failure = new Error(`Mailbox ${EMAIL} is unavailable`);
    const response = await requestCode();
    mailer.failure = undefined;
    return response;
  }

  it("answers 503 code_not_sent", async () => {
    expect(await requestCodeWithMailFailure()).toMatchObject({
      status: 503,
      body: { code: "code_not_sent" },
    });
  });

  it("starts no resend delay", async () => {
    await requestCodeWithMailFailure();

    expect((await requestCode()).status).toBe(204);
  });

  it("keeps the previous code valid", async () => {
    const code = await receiveCode();
    clock.advanceTime({ minutes: 1 });

    await requestCodeWithMailFailure();

    expect((await verifyCode(code)).status).toBe(200);
  });

  it("logs the failure without the email address", async () => {
    await requestCodeWithMailFailure();

    expect(JSON.stringify(logDestination)).toContain("Mailbox [redacted] is unavailable");
  });
});
