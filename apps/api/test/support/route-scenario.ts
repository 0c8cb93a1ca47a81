import sharp from "sharp";
import { signVisitCode } from "../../src/domain/visit-code.js";
import type { createBuilders } from "./builders.js";
import type { TestApp } from "./test-app.js";

export const RAMADAN_DATES = { startDate: "2027-02-08", endDate: "2027-03-08" };

export const PHOTO_UPLOAD = {
  headers: { "Content-Type": "image/jpeg" },
  rawBody: await sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer(),
};

export type ScenarioTarget = Pick<TestApp, "client"> & ReturnType<typeof createBuilders>;

export type RouteScenario = Awaited<ReturnType<typeof createRouteScenario>>;

async function createListingResources(testApp: ScenarioTarget, ownerId: string) {
  const { id: gymId } = await testApp.createGym({
    ownerId,
    ramadanStartDate: RAMADAN_DATES.startDate,
    ramadanEndDate: RAMADAN_DATES.endDate,
  });
  const { id: gymWithoutRamadanId } = await testApp.createGym({ ownerId });
  await testApp.createClassSession({ gymId: gymWithoutRamadanId });
  const { id: invitedCoachId } = await testApp.createCoach({ name: "Invited Coach" });
  await testApp.linkCoach({ gymId, coachId: invitedCoachId, status: "invited" });
  return {
    gymId,
    invitedCoachId,
    gymWithoutRamadanId,
    photoId: (await testApp.createGymPhoto({ gymId })).id,
    classSessionId: (await testApp.createClassSession({ gymId })).id,
    closureId: (
      await testApp.createClosure({ gymId, startDate: "2027-04-01", endDate: "2027-04-02" })
    ).id,
    namedCoachId: (await testApp.createCoach({ gymId, name: "Named Coach" })).id,
    receivedReviewId: (await testApp.createReview({ gymId })).id,
  };
}

async function createCoachResources(testApp: ScenarioTarget, userId: string) {
  const { id: coachedGymId } = await testApp.createGym();
  const { id: invitedGymId } = await testApp.createGym();
  const { id: coachId } = await testApp.createCoach({ userId, gymId: coachedGymId });
  await testApp.linkCoach({ gymId: invitedGymId, coachId, status: "invited" });
  const { id: reviewId } = await testApp.createReview({ gymId: coachedGymId });
  const { id: coachRatingId } = await testApp.createCoachRating({ reviewId, coachId });
  return { coachedGymId, invitedGymId, coachRatingId };
}

async function createMemberResources(testApp: ScenarioTarget, userId: string) {
  const visitedGym = await testApp.createGym();
  const reviewedGym = await testApp.createGym();
  const { lat, lng } = visitedGym;
  return {
    visitedGymId: visitedGym.id,
    scan: { payload: signVisitCode(visitedGym), lat, lng, accuracyM: 20 },
    visitId: (await testApp.createVisit({ gymId: visitedGym.id, userId })).id,
    ownReviewId: (await testApp.createReview({ gymId: reviewedGym.id, userId })).id,
  };
}

async function createModerationResources(testApp: ScenarioTarget, token: string, reviewId: string) {
  const { client } = testApp;
  const moderator = await testApp.createUser({ role: "moderator" });
  await client.post("/me/blocks", { token, body: { reviewId } });
  await client.post("/reports", {
    token,
    body: { targetType: "review", targetId: reviewId, reason: "spam" },
  });
  const [block] = (await client.get("/me/blocks", { token })).body.items;
  const [report] = (await client.get("/moderation/reports", { token: moderator.token })).body.items;
  return { moderator, blockId: block.id, report };
}

/** A `user` who owns one resource of every kind, so that each route has a valid request. */
export async function createRouteScenario(testApp: ScenarioTarget) {
  const user = await testApp.createUser();
  const listingResources = await createListingResources(testApp, user.id);
  return {
    user,
    ...listingResources,
    ...(await createCoachResources(testApp, user.id)),
    ...(await createMemberResources(testApp, user.id)),
    ...(await createModerationResources(testApp, user.token, listingResources.receivedReviewId)),
  };
}
