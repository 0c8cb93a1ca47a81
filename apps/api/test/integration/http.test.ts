import { randomUUID } from "node:crypto";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { setUpTestApp } from "../support/set-up-test-app.js";

const { app, client, createGym, createUser, database, logDestination } = await setUpTestApp();

app.get("/failing-query", async (context) => {
  await database.execute(sql`select ${"private-value"}::int`);
  return context.body(null);
});
app.get("/failing-mail", () => {
  throw new Error("Recipient <salma@example.com> rejected");
});

const JSON_ROUTE = `/gyms/${randomUUID()}/events`;
const JSON_HEADERS = { "Content-Type": "application/json" };

describe("error responses", () => {
  it.each([
    [400, "malformed_request", { rawBody: "{", headers: JSON_HEADERS }],
    [413, "body_too_large", { body: { kind: "x".repeat(64 * 1024) } }],
    [415, "unsupported_media_type", { rawBody: "{}", headers: { "Content-Type": "text/plain" } }],
    [415, "unsupported_media_type", { rawBody: "{}", headers: { "Content-Type": "image/png" } }],
    [422, "validation_failed", {}],
    [422, "validation_failed", { body: null }],
  ])("answers %i %s for a bad body (case %#)", async (status, code, options) => {
    const response = await client.post(JSON_ROUTE, options);

    expect(response).toMatchObject({ status, body: { code, message: expect.any(String) } });
  });

  it("answers 404 in the error shape for an unknown route", async () => {
    expect(await client.get("/unknown")).toMatchObject({
      status: 404,
      body: { code: "not_found" },
    });
  });

  it("answers 500 without the cause for an unexpected error", async () => {
    const response = await client.get("/failing-query");

    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      code: "internal_error",
      message: "The server failed to handle the request.",
    });
  });
});

describe("logs", () => {
  it("records the route and status without the query string", async () => {
    await client.get("/gyms", { query: { lat: 30.123, lng: 31.456, query: "salma" } });

    expect(logDestination.lines.map((line) => JSON.parse(line))).toMatchObject([
      { method: "GET", route: "/gyms", status: 200 },
    ]);
    expect(logDestination.lines.join()).not.toMatch(/30\.123|31\.456|salma/);
  });

  it("records the SQLSTATE of a failed query without its parameters", async () => {
    await client.get("/failing-query");

    expect(logDestination.lines.join()).toContain("22P02");
    expect(logDestination.lines.join()).not.toContain("private-value");
  });

  it("redacts an email address in an error message", async () => {
    await client.get("/failing-mail");

    expect(logDestination.lines.join()).toContain("Recipient [redacted] rejected");
    expect(logDestination.lines.join()).not.toContain("salma");
  });
});

describe("caching and compression", () => {
  it.each([
    ["zstd, br, gzip", "br", brotliDecompressSync],
    ["gzip, deflate, br", "br", brotliDecompressSync],
    ["gzip", "gzip", gunzipSync],
    ["br;q=0, gzip", "gzip", gunzipSync],
  ])("answers Accept-Encoding: %s with %s", async (value, encoding, decompressBytes) => {
    const gym = await createGym({ description: "ملاكمة ".repeat(200).trim() });

    const response = await client.get(`/gyms/${gym.id}`, { headers: { "Accept-Encoding": value } });

    expect(response.headers.get("Content-Encoding")).toBe(encoding);
    expect(response.headers.get("Vary")).toContain("Accept-Encoding");
    expect(JSON.parse(String(decompressBytes(response.bytes))).description).toBe(gym.description);
  });

  it.each(["/governorates", "/openapi.json"])("compresses %s as JSON", async (path) => {
    const { text } = await client.get(path);

    const response = await client.get(path, { headers: { "Accept-Encoding": "gzip" } });

    expect(response.headers.get("Content-Type")).toBe("application/json");
    expect(String(gunzipSync(response.bytes))).toBe(text);
  });

  it.each(["identity", "gzip;q=0"])("does not compress for Accept-Encoding: %s", async (value) => {
    const response = await client.get("/governorates", { headers: { "Accept-Encoding": value } });

    expect(response.body.items).toHaveLength(27);
  });

  it("answers 304 to the ETag of an unchanged list", async () => {
    const { headers } = await client.get("/gyms");

    const response = await client.get("/gyms", {
      headers: { "If-None-Match": String(headers.get("ETag")) },
    });

    expect(response).toMatchObject({ status: 304, text: "" });
  });

  it("answers 200 to the ETag of a list that has changed", async () => {
    const { headers } = await client.get("/gyms");
    await createGym();

    const response = await client.get("/gyms", {
      headers: { "If-None-Match": String(headers.get("ETag")) },
    });

    expect(response.status).toBe(200);
  });

  it("marks the response to a request with a token no-store", async () => {
    const [gym, { token }] = [await createGym(), await createUser()];

    const response = await client.get(`/gyms/${gym.id}/reviews`, { token });

    expect(response.headers.get("Cache-Control")).toBe("no-store");
  });
});

describe("GET /openapi.json", () => {
  it("gives every operation its own operationId", async () => {
    const { body } = await client.get("/openapi.json");

    const operationIds = Object.values<object>(body.paths)
      .flatMap(Object.values)
      .map(({ operationId }) => operationId);
    expect(operationIds).not.toContain(undefined);
    expect(operationIds).toEqual([...new Set(operationIds)]);
  });
});
