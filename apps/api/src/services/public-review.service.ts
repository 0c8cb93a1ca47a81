import { and, desc, eq, isNotNull, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { coaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { blocks } from "../db/schema/moderation.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import { users } from "../db/schema/users.js";
import { isCoachPublic, isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { createNotFoundError } from "../lib/api-error.js";
import { decryptCursor, encryptCursor } from "../lib/cursor-encryption.js";
import { buildPage, decodeCursor, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import {
  type CoachReview,
  type Review,
  visitMonthSchema,
} from "../schemas/public-review.schema.js";

interface ReviewQuery extends PageQuery {
  /** The signed-in reader, if any. */
  viewerId: string | undefined;
}

const { placeholder } = sql;

const cursorSchema = z.tuple([visitMonthSchema, z.int()]);

const NEWEST_FIRST = [desc(reviews.visitMonth), desc(reviews.sequenceNumber)];

const SHARED_FIELDS = {
  displayName: sql<string>`coalesce(${users.displayName}, '')`,
  text: reviews.text,
  visitMonth: reviews.visitMonth,
  isEdited: isNotNull(reviews.editedAt).mapWith(Boolean),
  sequenceNumber: reviews.sequenceNumber,
};

/** Selects the reviews after the cursor whose author the viewer has not blocked. */
function matchReviewQuery(hasCursor: boolean): SQL | undefined {
  const isAfterCursor = sql`(${reviews.visitMonth}, ${reviews.sequenceNumber})
    < (${placeholder("afterVisitMonth")}, ${placeholder("afterSequenceNumber")})`;
  const isNotBlocked = sql`not exists (select from ${blocks}
    where ${blocks.blockerId} = ${placeholder("viewerId")}
      and ${blocks.blockedUserId} = ${reviews.userId})`;
  return and(hasCursor ? isAfterCursor : undefined, isNotBlocked);
}

/** Fills the placeholders of `matchReviewQuery`, and `rowLimit`. A null `viewerId` equals no id. */
function getReviewQueryValues(
  { cursor, limit, viewerId }: ReviewQuery,
  secret: string,
): Record<string, unknown> {
  const [afterVisitMonth, afterSequenceNumber] =
    decodeCursor(cursor && decryptCursor(secret, cursor), cursorSchema) ?? [];
  return { afterVisitMonth, afterSequenceNumber, viewerId: viewerId ?? null, rowLimit: limit + 1 };
}

/** `sequenceNumber` counts all reviews in the country, so it would reveal the day of a review. */
function buildReviewPage<Row extends { visitMonth: string; sequenceNumber: number }>(
  rows: Row[],
  limit: number,
  secret: string,
): Page<Omit<Row, "sequenceNumber">> {
  const { items, nextCursor } = buildPage(rows, limit, {
    getItem: ({ sequenceNumber: _sequenceNumber, ...review }) => review,
    getSortKey: (row) => [row.visitMonth, row.sequenceNumber],
  });
  return { items, nextCursor: nextCursor && encryptCursor(secret, nextCursor) };
}

const getReadableGymStatement = definePreparedStatement((database) =>
  database
    .select({ id: gyms.id })
    .from(gyms)
    .where(
      and(
        eq(gyms.id, placeholder("gymId")),
        or(isGymPublic, eq(gyms.ownerId, placeholder("viewerId"))),
      ),
    ),
);

const getGymReviewsStatement = definePreparedStatement((database, hasCursor: boolean) =>
  database
    .select({ id: reviews.id, rating: reviews.rating, reply: reviews.reply, ...SHARED_FIELDS })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(and(eq(reviews.gymId, placeholder("gymId")), matchReviewQuery(hasCursor)))
    .orderBy(...NEWEST_FIRST)
    .limit(placeholder("rowLimit")),
);

/** Throws a 404 unless the gym is public or the viewer owns it. */
export async function listGymReviews(
  { database, config }: ServerDependencies,
  gymId: string,
  query: ReviewQuery,
): Promise<Page<Review>> {
  const values = { gymId, ...getReviewQueryValues(query, config.authCodeSecret) };
  const [gym] = await getReadableGymStatement(database).execute(values);
  if (!gym) throw createNotFoundError("gym");

  const rows = await getGymReviewsStatement(database, query.cursor !== undefined).execute(values);
  return buildReviewPage(rows, query.limit, config.authCodeSecret);
}

const getPublicCoachStatement = definePreparedStatement((database) =>
  database
    .select({ id: coaches.id })
    .from(coaches)
    .where(and(eq(coaches.id, placeholder("coachId")), isCoachPublic)),
);

const getCoachReviewsStatement = definePreparedStatement((database, hasCursor: boolean) =>
  database
    .select({
      id: coachRatings.id,
      rating: coachRatings.rating,
      reply: coachRatings.reply,
      reviewId: reviews.id,
      gym: { id: gyms.id, name: gyms.name },
      ...SHARED_FIELDS,
    })
    .from(coachRatings)
    .innerJoin(reviews, eq(reviews.id, coachRatings.reviewId))
    .innerJoin(users, eq(users.id, reviews.userId))
    .innerJoin(gyms, eq(gyms.id, reviews.gymId))
    .where(
      and(
        eq(coachRatings.coachId, placeholder("coachId")),
        isGymPublic,
        matchReviewQuery(hasCursor),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(placeholder("rowLimit")),
);

/** Throws a 404 unless the coach is public. Reviews at gyms that are not public are left out. */
export async function listCoachReviews(
  { database, config }: ServerDependencies,
  coachId: string,
  query: ReviewQuery,
): Promise<Page<CoachReview>> {
  const values = { coachId, ...getReviewQueryValues(query, config.authCodeSecret) };
  const [coach] = await getPublicCoachStatement(database).execute(values);
  if (!coach) throw createNotFoundError("coach");

  const rows = await getCoachReviewsStatement(database, query.cursor !== undefined).execute(values);
  return buildReviewPage(rows, query.limit, config.authCodeSecret);
}
