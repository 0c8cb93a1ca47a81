import type { TFunction } from "i18next";
import { z } from "zod";
import type { Reply } from "@/types/api.generated";
import { createTextSchema } from "./field-schemas";

export const MAX_REPLY_LENGTH = 1000;

export function createReplySchema(t: TFunction): z.ZodType<Reply, Reply> {
  return z.object({
    text: createTextSchema(t, { max: MAX_REPLY_LENGTH }, t("common.errors.required")),
  });
}
