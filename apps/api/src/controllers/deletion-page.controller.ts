import type { Context, Handler } from "hono";
import { ApiError } from "../lib/api-error.js";
import type { AppEnv } from "../lib/app-types.js";
import { consumeAddressRateLimit } from "../middlewares/address-rate-limit.js";
import { getPageLocale } from "../middlewares/page.js";
import {
  renderCodeStep,
  renderDeletedPage,
  renderEmailStep,
} from "../pages/deletion/deletion-pages.js";
import { type DeletionErrorCode, isDeletionErrorCode } from "../pages/deletion/deletion-texts.js";
import { codeVerificationSchema, emailSchema } from "../schemas/auth.schema.js";
import { type DeletionForm, deletionFormSchema } from "../schemas/deletion-form.schema.js";
import { deleteAccountByCode } from "../services/deletion-by-code.service.js";
import {
  CODE_REQUEST_POLICY,
  CODE_VERIFICATION_POLICY,
  sendCode,
} from "../services/email-code.service.js";

/** A body that cannot be parsed counts as an empty form. */
async function readForm(context: Context<AppEnv>): Promise<DeletionForm> {
  return deletionFormSchema.parse(await context.req.parseBody().catch(() => ({})));
}

/** Returns a refusal that the page can explain, and throws any other error on. */
function getRefusal(error: unknown): { errorCode: DeletionErrorCode; status: ApiError["status"] } {
  if (!(error instanceof ApiError) || !isDeletionErrorCode(error.code)) throw error;
  return { errorCode: error.code, status: error.status };
}

export const handleGetDeletionPage: Handler<AppEnv> = (context) =>
  context.html(renderEmailStep(getPageLocale(context)));

export const handleRequestDeletionCode: Handler<AppEnv> = async (context) => {
  const locale = getPageLocale(context);
  const form = await readForm(context);
  const { data: email } = emailSchema.safeParse(form.email);
  if (!email)
    return context.html(renderEmailStep(locale, { ...form, errorCode: "email_invalid" }), 422);

  try {
    await consumeAddressRateLimit(context, CODE_REQUEST_POLICY);
    await sendCode(context.var.dependencies, { email, locale, purpose: "account_deletion" });
    return context.html(renderCodeStep(locale, { email }));
  } catch (error) {
    const { errorCode, status } = getRefusal(error);
    const renderStep = errorCode === "code_already_sent" ? renderCodeStep : renderEmailStep;
    return context.html(renderStep(locale, { email, errorCode }), status);
  }
};

export const handleConfirmDeletion: Handler<AppEnv> = async (context) => {
  const locale = getPageLocale(context);
  const form = await readForm(context);
  const { data: verification } = codeVerificationSchema.safeParse(form);
  if (!verification || form.confirmation.toUpperCase() !== "DELETE") {
    const errorCode = verification ? "confirmation_invalid" : "code_incorrect";
    return context.html(renderCodeStep(locale, { ...form, errorCode }), 422);
  }

  try {
    await consumeAddressRateLimit(context, CODE_VERIFICATION_POLICY);
    await deleteAccountByCode(context.var.dependencies, verification);
    return context.html(renderDeletedPage(locale));
  } catch (error) {
    const { errorCode, status } = getRefusal(error);
    return context.html(renderCodeStep(locale, { ...form, errorCode }), status);
  }
};
