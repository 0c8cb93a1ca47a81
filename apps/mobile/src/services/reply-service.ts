import type { ReplyTarget } from "@/domain/reply";
import { readBody, type ApiClient } from "@/lib/api-client";
import type { Reply } from "@/types/api.generated";

const REPLY_PATHS = { owner: "/reviews/{id}/reply", coach: "/coach-ratings/{id}/reply" } as const;

export function saveReply(
  api: ApiClient,
  { author, id }: ReplyTarget,
  body: Reply,
): Promise<Reply> {
  return readBody(api.PUT(REPLY_PATHS[author], { params: { path: { id } }, body }));
}

export function deleteReply(api: ApiClient, { author, id }: ReplyTarget): Promise<void> {
  return readBody(api.DELETE(REPLY_PATHS[author], { params: { path: { id } } }));
}
