import { eq } from "drizzle-orm";
import { type UserRow, users } from "../db/schema/users.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import type { User, UserUpdate } from "../schemas/user.schema.js";

export function buildUser({ id, email, displayName, locale, role }: UserRow): User {
  return { id, email, displayName, locale, isModerator: role === "moderator" };
}

export async function updateUser(
  { database }: ServerDependencies,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const [user] = await database.update(users).set(update).where(eq(users.id, userId)).returning();
  if (!user) throw createNotFoundError("account");
  return buildUser(user);
}
