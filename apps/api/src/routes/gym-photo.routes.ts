import { createRoute } from "@hono/zod-openapi";
import {
  handleAddGymPhoto,
  handleDeleteGymPhoto,
  handleReorderGymPhotos,
} from "../controllers/gym-photo.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED, requireUser } from "../middlewares/authentication.js";
import { limitPhotoBody } from "../middlewares/body-limit.js";
import { idParamsSchema, photoSchema } from "../schemas/common.schema.js";
import { gymPhotoParamsSchema, PHOTO_BODY, photoOrderSchema } from "../schemas/photo.schema.js";
import { PHOTO_UPLOAD_ERROR_RESPONSES } from "./photo.routes.js";

export const addGymPhotoRoute = createRoute({
  method: "post",
  path: "/gyms/{id}/photos",
  operationId: "addGymPhoto",
  summary: "Upload a photo of a gym",
  description:
    "An 11th photo is refused with 422 `photo_limit_reached` (`max`). " +
    "The bytes of a photo that the gym already has return that photo.",
  ...AUTHENTICATED,
  middleware: [requireUser, limitPhotoBody] as const,
  request: { params: idParamsSchema, body: PHOTO_BODY },
  responses: {
    201: describeJsonResponse(photoSchema, "The stored photo. A new one is the gym's last."),
    ...PHOTO_UPLOAD_ERROR_RESPONSES,
    ...COMMON_ERROR_RESPONSES,
  },
});

export const reorderGymPhotosRoute = createRoute({
  method: "put",
  path: "/gyms/{id}/photo-order",
  operationId: "reorderGymPhotos",
  summary: "Reorder a gym's photos; the first is the cover",
  ...AUTHENTICATED,
  request: { params: idParamsSchema, body: describeJsonBody(photoOrderSchema) },
  responses: {
    204: { description: "The order was saved." },
    409: describeErrorResponse("`photo_order_outdated`: the ids are not exactly the gym's photos."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteGymPhotoRoute = createRoute({
  method: "delete",
  path: "/gyms/{id}/photos/{photoId}",
  operationId: "deleteGymPhoto",
  summary: "Delete a photo of a gym and its files",
  ...AUTHENTICATED,
  request: { params: gymPhotoParamsSchema },
  responses: { 204: { description: "The photo was deleted." }, ...COMMON_ERROR_RESPONSES },
});

export function registerGymPhotoRoutes(app: App): void {
  app.openapi(addGymPhotoRoute, handleAddGymPhoto);
  app.openapi(reorderGymPhotosRoute, handleReorderGymPhotos);
  app.openapi(deleteGymPhotoRoute, handleDeleteGymPhoto);
}
