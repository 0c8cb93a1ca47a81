import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

const MIN_COMPRESSED_BYTES = 1024;
/** For a page of gyms: 12% more bytes than the default level 6, in less than half the time. */
const GZIP_LEVEL = 3;

const compressBytes = promisify(gzip);

/** Compresses `bytes` if the request accepts gzip, and returns the headers to send, with an ETag. */
export async function encodeTextBody(
  context: Context,
  bytes: Buffer<ArrayBuffer>,
): Promise<{ body: Buffer<ArrayBuffer>; headers: Record<string, string> }> {
  const headers = { ETag: `W/"${hash("sha1", bytes)}"`, Vary: "Accept-Encoding" };
  const encoding = accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" });
  if (encoding !== "gzip" || bytes.length < MIN_COMPRESSED_BYTES) return { body: bytes, headers };
  const body = await compressBytes(bytes, { level: GZIP_LEVEL });
  return { body, headers: { ...headers, "Content-Encoding": encoding } };
}
