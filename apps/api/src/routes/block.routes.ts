import { createRoute } from "@hono/zod-openapi";
import {
  handleBlockReviewer,
  handleDeleteBlock,
  handleListBlocks,
} from "../controllers/block.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import { blockInputSchema, blockPageSchema } from "../schemas/block.schema.js";
import { idParamsSchema, pageQuerySchema } from "../schemas/common.schema.js";

export const blockReviewerRoute = createRoute({
  method: "post",
  path: "/me/blocks",
  operationId: "blockReviewer",
  summary: "Block the author of a review",
  ...AUTHENTICATED,
  request: { body: describeJsonBody(blockInputSchema) },
  responses: {
    204: { description: "The caller's review lists omit that author." },
    404: describeErrorResponse("No public review has this id."),
    409: describeErrorResponse("`cannot_block_self`."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const listBlocksRoute = createRoute({
  method: "get",
  path: "/me/blocks",
  operationId: "listBlocks",
  summary: "List the caller's blocks",
  ...AUTHENTICATED,
  request: { query: pageQuerySchema },
  responses: {
    200: describeJsonResponse(blockPageSchema, "Newest first."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const deleteBlockRoute = createRoute({
  method: "delete",
  path: "/me/blocks/{id}",
  operationId: "deleteBlock",
  summary: "Unblock a reviewer",
  ...AUTHENTICATED,
  request: { params: idParamsSchema },
  responses: {
    204: { description: "The block is deleted." },
    404: describeErrorResponse("The caller has no block with this id."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export function registerBlockRoutes(app: App): void {
  app.openapi(blockReviewerRoute, handleBlockReviewer);
  app.openapi(listBlocksRoute, handleListBlocks);
  app.openapi(deleteBlockRoute, handleDeleteBlock);
}
