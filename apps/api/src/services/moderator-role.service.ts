import { eq } from "drizzle-orm";
import type { Queryable } from "../db/database.js";
import { users } from "../db/schema/users.js";
import { emailSchema } from "../schemas/auth.schema.js";

export async function grantModeratorRole(database: Queryable, emailInput: string): Promise<void> {
  const { data: email } = emailSchema.safeParse(emailInput);
  if (!email) throw new Error(`"${emailInput}" is not an email address.`);
  const [user] = await database.select().from(users).where(eq(users.email, email));
  if (!user)
    throw new Error(`No account has the email ${email}. Sign in to the app with it first.`);
  if (user.bannedAt) throw new Error(`The account ${email} is banned. Unban it first.`);
  await database.update(users).set({ role: "moderator" }).where(eq(users.id, user.id));
}
