import { z } from "@hono/zod-openapi";
import { TEXT_LENGTHS } from "../domain/limits.js";
import { publicText } from "./text.schema.js";

export const replySchema = z.object({ text: publicText(TEXT_LENGTHS.reply) }).openapi("Reply");
