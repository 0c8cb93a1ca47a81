import { z } from "@hono/zod-openapi";
import { normalizeDigits } from "../domain/digits.js";
import { cleanText } from "../domain/text.js";
import { localeSchema } from "./common.schema.js";
import { userSchema } from "./user.schema.js";

// The limits of SMTP, for a whole address and for its part before the "@".
const MAX_EMAIL_LENGTH = 254;
const MAX_LOCAL_PART_LENGTH = 64;

export const emailSchema = z
  .string()
  .overwrite((email) => normalizeDigits(cleanText(email)).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email())
  .refine((email) => email.indexOf("@") <= MAX_LOCAL_PART_LENGTH);

const emailCodeSchema = z
  .string()
  .overwrite((code) => normalizeDigits(cleanText(code)).replace(/[\s-]/g, ""))
  .regex(/^\d{6}$/)
  .openapi({ description: "Arabic-Indic digits, spaces and hyphens are accepted too." });

export const codeRequestSchema = z
  .object({ email: emailSchema, locale: localeSchema })
  .openapi("CodeRequest");

export const codeVerificationSchema = z
  .object({ email: emailSchema, code: emailCodeSchema })
  .openapi("CodeVerification");
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi("SignInResult");
export type SignInResult = z.infer<typeof signInResultSchema>;
