import { createRoute } from "@hono/zod-openapi";
import {
  handleRequestCode,
  handleSignOut,
  handleVerifyCode,
} from "../controllers/auth.controller.js";
import type { App } from "../lib/app-types.js";
import {
  COMMON_ERROR_RESPONSES,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
} from "../lib/openapi.js";
import { limitByAddress } from "../middlewares/address-rate-limit.js";
import { AUTHENTICATED } from "../middlewares/authentication.js";
import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from "../schemas/auth.schema.js";
import { CODE_REQUEST_POLICY, CODE_VERIFICATION_POLICY } from "../services/email-code.service.js";

export const requestCodeRoute = createRoute({
  method: "post",
  path: "/auth/request-code",
  operationId: "requestCode",
  summary: "Email a six-digit sign-in code",
  middleware: limitByAddress(CODE_REQUEST_POLICY),
  request: { body: describeJsonBody(codeRequestSchema) },
  responses: {
    204: { description: "The code was sent, whether or not the address has an account." },
    429: describeErrorResponse(
      "`code_already_sent` within 60 s of an unused code; `rate_limited` past 5 codes an hour or 20 a day. Both have `retryAfterSeconds`.",
    ),
    503: describeErrorResponse("`code_not_sent`: the request can be repeated at once."),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const verifyCodeRoute = createRoute({
  method: "post",
  path: "/auth/verify-code",
  operationId: "verifyCode",
  summary: "Exchange a sign-in code for a token, accepting the terms",
  middleware: limitByAddress(CODE_VERIFICATION_POLICY),
  request: { body: describeJsonBody(codeVerificationSchema) },
  responses: {
    200: describeJsonResponse(signInResultSchema, "A token for 90 days, and its user."),
    403: describeErrorResponse("`account_banned`, with `supportEmail`."),
    422: describeErrorResponse(
      "`code_incorrect`, with `remainingAttemptCount`; `code_expired` after use, 5 attempts or 10 minutes.",
    ),
    ...COMMON_ERROR_RESPONSES,
  },
});

export const signOutRoute = createRoute({
  method: "post",
  path: "/auth/sign-out",
  operationId: "signOut",
  summary: "Revoke the token of this request",
  ...AUTHENTICATED,
  responses: { 204: { description: "The token is revoked." }, ...COMMON_ERROR_RESPONSES },
});

export function registerAuthRoutes(app: App): void {
  app.openapi(requestCodeRoute, handleRequestCode);
  app.openapi(verifyCodeRoute, handleVerifyCode);
  app.openapi(signOutRoute, handleSignOut);
}
