import { describe, expect, it } from "vitest";
import { dumpDatabase } from "../support/database-dump.js";
import { setUpTestApp } from "../support/set-up-test-app.js";
import { createSignInRequests, EMAIL } from "../support/sign-in-requests.js";

const {
  client,
  database,
  mailer,
  photoStorage,
  createUser,
  createGym,
  createGymPhoto,
  createReview,
} = await setUpTestApp();

function submitForm(path: string, fields: Record<string, string>) {
  return client.post(path, { query: { lang: "en" }, rawBody: new URLSearchParams(fields) });
}

async function receiveDeletionCode(email = EMAIL) {
  await submitForm("/delete-account", { email });
  return mailer.sentMessages.at(-1)?.text.match(/\d{6}/)?.[0] ?? "";
}

function confirmDeletion(code: string, confirmation = "DELETE") {
  return submitForm("/delete-account/confirm", { email: EMAIL, code, confirmation });
}

describe("POST /delete-account", () => {
  it("answers the same whether or not the address has an account", async () => {
    await createUser({ email: EMAIL });

    const known = await submitForm("/delete-account", { email: EMAIL });
    const unknown = await submitForm("/delete-account", { email: "nobody@example.com" });

    expect(unknown.text.replaceAll("nobody@example.com", EMAIL)).toBe(known.text);
  });

  it("shows an invalid address again, as text", async () => {
    const { status, text } = await submitForm("/delete-account", { email: '"><b>mona' });

    expect(status).toBe(422);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;mona"');
  });

  it("still offers the code field when a second code is asked for within 60 s", async () => {
    await receiveDeletionCode();

    const { status, text } = await submitForm("/delete-account", { email: EMAIL });

    expect(status).toBe(429);
    expect(text).toContain('name="code"');
  });
});

describe("POST /delete-account/confirm", () => {
  it("leaves no row or file of the user", async () => {
    const user = await createUser({ email: EMAIL });
    const gym = await createGym({ ownerId: user.id });
    await createGymPhoto({ gymId: gym.id });
    await createReview({ gymId: (await createGym()).id, userId: user.id });

    await confirmDeletion(await receiveDeletionCode(" Mona@Example.com "), " delete ");

    expect(await dumpDatabase(database)).not.toMatch(new RegExp(`${user.id}|${EMAIL}|${gym.id}`));
    expect(photoStorage.files.size).toBe(0);
  });

  it.each([
    ["without the word DELETE", async () => confirmDeletion(await receiveDeletionCode(), "yes")],
    [
      "with a sign-in code",
      async () => confirmDeletion(await createSignInRequests({ client, mailer }).receiveCode()),
    ],
    ["with a code that was never sent", () => confirmDeletion("123456")],
  ])("keeps the account %s", async (_description, sendConfirmation) => {
    const { token } = await createUser({ email: EMAIL });

    expect((await sendConfirmation()).status).toBe(422);
    expect((await client.get("/me", { token })).status).toBe(200);
  });
});
