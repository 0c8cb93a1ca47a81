import { and, desc, eq, isNotNull, lt, sql } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../db/database.js";
import { buildCoachSummaryFields, buildGymSummaryFields } from "../db/json/gym-json.js";
import { buildJsonArray, buildJsonObject } from "../db/json/json-builders.js";
import { definePreparedStatement } from "../db/prepared-statement.js";
import { coaches } from "../db/schema/coaches.js";
import { gyms } from "../db/schema/gyms.js";
import { coachRatings, reviews } from "../db/schema/reviews.js";
import { isCoachPublic, isGymPublic } from "../db/visibility.js";
import type { ServerDependencies } from "../dependencies.js";
import { getEditDeadline } from "../domain/review-windows.js";
import { createNotFoundError } from "../lib/api-error.js";
import { buildPage, decodeCursor, type Page } from "../lib/pagination.js";
import type { PageQuery } from "../schemas/common.schema.js";
import type { OwnCoachRating, OwnReview } from "../schemas/review.schema.js";

const cursorSchema = z.tuple([z.int()]);

const { placeholder } = sql;

const isByUser = eq(reviews.userId, placeholder("userId"));
const REVIEW_CONDITIONS = {
  oneReview: eq(reviews.id, placeholder("reviewId")),
  firstPage: isByUser,
  laterPage: and(isByUser, lt(reviews.sequenceNumber, placeholder("beforeSequenceNumber"))),
};
type ReviewVariant = keyof typeof REVIEW_CONDITIONS;

const getOwnReviewsStatement = definePreparedStatement((database, variant: ReviewVariant) => {
  const publicBaseUrl = placeholder("publicBaseUrl");
  return database
    .select({
      id: reviews.id,
      gym: buildJsonObject(buildGymSummaryFields(publicBaseUrl), sql`where ${isGymPublic}`),
      rating: reviews.rating,
      text: reviews.text,
      coachRatings: buildJsonArray<OwnCoachRating>(
        {
          coach: buildJsonObject(buildCoachSummaryFields(publicBaseUrl)),
          rating: coachRatings.rating,
          reply: coachRatings.reply,
        },
        sql`from ${coachRatings} join ${coaches} on ${coaches.id} = ${coachRatings.coachId}
          where ${coachRatings.reviewId} = ${reviews.id} and ${isCoachPublic}
          order by ${coaches.name}, ${coaches.id}`,
      ),
      visitMonth: reviews.visitMonth,
      isEdited: isNotNull(reviews.editedAt).mapWith(Boolean),
      reply: reviews.reply,
      createdAt: reviews.createdAt,
      sequenceNumber: reviews.sequenceNumber,
    })
    .from(reviews)
    .innerJoin(gyms, eq(gyms.id, reviews.gymId))
    .where(REVIEW_CONDITIONS[variant])
    .orderBy(desc(reviews.sequenceNumber))
    .limit(placeholder("rowLimit"));
});

/** `values` fills the placeholders of the `variant`'s condition. */
async function findOwnReviews(
  database: Queryable,
  { publicBaseUrl, limit }: { publicBaseUrl: string; limit: number },
  variant: ReviewVariant,
  values: Record<string, unknown>,
): Promise<Page<OwnReview>> {
  const statement = getOwnReviewsStatement(database, variant);
  const rows = await statement.execute({ ...values, publicBaseUrl, rowLimit: limit + 1 });
  return buildPage(rows, limit, {
    getItem: ({ createdAt, sequenceNumber: _sequenceNumber, ...fields }) => ({
      ...fields,
      createdAt: createdAt.toISOString(),
      editDeadline: getEditDeadline(createdAt).toISOString(),
    }),
    getSortKey: (row) => [row.sequenceNumber],
  });
}

/** It does not authorize: the caller has checked the review's author. */
export async function getOwnReview(
  database: Queryable,
  reviewId: string,
  publicBaseUrl: string,
): Promise<OwnReview> {
  const { items } = await findOwnReviews(database, { publicBaseUrl, limit: 1 }, "oneReview", {
    reviewId,
  });
  const [review] = items;
  if (!review) throw createNotFoundError("review");
  return review;
}

export function listOwnReviews(
  { database, config }: ServerDependencies,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnReview>> {
  const sortKey = decodeCursor(cursor, cursorSchema);
  return findOwnReviews(
    database,
    { publicBaseUrl: config.publicBaseUrl, limit },
    sortKey ? "laterPage" : "firstPage",
    { userId, beforeSequenceNumber: sortKey?.[0] },
  );
}
