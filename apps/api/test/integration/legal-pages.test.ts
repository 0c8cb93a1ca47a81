import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { client, dependencies } = await setUpTestApp();

describe.each(["/privacy", "/terms", "/delete-account"])("GET %s", (path) => {
  it.each([
    [{}, 'lang="ar" dir="rtl"'],
    [{ headers: { "Accept-Language": "en-GB,en;q=0.9" } }, 'lang="en" dir="ltr"'],
    [{ headers: { "Accept-Language": "en" }, query: { lang: "ar" } }, 'lang="ar" dir="rtl"'],
    [{ query: { lang: "fr" } }, 'lang="ar" dir="rtl"'],
  ])("with %j is a page with %s", async (options, expectedAttributes) => {
    expect((await client.get(path, options)).text).toContain(`<html ${expectedAttributes}>`);
  });

  it("allows no script", async () => {
    const { headers } = await client.get(path);

    expect(headers.get("Content-Security-Policy")).toContain("default-src 'none'");
  });
});

it.each(["/privacy", "/terms"])("gives the support address on %s", async (path) => {
  expect((await client.get(path)).text).toContain(`mailto:${dependencies.config.supportEmail}`);
});

it.each(["outfit", "cairo"])("serves the font %s as WOFF2", async (name) => {
  expect((await client.get(`/fonts/${name}.woff2`)).text).toMatch(/^wOF2/);
});
