import type { Controller } from "../lib/app-types.js";
import type {
  blockReviewerRoute,
  deleteBlockRoute,
  listBlocksRoute,
} from "../routes/block.routes.js";
import { blockReviewer, deleteBlock, listBlocks } from "../services/block.service.js";

export const handleBlockReviewer: Controller<typeof blockReviewerRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { reviewId } = context.req.valid("json");
  await blockReviewer(dependencies, { blockerId: user.id, reviewId });
  return context.body(null, 204);
};

export const handleListBlocks: Controller<typeof listBlocksRoute> = async (context) => {
  const { dependencies, user } = context.var;
  return context.json(await listBlocks(dependencies, user.id, context.req.valid("query")), 200);
};

export const handleDeleteBlock: Controller<typeof deleteBlockRoute> = async (context) => {
  const { dependencies, user } = context.var;
  const { id } = context.req.valid("param");
  await deleteBlock(dependencies, { blockerId: user.id, blockId: id });
  return context.body(null, 204);
};
