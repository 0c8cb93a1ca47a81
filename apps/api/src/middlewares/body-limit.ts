import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../lib/api-error.js";
import type { AppEnv } from "../lib/app-types.js";

const MAX_TEXT_BYTES = 64 * 1024;
const BINARY_CONTENT_TYPE = /^(image\/|application\/octet-stream)/i;

function createBodyLimit(code: string, maxBytes: number): MiddlewareHandler<AppEnv> {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      const message = `The request body exceeds ${maxBytes} bytes.`;
      throw new ApiError(413, code, message, { params: { maxBytes } });
    },
  });
}

const limitSmallBody = createBodyLimit("body_too_large", MAX_TEXT_BYTES);

/** Skips binary bodies: JSON routes refuse them unread, and photo routes add `limitPhotoBody`. */
export const limitTextBody: MiddlewareHandler<AppEnv> = (context, next) => {
  const { req: request } = context;
  const isBinary = BINARY_CONTENT_TYPE.test(request.header("Content-Type") ?? "");
  // `bodyLimit` opens a web stream for every request, which costs more than a small request does.
  const isKnownToFit =
    request.method === "GET" || Number(request.header("Content-Length")) <= MAX_TEXT_BYTES;
  return isBinary || isKnownToFit ? next() : limitSmallBody(context, next);
};

export const limitPhotoBody = createBodyLimit("photo_too_large", 10 * 1024 * 1024);
