import { createApiClient, readBody } from "@/lib/api-client";
import { sendGymEvent } from "@/services/gym-service";
import { buildErrorResponse, createFakeApi } from "../fakes/fake-api";

function createClient() {
  const api = createFakeApi();
  const onTokenRejected = jest.fn();
  const client = createApiClient({
    baseUrl: "https://api.gawla.test",
    fetch: api.fetch,
    getToken: () => "secret-token",
    onTokenRejected,
    onReachabilityChange: jest.fn(),
  });
  return { api, client, onTokenRejected };
}

afterEach(() => {
  jest.useRealTimers();
});

it("sends the token as a bearer header", async () => {
  const { api, client } = createClient();

  await client.GET("/me");

  expect(api.getRequests("GET /me")[0]?.authorization).toBe("Bearer secret-token");
});

it("sends an event without the token", async () => {
  const { api, client } = createClient();
  api.setResponse("POST /gyms/1/events", null);

  await sendGymEvent(client, "1", { kind: "view" });

  expect(api.getRequests("POST /gyms/1/events")[0]?.authorization).toBeNull();
});

it("rejects with the status, code and params of an error response", async () => {
  const { api, client } = createClient();
  const body = { code: "rate_limited", params: { retryAfterSeconds: 9 } };
  api.setResponse("GET /me", buildErrorResponse(429, body));

  await expect(readBody(client.GET("/me"))).rejects.toMatchObject({ status: 429, ...body });
});

it("reports a token that the server answers with 401", async () => {
  const { api, client, onTokenRejected } = createClient();
  api.setResponse("GET /me", buildErrorResponse(401, { code: "unauthorized" }));

  await client.GET("/me");

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it.each([200, 502])("treats an HTML page with status %d as offline", async (status) => {
  const { api, client } = createClient();
  api.setResponse("GET /me", new Response("<h1>Wi-Fi login</h1>", { status }));

  await expect(readBody(client.GET("/me"))).rejects.toMatchObject({ code: "offline" });
});

it("times out after 15 s without a response", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const { api, client } = createClient();
  api.withholdResponse("GET /me");

  const pendingError = readBody(client.GET("/me")).catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await pendingError).toMatchObject({ code: "timeout" });
});
