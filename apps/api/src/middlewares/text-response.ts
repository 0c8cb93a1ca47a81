import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

const TEXT_CONTENT_TYPE = /^(application\/json|text\/)/;
const MIN_COMPRESSED_BYTES = 1024;
/** For a page of gyms: 12% more bytes than the default level 6, in less than half the time. */
const GZIP_LEVEL = 3;

const compressBytes = promisify(gzip);

function isGzipAccepted(context: Context): boolean {
  return (
    accepts(context, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip"
  );
}

/**
 * Gives a text response its ETag and compresses it, from one read of the body. Hono's `compress`
 * and the digest of its `etag` pipe web streams, which take longer than most queries here do.
 */
export const encodeTextResponse: MiddlewareHandler = async (context, next) => {
  await next();
  const { status, headers } = context.res;
  if (status !== 200 || !TEXT_CONTENT_TYPE.test(headers.get("Content-Type") ?? "")) return;

  const bytes = Buffer.from(await context.res.arrayBuffer());
  const isCompressed = bytes.length >= MIN_COMPRESSED_BYTES && isGzipAccepted(context);
  const body = isCompressed ? await compressBytes(bytes, { level: GZIP_LEVEL }) : bytes;

  const response = new Response(body, { headers });
  response.headers.set("ETag", `W/"${hash("sha1", bytes)}"`);
  response.headers.append("Vary", "Accept-Encoding");
  if (isCompressed) response.headers.set("Content-Encoding", "gzip");
  // Without the reset, Hono merges the two responses through another stream.
  context.res = undefined;
  context.res = response;
};
