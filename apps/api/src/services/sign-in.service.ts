import { getOnlyRow, runTransaction } from "../db/database.js";
import { users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import { ApiError } from "../lib/api-error.js";
import type { CodeVerification, SignInResult } from "../schemas/auth.schema.js";
import { issueToken } from "./auth-session.service.js";
import { consumeCode } from "./email-code.service.js";
import { buildUser } from "./user.service.js";

/** Exchanges a correct code for a token, and creates the account at the first sign-in. */
export async function signInWithCode(
  dependencies: ServerDependencies,
  { email, code }: CodeVerification,
): Promise<SignInResult> {
  const { locale } = await consumeCode(dependencies, { email, code, purpose: "sign_in" });
  const now = dependencies.clock.getCurrentTime();
  // The sign-in screen shows the terms, so every sign-in is an acceptance.
  const signInValues = { locale, termsAcceptedAt: now };

  return runTransaction(dependencies.database, async (transaction) => {
    const rows = await transaction
      .insert(users)
      .values({ email, createdAt: now, ...signInValues })
      .onConflictDoUpdate({ target: users.email, set: signInValues })
      .returning();
    const user = getOnlyRow(rows);
    if (user.bannedAt !== null) {
      const { supportEmail } = dependencies.config;
      const message = `This account is banned. Contact ${supportEmail}.`;
      throw new ApiError(403, "account_banned", message, { params: { supportEmail } });
    }
    return { token: await issueToken(transaction, user.id, now), user: buildUser(user) };
  });
}
