import { randomBytes, randomUUID } from "node:crypto";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import { getOnlyRow, runTransaction } from "../../src/db/database.js";
import { coaches, gymCoaches } from "../../src/db/schema/coaches.js";
import { gymPhotos, gyms } from "../../src/db/schema/gyms.js";
import { coachRatings, reviews } from "../../src/db/schema/reviews.js";
import { classSessions, gymClosures } from "../../src/db/schema/timetables.js";
import { users } from "../../src/db/schema/users.js";
import { visits } from "../../src/db/schema/visits.js";
import type { ServerDependencies } from "../../src/dependencies.js";
import { getCairoDate, getCairoMonth } from "../../src/domain/cairo-time.js";
import { getPhotoKeys } from "../../src/domain/photo-keys.js";
import { normalizeSearchText } from "../../src/domain/search-text.js";
import { issueToken } from "../../src/services/auth-session.service.js";
import { recomputeRatings } from "../../src/services/rating.service.js";

/** Any columns of `Table`, of which those named in `RequiredKey` must be given. */
type Values<
  Table extends PgTable,
  RequiredKey extends keyof Table["$inferInsert"] = never,
> = Partial<Table["$inferInsert"]> & Pick<Table["$inferInsert"], RequiredKey>;

const DOKKI_COORDINATES = { lat: 30.0384, lng: 31.2123 };

/** Each builder inserts a valid row with the given columns replaced, and returns it. */
export function createBuilders({
  database,
  clock,
  photoStorage,
}: Pick<ServerDependencies, "database" | "clock" | "photoStorage">) {
  async function insertRow<Table extends PgTable>(table: Table, values: PgInsertValue<Table>) {
    const rows = await database.insert(table).values(values).returning();
    return getOnlyRow(rows as Table["$inferSelect"][]);
  }

  /** A signed-in user: the row and its bearer `token`. */
  async function createUser(values: Values<typeof users> = {}) {
    const now = clock.getCurrentTime();
    const user = await insertRow(users, {
      email: `${randomUUID()}@example.com`,
      displayName: "Test Member",
      locale: "en",
      termsAcceptedAt: now,
      createdAt: now,
      ...values,
    });
    return { ...user, token: await issueToken(database, user.id, now) };
  }

  /** A published boxing gym in Dokki. Without `ownerId` it gets a new owner. */
  async function createGym({ name = "Test Gym", ownerId, ...values }: Values<typeof gyms> = {}) {
    return insertRow(gyms, {
      ownerId: ownerId ?? (await createUser()).id,
      name,
      searchName: normalizeSearchText(name),
      sports: ["boxing"],
      governorate: "giza",
      district: "dokki",
      address: "12 Tahrir Street",
      ...DOKKI_COORDINATES,
      whatsapp: "+201001234567",
      status: "published",
      visitCodeSecret: randomBytes(32).toString("hex"),
      timetableConfirmedAt: clock.getCurrentTime(),
      createdAt: clock.getCurrentTime(),
      ...values,
    });
  }

  /** `createGym` with a new owner, and that owner's bearer `token`. */
  async function createOwnedGym(values: Values<typeof gyms> = {}) {
    const owner = await createUser();
    return { gym: await createGym({ ...values, ownerId: owner.id }), token: owner.token };
  }

  /** Also stores `bytes` as both of its files. */
  async function createGymPhoto(
    values: Values<typeof gymPhotos, "gymId">,
    bytes: Uint8Array = randomBytes(16),
  ) {
    const photo = await insertRow(gymPhotos, { sortIndex: 0, ...values });
    for (const key of Object.values(getPhotoKeys(photo.id))) await photoStorage.putFile(key, bytes);
    return photo;
  }

  /** All-levels boxing on Monday from 18:00 to 19:30. */
  function createClassSession(values: Values<typeof classSessions, "gymId">) {
    return insertRow(classSessions, {
      title: "Boxing Fundamentals",
      sport: "boxing",
      level: "all",
      dayOfWeek: 2,
      startMin: 1080,
      endMin: 1170,
      ...values,
    });
  }

  function createClosure(values: Values<typeof gymClosures, "gymId" | "startDate" | "endDate">) {
    return insertRow(gymClosures, values);
  }

  /** An active link. */
  function linkCoach(values: Values<typeof gymCoaches, "gymId" | "coachId">) {
    return insertRow(gymCoaches, {
      status: "active",
      createdAt: clock.getCurrentTime(),
      ...values,
    });
  }

  /** Active at `gymId`, if given. With `gymId` and no `userId` it is a coach added by name. */
  async function createCoach({
    gymId,
    userId,
    name = "Test Coach",
    ...values
  }: Values<typeof coaches> & { gymId?: string } = {}) {
    const manager =
      gymId && !userId ? { managingGymId: gymId } : { userId: userId ?? (await createUser()).id };
    const coach = await insertRow(coaches, {
      ...manager,
      name,
      searchName: normalizeSearchText(name),
      createdAt: clock.getCurrentTime(),
      ...values,
    });
    if (gymId) await linkCoach({ gymId, coachId: coach.id });
    return coach;
  }

  /** An unused visit, verified now. */
  function createVisit({
    verifiedAt = clock.getCurrentTime(),
    ...values
  }: Values<typeof visits, "gymId" | "userId">) {
    return insertRow(visits, {
      codeVersion: 1,
      ...DOKKI_COORDINATES,
      accuracyM: 20,
      verifiedAt,
      day: getCairoDate(verifiedAt),
      ...values,
    });
  }

  /** A 4-star review with its used visit. It updates the gym's rating. */
  async function createReview({
    gymId,
    userId,
    createdAt = clock.getCurrentTime(),
    ...values
  }: Omit<Values<typeof reviews, "gymId">, "visitId">) {
    const visit = await createVisit({
      gymId,
      userId: userId ?? (await createUser()).id,
      verifiedAt: createdAt,
      reviewedAt: createdAt,
    });
    const review = await insertRow(reviews, {
      gymId,
      userId: visit.userId,
      visitId: visit.id,
      visitMonth: getCairoMonth(createdAt),
      rating: 4,
      text: "Good coaching and clean equipment.",
      createdAt,
      ...values,
    });
    await runTransaction(database, (transaction) =>
      recomputeRatings(transaction, { gymIds: [gymId] }),
    );
    return review;
  }

  /** A 5-star rating. It updates the coach's rating. */
  async function createCoachRating(values: Values<typeof coachRatings, "reviewId" | "coachId">) {
    const coachRating = await insertRow(coachRatings, { rating: 5, ...values });
    await runTransaction(database, (transaction) =>
      recomputeRatings(transaction, { coachIds: [values.coachId] }),
    );
    return coachRating;
  }

  return {
    createUser,
    createGym,
    createOwnedGym,
    createGymPhoto,
    createClassSession,
    createClosure,
    createCoach,
    linkCoach,
    createVisit,
    createReview,
    createCoachRating,
  };
}
