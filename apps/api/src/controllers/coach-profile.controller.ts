import type { Controller } from "../lib/app-types.js";
import type {
  getCoachProfileRoute,
  removeCoachPhotoRoute,
  replaceCoachPhotoRoute,
  saveCoachProfileRoute,
} from "../routes/coach-profile.routes.js";
import {
  getCoachProfile,
  removeCoachPhoto,
  replaceCoachPhoto,
  saveCoachProfile,
} from "../services/coach-profile.service.js";

export const handleGetCoachProfile: Controller<typeof getCoachProfileRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json(await getCoachProfile(dependencies, user.id), 200);
};

export const handleSaveCoachProfile: Controller<typeof saveCoachProfileRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const input = context.req.valid("json");
  return context.json(await saveCoachProfile(dependencies, user.id, input), 200);
};

export const handleReplaceCoachPhoto: Controller<typeof replaceCoachPhotoRoute> = async (
  context,
) => {
  const { dependencies, user } = context.var;
  const bytes = new Uint8Array(await context.req.arrayBuffer());
  return context.json(await replaceCoachPhoto(dependencies, user.id, bytes), 200);
};

export const handleRemoveCoachPhoto: Controller<typeof removeCoachPhotoRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json(await removeCoachPhoto(dependencies, user.id), 200);
};
