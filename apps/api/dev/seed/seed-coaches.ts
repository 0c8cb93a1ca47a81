import { subDays } from "date-fns/subDays";
import type { Transaction } from "../../src/db/database.js";
import { coaches, gymCoaches } from "../../src/db/schema/coaches.js";
import { normalizeSearchText } from "../../src/domain/search-text.js";
import { getFictionalWhatsappNumber, getSeedId } from "./generated-values.js";
import { COACH_PROFILE_RECORDS, GYM_RECORDS, getCoachNames } from "./seed-data.js";
import { TEST_ACCOUNT_NAMES } from "./seed-users.js";

/** The owner login has one invitation to answer, and the coach login has one pending. */
const INVITATIONS = [
  { gymKey: "nile", coachName: "Salma Ezzat" },
  { gymKey: "zayed", coachName: TEST_ACCOUNT_NAMES.coach },
];

function buildCoachRow(name: string, createdAt: Date): typeof coaches.$inferInsert {
  return { id: getSeedId("coach", name), name, searchName: normalizeSearchText(name), createdAt };
}

function getLinkIds(link: { gymKey: string; coachName: string }): {
  gymId: string;
  coachId: string;
} {
  return { gymId: getSeedId("gym", link.gymKey), coachId: getSeedId("coach", link.coachName) };
}

export async function seedCoaches(transaction: Transaction, now: Date): Promise<void> {
  const createdAt = subDays(now, 180);
  const activeLinks = GYM_RECORDS.flatMap(({ key }) =>
    getCoachNames(key).map((coachName) => ({ gymKey: key, coachName })),
  );
  const coachesWithAccount = COACH_PROFILE_RECORDS.map(
    ({ name, bio, experienceYears, sports }, index) => ({
      ...buildCoachRow(name, createdAt),
      userId: getSeedId("user", name),
      bio,
      experienceYears,
      sports,
      whatsapp: getFictionalWhatsappNumber(GYM_RECORDS.length + index + 1),
    }),
  );
  const coachesAddedByName = activeLinks
    .filter(({ coachName }) => !COACH_PROFILE_RECORDS.some(({ name }) => name === coachName))
    .map(({ gymKey, coachName }) => ({
      ...buildCoachRow(coachName, createdAt),
      managingGymId: getSeedId("gym", gymKey),
    }));

  await transaction.insert(coaches).values([...coachesWithAccount, ...coachesAddedByName]);
  await transaction.insert(gymCoaches).values([
    ...activeLinks.map((link) => ({ ...getLinkIds(link), status: "active" as const, createdAt })),
    ...INVITATIONS.map((link) => ({
      ...getLinkIds(link),
      status: "invited" as const,
      createdAt: subDays(now, 1),
    })),
  ]);
}
