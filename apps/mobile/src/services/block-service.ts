import { readBody, type ApiClient } from "@/lib/api-client";
import type { Cursor } from "@/lib/paging";
import type { BlockPage } from "@/types/api.generated";

export function fetchBlocks(api: ApiClient, cursor: Cursor): Promise<BlockPage> {
  return readBody(api.GET("/me/blocks", { params: { query: { cursor } } }));
}

export function blockReviewer(api: ApiClient, reviewId: string): Promise<void> {
  return readBody(api.POST("/me/blocks", { body: { reviewId } }));
}

export function deleteBlock(api: ApiClient, id: string): Promise<void> {
  return readBody(api.DELETE("/me/blocks/{id}", { params: { path: { id } } }));
}
