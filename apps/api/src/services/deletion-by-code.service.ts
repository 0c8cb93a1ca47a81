import { eq } from "drizzle-orm";
import { signInCodes } from "../db/schema/auth.js";
import { users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import type { CodeVerification } from "../schemas/auth.schema.js";
import { deleteAccount } from "./account-deletion.service.js";
import { consumeCode } from "./email-code.service.js";

/** Deletes everything stored under `email`, which is only its codes when it has no account. */
export async function deleteAccountByCode(
  dependencies: ServerDependencies,
  { email, code }: CodeVerification,
): Promise<void> {
  const { database } = dependencies;
  await consumeCode(dependencies, { email, code, purpose: "account_deletion" });
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (user) await deleteAccount(dependencies, user.id);
  else await database.delete(signInCodes).where(eq(signInCodes.email, email));
}
