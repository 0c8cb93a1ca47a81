import type { Controller } from "../lib/app-types.js";
import type {
  addGymPhotoRoute,
  deleteGymPhotoRoute,
  reorderGymPhotosRoute,
} from "../routes/gym-photo.routes.js";
import { addGymPhoto, deleteGymPhoto, reorderGymPhotos } from "../services/gym-photo.service.js";

export const handleAddGymPhoto: Controller<typeof addGymPhotoRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  const bytes = new Uint8Array(await context.req.arrayBuffer());
  return context.json(await addGymPhoto(dependencies, id, user.id, bytes), 201);
};

export const handleReorderGymPhotos: Controller<typeof reorderGymPhotosRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await reorderGymPhotos(dependencies, id, user.id, context.req.valid("json").photoIds);
  return context.body(null, 204);
};

export const handleDeleteGymPhoto: Controller<typeof deleteGymPhotoRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id, photoId } = context.req.valid("param");
  await deleteGymPhoto(dependencies, id, user.id, photoId);
  return context.body(null, 204);
};
