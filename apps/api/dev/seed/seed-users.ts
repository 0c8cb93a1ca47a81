import { subDays } from "date-fns/subDays";
import type { Transaction } from "../../src/db/database.js";
import { users } from "../../src/db/schema/users.js";
import { getSeedId } from "./generated-values.js";
import {
  COACH_PROFILE_RECORDS,
  GYM_RECORDS,
  GYM_REVIEW_RECORDS,
  REVIEWER_RECORDS,
} from "./seed-data.js";

/** The display names of the test logins. The email address of each is `getSeedEmail(key)`. */
export const TEST_ACCOUNT_NAMES = {
  member: "Laila Mostafa",
  owner: "Hisham Farouk",
  coach: "Karim Adel",
  moderator: "Dina Moussa",
};

export function getSeedEmail(account: string): string {
  return `${account}@gawla.test`;
}

export async function seedUsers(transaction: Transaction, now: Date): Promise<void> {
  const reviewerNames = [
    ...REVIEWER_RECORDS.map((record) => record.name),
    ...GYM_REVIEW_RECORDS.map((record) => record.author),
  ];
  // A later entry replaces an earlier one with the same name, so the test logins come last.
  const accountsByName = new Map([
    ...reviewerNames.map((name, index) => [name, `reviewer${index + 1}`] as const),
    ...GYM_RECORDS.map(({ key, owner }) => [owner, `owner.${key}`] as const),
    ...COACH_PROFILE_RECORDS.map(({ name, account }) => [name, account] as const),
    ...Object.entries(TEST_ACCOUNT_NAMES).map(([account, name]) => [name, account] as const),
  ]);
  const createdAt = subDays(now, 200);
  await transaction.insert(users).values(
    [...accountsByName].map(([displayName, account]): typeof users.$inferInsert => ({
      id: getSeedId("user", displayName),
      email: getSeedEmail(account),
      displayName,
      locale: "en",
      role: account === "moderator" ? "moderator" : "member",
      termsAcceptedAt: createdAt,
      createdAt,
    })),
  );
}
