import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const MIN_COMPRESSED_BYTES = 1024;
/** For a page of gyms: 12% more bytes than the default level 6, in less than half the time. */
const GZIP_LEVEL = 3;

/** Compresses `bytes` if the request accepts gzip, and returns the headers to send, with an ETag. */
export function encodeTextBody(
  context: Context,
  bytes: Buffer<ArrayBuffer>,
): { body: Buffer<ArrayBuffer>; headers: Record<string, string> } {
  const headers = { ETag: `W/"${hash("sha1", bytes)}"`, Vary: "Accept-Encoding" };
  const encoding = accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" });
  if (encoding !== "gzip" || bytes.length < MIN_COMPRESSED_BYTES) return { body: bytes, headers };
  // A page of gyms takes about 0.3 ms, no longer than passing it to the thread pool would.
  const body = gzipSync(bytes, { level: GZIP_LEVEL });
  return { body, headers: { ...headers, "Content-Encoding": encoding } };
}
