import { subDays } from "date-fns/subDays";
import { subHours } from "date-fns/subHours";
import type { Transaction } from "../../src/db/database.js";
import { savedGyms } from "../../src/db/schema/saved-gyms.js";
import { visits } from "../../src/db/schema/visits.js";
import { getSeedId } from "./generated-values.js";
import { buildVisitRow } from "./seed-reviews.js";
import { TEST_ACCOUNT_NAMES } from "./seed-users.js";

const SAVED_GYM_KEYS = ["rooftop", "round-one", "lamar"];
const UNUSED_VISIT_GYM_KEY = "round-one";

/** Gives the member login saved gyms and a visit that is still valid for a review. */
export async function seedMemberActivity(transaction: Transaction, now: Date): Promise<void> {
  await transaction.insert(savedGyms).values(
    SAVED_GYM_KEYS.map((gymKey, index) => ({
      userId: getSeedId("user", TEST_ACCOUNT_NAMES.member),
      gymId: getSeedId("gym", gymKey),
      createdAt: subDays(now, index + 1),
    })),
  );
  const unusedVisit = buildVisitRow(
    UNUSED_VISIT_GYM_KEY,
    TEST_ACCOUNT_NAMES.member,
    subHours(now, 22),
  );
  await transaction.insert(visits).values(unusedVisit);
}
