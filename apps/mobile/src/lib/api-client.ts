import createClient, { type Client } from "openapi-fetch";
import type { AppDependencies } from "@/adapters/app-dependencies";
import type { ErrorBody, paths } from "@/types/api.generated";
import { ApiError } from "./api-error";

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: AppDependencies["fetch"];
  getToken: () => string | null;
  /** Called when the server answers 401 to the current token. */
  onTokenRejected: () => void;
  /** Called after each request. */
  onReachabilityChange: (isServerReachable: boolean) => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    // Events hold no user identity, so their requests carry no token.
    if (token !== null && !request.url.endsWith("/events")) {
      request.headers.set("Authorization", `Bearer ${token}`);
    }
    try {
      const response = await fetchWithTimeout(options.fetch, request);
      options.onReachabilityChange(true);
      if (response.status === 401 && token !== null && token === options.getToken()) {
        options.onTokenRejected();
      }
      return response;
    } catch (error) {
      options.onReachabilityChange(false);
      throw error;
    }
  }
  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Resolves to a complete response of the API, or rejects with an `ApiError` without a status. */
async function fetchWithTimeout(
  fetch: AppDependencies["fetch"],
  request: Request,
): Promise<Response> {
  const isUpload = request.headers.get("Content-Type")?.startsWith("image/");
  const timeoutMs = isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    // The body is read here so that the timeout also covers a connection that stalls halfway.
    const body = await response.text();
    const isJson = response.headers.get("Content-Type")?.includes("application/json");
    // Any other body comes from a proxy or a Wi-Fi login page, not from the API.
    if (!isJson && response.status !== 204) {
      throw new Error(`status ${response.status} came without a JSON body`);
    }
    return new Response(body === "" ? null : body, { status: response.status });
  } catch (error) {
    throw new ApiError(null, {
      code: controller.signal.aborted ? "timeout" : "offline",
      message: `${request.method} request failed: ${String(error)}`,
    });
  } finally {
    clearTimeout(timer);
  }
}

type ApiResult<Data> =
  | { data: Data; error?: never; response: Response }
  | { data?: never; error: ErrorBody; response: Response };

/** Resolves to the body of a successful response, and rejects with an `ApiError` otherwise. */
export async function readBody<Data>(pendingResult: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await pendingResult;
  if (result.error) throw new ApiError(result.response.status, result.error);
  return result.data;
}
