import { describe, expect, it } from "vitest";
import { createDevelopmentApp } from "../../dev/development-app.js";
import { verifyVisitCode } from "../../src/domain/visit-code.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, dependencies, mailer, createGym } = await setUpTestApp();
const developmentApp = createDevelopmentApp(dependencies);

describe("the development app", () => {
  it("shows markup in a message as text in the inbox", async () => {
    const markup = "<b>bold</b>";
    await mailer.sendMail({ to: markup, subject: markup, text: markup, html: markup });

    const inboxHtml = await (await developmentApp.request("/dev/inbox")).text();

    expect(inboxHtml).toContain("&lt;b&gt;bold&lt;/b&gt;");
    expect(inboxHtml).not.toContain(markup);
  });

  it.each(["current", "outdated"])("lists a payload that verifies as %s", async (codeKind) => {
    const gym = await createGym();

    const { items } = await (await developmentApp.request("/dev/gyms")).json();

    expect(verifyVisitCode(items[0][`${codeKind}Payload`], gym)).toBe(codeKind);
  });
});

describe("the production app", () => {
  it.each(["/dev/inbox", "/dev/gyms"])("answers 404 for %s", async (path) => {
    expect((await client.get(path)).status).toBe(404);
  });
});
