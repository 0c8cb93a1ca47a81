import { fetch } from "expo/fetch";
import { createApiClient, readBody } from "@/lib/api-client";

// These tests run the API client on the phone's JavaScript stack: React Native's Request, Headers
// and Response, and expo/fetch. Only the native module under them is mocked.

const mockStartRequest = jest.fn();

jest.mock("expo/src/winter/fetch/ExpoFetchModule", () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartRequest;
    },
    NativeResponse: class {
      get status() {
        return 200;
      }
      get _rawHeaders() {
        return [["content-type", "application/json"]];
      }
      async text() {
        return '{"displayName":"سلمى"}';
      }
      addListener() {}
    },
  },
}));

const { Headers, Request, Response } = jest.requireActual("whatwg-fetch");
Object.assign(globalThis, { Headers, Request, Response });

const api = createApiClient({
  baseUrl: "https://api.gawla.test",
  fetch,
  getToken: () => "token",
  onTokenRejected: jest.fn(),
  onReachabilityChange: jest.fn(),
});

function getSentRequest() {
  const [url, { method, headers }, body] = mockStartRequest.mock.lastCall;
  return { url, method, headers: Object.fromEntries(headers), body };
}

it("sends the URL, method and headers of the request", async () => {
  await api.PATCH("/me", { body: { displayName: "Salma" } });

  expect(getSentRequest()).toMatchObject({
    url: "https://api.gawla.test/me",
    method: "PATCH",
    headers: { authorization: "Bearer token", "content-type": "application/json" },
  });
});

it("sends a JSON body with Arabic text as UTF-8", async () => {
  await api.PATCH("/me", { body: { displayName: "سلمى" } });

  expect(Buffer.from(getSentRequest().body).toString("utf8")).toBe('{"displayName":"سلمى"}');
});

it("percent-encodes an Arabic query parameter", async () => {
  await api.GET("/gyms", { params: { query: { query: "نيل" } } });

  expect(getSentRequest().url).toBe("https://api.gawla.test/gyms?query=%D9%86%D9%8A%D9%84");
});

it("sends an ArrayBuffer body byte for byte with its content type", async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);

  await api.POST("/gyms/{id}/photos", {
    params: { path: { id: "gym-1" } },
    headers: { "Content-Type": "image/jpeg" },
    body: "",
    bodySerializer: () => bytes.buffer,
  });

  expect(getSentRequest()).toMatchObject({
    body: bytes,
    headers: { "content-type": "image/jpeg" },
  });
});

it("parses a JSON response with Arabic text", async () => {
  expect(await readBody(api.GET("/me"))).toEqual({ displayName: "سلمى" });
});
