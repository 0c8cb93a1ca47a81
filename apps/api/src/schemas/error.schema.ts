import { z } from "@hono/zod-openapi";

const messageParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));

const fieldErrorSchema = z
  .object({
    field: z.string().openapi({ description: "A dotted path, such as `coachRatings.0.rating`." }),
    code: z.string().openapi({
      description:
        "`required`, `invalid`, `too_short` or `too_small` with `min`, `too_long` or `too_large` " +
        "with `max`, `offensive_text`, or a code that the route describes.",
    }),
    params: messageParamsSchema.optional(),
  })
  .openapi("FieldError");
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    params: messageParamsSchema.optional(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .openapi("ErrorBody");
export type ErrorBody = z.infer<typeof errorBodySchema>;
