import type { Controller } from "../lib/app-types.js";
import { sendJson } from "../lib/encoded-response.js";
import type {
  createGymRoute,
  deleteGymRoute,
  getListingRoute,
  listListingsRoute,
  suggestPinRoute,
  updateGymRoute,
} from "../routes/listing.routes.js";
import { deleteGym } from "../services/gym-deletion.service.js";
import { createGym, updateGym } from "../services/gym-editing.service.js";
import { getListing, getListings } from "../services/listing.service.js";
import { suggestPin } from "../services/pin-suggestion.service.js";

export const handleListListings: Controller<typeof listListingsRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return sendJson(context, { items: await getListings(dependencies, user.id), nextCursor: null });
};

export const handleGetListing: Controller<typeof getListingRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return sendJson(context, await getListing(dependencies, id, user.id));
};

export const handleCreateGym: Controller<typeof createGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json(await createGym(dependencies, user.id, context.req.valid("json")), 201);
};

export const handleUpdateGym: Controller<typeof updateGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return context.json(await updateGym(dependencies, id, user.id, context.req.valid("json")), 200);
};

export const handleDeleteGym: Controller<typeof deleteGymRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await deleteGym(dependencies, id, user.id);
  return context.body(null, 204);
};

export const handleSuggestPin: Controller<typeof suggestPinRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  return context.json(await suggestPin(dependencies, id, user.id), 200);
};
