import { createRoute } from "@hono/zod-openapi";
import { handleGetPhoto } from "../controllers/photo.controller.js";
import { PHOTO_PATH } from "../domain/photo-keys.js";
import type { App } from "../lib/app-types.js";
import { COMMON_ERROR_RESPONSES, describeErrorResponse } from "../lib/openapi.js";
import { BINARY_CONTENT, photoKeyParamsSchema } from "../schemas/photo.schema.js";

/** The refusals of every route that takes `PHOTO_BODY`. */
export const PHOTO_UPLOAD_ERROR_RESPONSES = {
  413: describeErrorResponse("`photo_too_large` (`maxBytes`)."),
  422: describeErrorResponse(
    "`photo_format_unsupported`, `photo_unreadable` or `photo_resolution_too_high` (`maxMegapixels`).",
  ),
};

export const getPhotoRoute = createRoute({
  method: "get",
  path: `${PHOTO_PATH}/{key}`,
  operationId: "getPhoto",
  summary: "Download the file behind a photo's `url` or `thumbnailUrl`",
  request: { params: photoKeyParamsSchema },
  responses: {
    200: { description: "The file.", content: { "image/jpeg": BINARY_CONTENT } },
    404: describeErrorResponse("No file has this key."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerPhotoRoutes(app: App): void {
  app.openapi(getPhotoRoute, handleGetPhoto);
}
