import { createRoute } from "@hono/zod-openapi";
import {
  handleGetCoachProfile,
  handleRemoveCoachPhoto,
  handleReplaceCoachPhoto,
  handleSaveCoachProfile,
} from "../controllers/coach-profile.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED, requireUser } from "../middlewares/authentication.js";
import { limitPhotoBody } from "../middlewares/body-limit.js";
import { coachProfileInputSchema, coachProfileSchema } from "../schemas/coach-profile.schema.js";
import { PHOTO_BODY } from "../schemas/photo.schema.js";
import { PHOTO_UPLOAD_ERROR_RESPONSES } from "./photo.routes.js";

export const COACH_PROFILE_RESPONSES = {
  200: describeJsonResponse(coachProfileSchema, "The profile with its gym links."),
  ...COMMON_ERROR_RESPONSES,
};

const NO_PROFILE_RESPONSE = describeErrorResponse("The user has no coach profile.");

export const getCoachProfileRoute = createRoute({
  method: "get",
  path: "/me/coach-profile",
  operationId: "getCoachProfile",
  summary: "Get the user's coach profile",
  ...AUTHENTICATED,
  responses: { ...COACH_PROFILE_RESPONSES, 404: NO_PROFILE_RESPONSE },
});

export const saveCoachProfileRoute = createRoute({
  method: "put",
  path: "/me/coach-profile",
  operationId: "saveCoachProfile",
  summary: "Create or replace the user's coach profile",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(coachProfileInputSchema) },
  responses: {
    ...COACH_PROFILE_RESPONSES,
    422: describeErrorResponse("Field codes include `whatsapp_invalid`."),
  },
});

export const replaceCoachPhotoRoute = createRoute({
  method: "put",
  path: "/me/coach-profile/photo",
  operationId: "replaceCoachPhoto",
  summary: "Set the profile photo",
  ...AUTHENTICATED,
  middleware: [requireUser, limitPhotoBody] as const,
  request: { body: PHOTO_BODY },
  responses: {
    ...COACH_PROFILE_RESPONSES,
    404: NO_PROFILE_RESPONSE,
    ...PHOTO_UPLOAD_ERROR_RESPONSES,
  },
});

export const removeCoachPhotoRoute = createRoute({
  method: "delete",
  path: "/me/coach-profile/photo",
  operationId: "removeCoachPhoto",
  summary: "Remove the profile photo",
  ...AUTHENTICATED,
  responses: { ...COACH_PROFILE_RESPONSES, 404: NO_PROFILE_RESPONSE },
});

export function registerCoachProfileRoutes(app: App): void {
  app.openapi(getCoachProfileRoute, handleGetCoachProfile);
  app.openapi(saveCoachProfileRoute, handleSaveCoachProfile);
  app.openapi(replaceCoachPhotoRoute, handleReplaceCoachPhoto);
  app.openapi(removeCoachPhotoRoute, handleRemoveCoachPhoto);
}
