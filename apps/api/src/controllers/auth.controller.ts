import type { Controller } from "../lib/app-types.js";
import type { requestCodeRoute, signOutRoute, verifyCodeRoute } from "../routes/auth.routes.js";
import { endAuthSession } from "../services/auth-session.service.js";
import { sendCode } from "../services/email-code.service.js";
import { signInWithCode } from "../services/sign-in.service.js";

export const handleRequestCode: Controller<typeof requestCodeRoute> = async (context) => {
  await sendCode(context.var.dependencies, { ...context.req.valid("json"), purpose: "sign_in" });
  return context.body(null, 204);
};

export const handleVerifyCode: Controller<typeof verifyCodeRoute> = async (context) => {
  const result = await signInWithCode(context.var.dependencies, context.req.valid("json"));
  return context.json(result, 200);
};

export const handleSignOut: Controller<typeof signOutRoute> = async (context) => {
  await endAuthSession(context.var.dependencies.database, context.var.authSessionId);
  return context.body(null, 204);
};
