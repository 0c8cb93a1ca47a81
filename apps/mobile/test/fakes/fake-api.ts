import type { ErrorBody } from "@/types/api.generated";
import { buildPage } from "../support/gym-builders";
import { GOVERNORATES, TIME_ZONE } from "../support/reference-data";

/** A method and a path, such as `GET /gyms`. */
type Endpoint = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`;

interface RecordedRequest {
  endpoint: string;
  query: URLSearchParams;
  body: unknown;
  authorization: string | null;
}

/** Returns a `Response`, a JSON body for status 200, or null for status 204. */
type RequestHandler = (request: RecordedRequest) => object | null | Promise<object | null>;

export type FakeApi = ReturnType<typeof createFakeApi>;

export function buildErrorResponse(status: number, body: Partial<ErrorBody> & { code: string }) {
  return buildJsonResponse(status, { message: body.code, ...body });
}

function buildJsonResponse(status: number, body: object) {
  const headers = { "Content-Type": "application/json" };
  return new Response(JSON.stringify(body), { status, headers });
}

/** Answers reference data and an empty gym list, and 404 for an endpoint without a response. */
export function createFakeApi() {
  const requests: RecordedRequest[] = [];
  const handlers = new Map<string, RequestHandler>();
  let isReachable = true;

  function setResponse(endpoint: Endpoint, response: object | null) {
    handlers.set(endpoint, () => response);
  }

  async function handleRequest(request: Request) {
    if (!isReachable) throw new Error("The fake API is unreachable.");
    const url = new URL(request.url);
    const text = await request.text();
    const isJson = text !== "" && request.headers.get("Content-Type") === "application/json";
    const recordedRequest = {
      endpoint: `${request.method} ${url.pathname}`,
      query: url.searchParams,
      body: isJson ? JSON.parse(text) : text,
      authorization: request.headers.get("Authorization"),
    };
    requests.push(recordedRequest);

    const handler = handlers.get(recordedRequest.endpoint);
    if (!handler) return buildErrorResponse(404, { code: "not_found" });
    const result = await handler(recordedRequest);
    if (result instanceof Response) return result.clone();
    return result === null ? new Response(null, { status: 204 }) : buildJsonResponse(200, result);
  }

  setResponse("GET /health", { status: "ok" });
  setResponse("GET /governorates", buildPage(GOVERNORATES));
  setResponse("GET /time-zone", TIME_ZONE);
  setResponse("GET /gyms", buildPage([]));

  return {
    fetch: (request: Request, { signal }: { signal: AbortSignal }) =>
      new Promise<Response>((resolve, reject) => {
        signal.addEventListener("abort", () => reject(new Error("The request was aborted.")));
        handleRequest(request).then(resolve, reject);
      }),
    setResponse,
    setHandler: (endpoint: Endpoint, handler: RequestHandler) => {
      handlers.set(endpoint, handler);
    },
    /** Requests to `endpoint` stay pending until they time out. */
    withholdResponse: (endpoint: Endpoint) => {
      handlers.set(endpoint, () => new Promise(() => {}));
    },
    setReachable: (nextIsReachable: boolean) => {
      isReachable = nextIsReachable;
    },
    getRequests: (endpoint: Endpoint) =>
      requests.filter((request) => request.endpoint === endpoint),
  };
}
