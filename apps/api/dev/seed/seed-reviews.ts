import { subDays } from "date-fns/subDays";
import type { Transaction } from "../../src/db/database.js";
import { coachRatings, reviews } from "../../src/db/schema/reviews.js";
import { visits } from "../../src/db/schema/visits.js";
import { getCairoDate, getCairoMonth } from "../../src/domain/cairo-time.js";
import { recomputeRatings } from "../../src/services/rating.service.js";
import { getRandomFraction, getSeedId, shuffleItems } from "./generated-values.js";
import {
  CLASS_RECORDS,
  GYM_RECORDS,
  GYM_REVIEW_RECORDS,
  type GymRecord,
  type GymReviewRecord,
  getCoachNames,
  REVIEWER_RECORDS,
  SHARED_REVIEW_RECORDS,
} from "./seed-data.js";

// Shared reviews are older than most gym-specific ones, so each gym's first reviews are its own.
const SHARED_REVIEW_AGE_DAYS = { min: 16, range: 150 };

function getReviewerNames(gymKey: string): string[] {
  const admitsMen = CLASS_RECORDS.regular.some(
    ({ gym, audience }) => gym === gymKey && !audience.includes("women"),
  );
  const reviewers = REVIEWER_RECORDS.filter(({ gender }) => admitsMen || gender === "female");
  return shuffleItems(reviewers, `reviewers/${gymKey}`).map(({ name }) => name);
}

function selectSharedReviews({ key, sharedReviewCounts }: GymRecord): GymReviewRecord[] {
  const candidates = shuffleItems(SHARED_REVIEW_RECORDS, `reviews/${key}`);
  const selectedReviews = sharedReviewCounts.flatMap((reviewCount, index) =>
    candidates.filter(({ rating }) => rating === 5 - index).slice(0, reviewCount),
  );
  const reviewerNames = getReviewerNames(key);
  const coachChoices = [...getCoachNames(key), undefined];
  return selectedReviews.map((review, index) => {
    const author = reviewerNames[index];
    if (!author) throw new Error(`reviewers.tsv has too few reviewers for the gym "${key}".`);
    const { min, range } = SHARED_REVIEW_AGE_DAYS;
    const daysAgo = min + Math.floor(getRandomFraction(`age/${key}/${author}`) * range);
    return {
      ...review,
      gym: key,
      author,
      daysAgo,
      coach: coachChoices[index % coachChoices.length],
    };
  });
}

export function buildVisitRow(
  gymKey: string,
  visitorName: string,
  verifiedAt: Date,
): typeof visits.$inferInsert {
  const gym = GYM_RECORDS.find(({ key }) => key === gymKey);
  if (gym?.lat === undefined || gym.lng === undefined) {
    throw new Error(`gyms.tsv has no published gym with the key "${gymKey}".`);
  }
  return {
    id: getSeedId("visit", gymKey, visitorName),
    userId: getSeedId("user", visitorName),
    gymId: getSeedId("gym", gymKey),
    codeVersion: 2,
    lat: gym.lat,
    lng: gym.lng,
    accuracyM: 15,
    verifiedAt,
    day: getCairoDate(verifiedAt),
  };
}

export async function seedReviews(transaction: Transaction, now: Date): Promise<void> {
  // Oldest first, because the API orders the reviews of one month by insertion.
  const records = [...GYM_REVIEW_RECORDS, ...GYM_RECORDS.flatMap(selectSharedReviews)]
    .sort((first, second) => second.daysAgo - first.daysAgo)
    .map((record) => ({ ...record, createdAt: subDays(now, record.daysAgo) }));

  const visitRows = records.map(({ gym, author, createdAt }) => ({
    ...buildVisitRow(gym, author, createdAt),
    reviewedAt: createdAt,
  }));
  const reviewRows = records.map(({ gym, author, rating, text, reply, createdAt }) => ({
    id: getSeedId("review", gym, author),
    visitId: getSeedId("visit", gym, author),
    userId: getSeedId("user", author),
    gymId: getSeedId("gym", gym),
    rating,
    text,
    visitMonth: getCairoMonth(createdAt),
    reply,
    replyAt: reply ? createdAt : null,
    createdAt,
  }));
  const coachRatingRows = records.flatMap(({ gym, author, coach, rating, coachReply }) => {
    if (!coach) return [];
    const reviewId = getSeedId("review", gym, author);
    return { reviewId, coachId: getSeedId("coach", coach), rating, reply: coachReply };
  });

  await transaction.insert(visits).values(visitRows);
  await transaction.insert(reviews).values(reviewRows);
  await transaction.insert(coachRatings).values(coachRatingRows);
  await recomputeRatings(transaction, {
    gymIds: reviewRows.map(({ gymId }) => gymId),
    coachIds: coachRatingRows.map(({ coachId }) => coachId),
  });
}
