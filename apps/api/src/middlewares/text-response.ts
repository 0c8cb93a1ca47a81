import type { MiddlewareHandler } from "hono";
import { encodeTextBody } from "../lib/text-body.js";

const TEXT_CONTENT_TYPE = /^(application\/json|text\/)/;

/**
 * Applies `encodeTextBody` to a text response that has no ETag yet. Hono's `compress` and the
 * digest of its `etag` pipe web streams, which take longer than most queries here do.
 */
export const encodeTextResponse: MiddlewareHandler = async (context, next) => {
  await next();
  const { status, headers } = context.res;
  const isText = TEXT_CONTENT_TYPE.test(headers.get("Content-Type") ?? "");
  if (status !== 200 || !isText || headers.has("ETag")) return;

  const encoded = await encodeTextBody(context, Buffer.from(await context.res.arrayBuffer()));
  for (const [name, value] of Object.entries(encoded.headers)) headers.append(name, value);
  // Without the reset, Hono merges the two responses through another stream.
  context.res = undefined;
  context.res = new Response(encoded.body, { headers });
};
