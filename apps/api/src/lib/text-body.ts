import { promisify } from "node:util";
import { brotliCompress, constants, crc32, gzip } from "node:zlib";
import type { Context } from "hono";
import { accepts } from "hono/accepts";

type Bytes = Buffer<ArrayBuffer>;

const MIN_COMPRESSED_BYTES = 1024;

const compressWithBrotli = promisify(brotliCompress);
const compressWithGzip = promisify(gzip);

/**
 * In order of preference. At these levels both reduce a page of gyms to the same size, and Brotli
 * takes less than half the time.
 */
const ENCODINGS: { name: string; compressBytes(bytes: Bytes): Promise<Bytes> }[] = [
  {
    name: "br",
    compressBytes: (bytes) =>
      compressWithBrotli(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } }),
  },
  { name: "gzip", compressBytes: (bytes) => compressWithGzip(bytes, { level: 3 }) },
];

/** Compresses `bytes` if the request allows it, and returns the headers to send, with an ETag. */
export async function encodeTextBody(
  context: Context,
  bytes: Bytes,
): Promise<{ body: Bytes; headers: Record<string, string> }> {
  const headers = { ETag: `W/"${bytes.length}-${crc32(bytes)}"`, Vary: "Accept-Encoding" };
  const encoding = ENCODINGS.find(({ name }) =>
    accepts(context, { header: "Accept-Encoding", supports: [name], default: "" }),
  );
  if (!encoding || bytes.length < MIN_COMPRESSED_BYTES) return { body: bytes, headers };
  const body = await encoding.compressBytes(bytes);
  return { body, headers: { ...headers, "Content-Encoding": encoding.name } };
}
