import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "../lib/api-error.js";
import type { AppEnv } from "../lib/app-types.js";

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

const limitSmallBody = createBodyLimit("body_too_large", 64 * 1024);

/** Skips binary bodies: JSON routes refuse them unread, and photo routes add `limitPhotoBody`. */
export const limitTextBody: MiddlewareHandler<AppEnv> = (context, next) =>
  BINARY_CONTENT_TYPE.test(context.req.header("Content-Type") ?? "")
    ? next()
    : limitSmallBody(context, next);

export const limitPhotoBody = createBodyLimit("photo_too_large", 10 * 1024 * 1024);
