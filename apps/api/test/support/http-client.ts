type QueryValue = string | number | boolean;

export interface RequestOptions {
  token?: string;
  /** An array repeats its parameter, and undefined omits it. */
  query?: Record<string, QueryValue | readonly QueryValue[] | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged; set its Content-Type in `headers`. */
  rawBody?: RequestInit["body"];
  headers?: Record<string, string>;
  /** The peer address of the connection. */
  remoteAddress?: string;
}

export function buildUrl(path: string, query: RequestOptions["query"] = {}): string {
  const searchParams = new URLSearchParams();
  for (const [name, values = []] of Object.entries(query)) {
    for (const value of [values].flat()) searchParams.append(name, String(value));
  }
  return searchParams.size > 0 ? `${path}?${searchParams}` : path;
}

/** A Hono app, which needs no socket, or a wrapper of `fetch`. */
interface RequestTarget {
  request(path: string, options: RequestInit, bindings: object): Response | Promise<Response>;
}

export type HttpClient = ReturnType<typeof createHttpClient>;
export type HttpResponse = Awaited<ReturnType<HttpClient["sendRequest"]>>;

export function createHttpClient(target: RequestTarget) {
  async function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { token, query, body, rawBody, remoteAddress = "127.0.0.1" } = options;
    const headers = {
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { "Content-Type": "application/json" }),
      ...options.headers,
    };
    const response = await target.request(
      buildUrl(path, query),
      { method, headers, body: rawBody ?? JSON.stringify(body) },
      { incoming: { socket: { remoteAddress } } },
    );
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson =
      text !== "" &&
      !response.headers.has("Content-Encoding") &&
      response.headers.get("Content-Type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  return {
    sendRequest,
    get: (path: string, options?: RequestOptions) => sendRequest("GET", path, options),
    post: (path: string, options?: RequestOptions) => sendRequest("POST", path, options),
    put: (path: string, options?: RequestOptions) => sendRequest("PUT", path, options),
    patch: (path: string, options?: RequestOptions) => sendRequest("PATCH", path, options),
    delete: (path: string, options?: RequestOptions) => sendRequest("DELETE", path, options),
  };
}
