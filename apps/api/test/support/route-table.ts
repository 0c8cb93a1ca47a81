import type { RequestOptions } from "./http-client.js";
import { PHOTO_UPLOAD, RAMADAN_DATES, type RouteScenario } from "./route-scenario.js";
import type { TestApp } from "./test-app.js";

interface RouteRequest extends RequestOptions {
  /** The path parameters, in order. */
  ids?: string[];
  body?: object;
}

/** Maps a method and an OpenAPI path to a request that succeeds for the authorized caller. */
export type RouteTable = Record<string, (scenario: RouteScenario) => RouteRequest>;

const DELETION = { confirmation: "DELETE" };
const REPLY = { text: "Thank you." };
const REASON = { reason: "Spam." };
const NEW_NAME = { name: "New Name" };
const NEW_GYM = { ...NEW_NAME, governorate: "giza", district: "dokki" };
const COACH_PROFILE = { ...NEW_NAME, experienceYears: 3, sports: ["boxing"] };
const CLOSURE = { startDate: "2027-05-01", endDate: "2027-05-02" };
const CLASS_SESSION = {
  title: "Pads",
  sport: "boxing",
  level: "all",
  daysOfWeek: [0],
  startMin: 600,
  endMin: 660,
};

function buildEmptyRequest(): RouteRequest {
  return {};
}

function buildGymRequest({ gymId }: RouteScenario): RouteRequest {
  return { ids: [gymId] };
}

export const PUBLIC_ROUTES = [
  "GET /health",
  "GET /governorates",
  "GET /time-zone",
  "GET /ramadan-dates",
  "GET /support-contact",
  "GET /gyms",
  "GET /gym-markers",
  "GET /gyms/{id}",
  "GET /gyms/{id}/reviews",
  "POST /gyms/{id}/events",
  "GET /class-sessions",
  "GET /coaches",
  "GET /coaches/{id}",
  "GET /coaches/{id}/reviews",
  "GET /photos/{key}",
  "POST /auth/request-code",
  "POST /auth/verify-code",
];

/** Any account can call these, and they act on that account's own data. */
const ACCOUNT_ROUTES = {
  "POST /auth/sign-out": buildEmptyRequest,
  "GET /me": buildEmptyRequest,
  "PATCH /me": () => ({ body: { displayName: "New Name" } }),
  "DELETE /me": () => ({ body: DELETION }),
  "GET /me/saved-gyms": buildEmptyRequest,
  "GET /me/saved-gym-ids": buildEmptyRequest,
  "PUT /me/saved-gyms/{gymId}": buildGymRequest,
  "DELETE /me/saved-gyms/{gymId}": buildGymRequest,
  "GET /me/gyms": buildEmptyRequest,
  "POST /gyms": () => ({ body: NEW_GYM }),
  "GET /me/coach-profile": buildEmptyRequest,
  "PUT /me/coach-profile": () => ({ body: COACH_PROFILE }),
  "PUT /me/coach-profile/photo": () => PHOTO_UPLOAD,
  "DELETE /me/coach-profile/photo": buildEmptyRequest,
  "GET /gyms/{id}/claimable-coaches": ({ visitedGymId }) => ({ ids: [visitedGymId] }),
  "PUT /me/coach-profile/invitations/{gymId}": ({ visitedGymId }) => ({
    ids: [visitedGymId],
    body: {},
  }),
  "DELETE /me/coach-profile/gyms/{gymId}": ({ coachedGymId }) => ({ ids: [coachedGymId] }),
  "POST /gyms/{id}/visits": ({ visitedGymId, scan }) => ({ ids: [visitedGymId], body: scan }),
  "GET /me/visits": buildEmptyRequest,
  "GET /me/reviews": buildEmptyRequest,
  "POST /reports": ({ visitedGymId }) => ({
    body: { targetType: "gym", targetId: visitedGymId, reason: "fake" },
  }),
  "GET /me/blocks": buildEmptyRequest,
  "POST /me/blocks": ({ receivedReviewId }) => ({ body: { reviewId: receivedReviewId } }),
} satisfies RouteTable;

/** Each names a resource that belongs to the scenario's user. */
export const OWNER_ROUTES = {
  "GET /me/gyms/{id}": buildGymRequest,
  "PATCH /gyms/{id}": ({ gymId }) => ({ ids: [gymId], body: NEW_NAME }),
  "DELETE /gyms/{id}": ({ gymId }) => ({ ids: [gymId], body: DELETION }),
  "GET /gyms/{id}/pin-suggestion": buildGymRequest,
  "GET /gyms/{id}/statistics": buildGymRequest,
  "GET /gyms/{id}/visit-code": buildGymRequest,
  "POST /gyms/{id}/visit-code": buildGymRequest,

  "POST /gyms/{id}/photos": ({ gymId }) => ({ ids: [gymId], ...PHOTO_UPLOAD }),
  "PUT /gyms/{id}/photo-order": ({ gymId, photoId }) => ({
    ids: [gymId],
    body: { photoIds: [photoId] },
  }),
  "DELETE /gyms/{id}/photos/{photoId}": ({ gymId, photoId }) => ({ ids: [gymId, photoId] }),

  "POST /gyms/{id}/timetable-confirmation": buildGymRequest,
  "POST /gyms/{id}/class-sessions": ({ gymId }) => ({ ids: [gymId], body: CLASS_SESSION }),
  "PATCH /class-sessions/{id}": ({ classSessionId }) => ({
    ids: [classSessionId],
    body: { title: "Pads" },
  }),
  "DELETE /class-sessions/{id}": ({ classSessionId }) => ({ ids: [classSessionId] }),
  "POST /gyms/{id}/ramadan-timetable": ({ gymWithoutRamadanId }) => ({
    ids: [gymWithoutRamadanId],
    body: RAMADAN_DATES,
  }),
  "PATCH /gyms/{id}/ramadan-timetable": ({ gymId }) => ({ ids: [gymId], body: RAMADAN_DATES }),
  "DELETE /gyms/{id}/ramadan-timetable": buildGymRequest,
  "POST /gyms/{id}/ramadan-timetable/shift": ({ gymId }) => ({
    ids: [gymId],
    body: { shiftMin: 60 },
  }),
  "POST /gyms/{id}/closures": ({ gymId }) => ({ ids: [gymId], body: CLOSURE }),
  "DELETE /closures/{id}": ({ closureId }) => ({ ids: [closureId] }),

  "GET /gyms/{id}/coaches": buildGymRequest,
  "POST /gyms/{id}/coaches": ({ gymId }) => ({ ids: [gymId], body: NEW_NAME }),
  "PATCH /gyms/{id}/coaches/{coachId}": ({ gymId, namedCoachId }) => ({
    ids: [gymId, namedCoachId],
    body: NEW_NAME,
  }),
  "DELETE /gyms/{id}/coaches/{coachId}": ({ gymId, namedCoachId }) => ({
    ids: [gymId, namedCoachId],
  }),
  "POST /gyms/{id}/coaches/{coachId}/accept": ({ gymId, invitedCoachId }) => ({
    ids: [gymId, invitedCoachId],
    body: {},
  }),
  "POST /gyms/{id}/coaches/{coachId}/decline": ({ gymId, invitedCoachId }) => ({
    ids: [gymId, invitedCoachId],
  }),
  "DELETE /me/coach-profile/invitations/{gymId}": ({ invitedGymId }) => ({ ids: [invitedGymId] }),

  "POST /gyms/{id}/reviews": ({ visitedGymId, visitId }) => ({
    ids: [visitedGymId],
    body: { visitId, rating: 4, text: "Good pad work and a clean mat." },
  }),
  "PATCH /reviews/{id}": ({ ownReviewId }) => ({ ids: [ownReviewId], body: { rating: 2 } }),
  "DELETE /reviews/{id}": ({ ownReviewId }) => ({ ids: [ownReviewId] }),
  "PUT /reviews/{id}/reply": ({ receivedReviewId }) => ({ ids: [receivedReviewId], body: REPLY }),
  "DELETE /reviews/{id}/reply": ({ receivedReviewId }) => ({ ids: [receivedReviewId] }),
  "PUT /coach-ratings/{id}/reply": ({ coachRatingId }) => ({ ids: [coachRatingId], body: REPLY }),
  "DELETE /coach-ratings/{id}/reply": ({ coachRatingId }) => ({ ids: [coachRatingId] }),
  "DELETE /me/blocks/{id}": ({ blockId }) => ({ ids: [blockId] }),
} satisfies RouteTable;

export const MODERATOR_ROUTES = {
  "GET /moderation/reports": buildEmptyRequest,
  "POST /moderation/reports/{id}/dismiss": ({ report }) => ({ ids: [report.id] }),
  "POST /moderation/reports/{id}/remove-content": ({ report }) => ({
    ids: [report.id],
    body: { contentHash: report.content.contentHash },
  }),
  "GET /moderation/suspended-gyms": buildEmptyRequest,
  "PUT /moderation/suspended-gyms/{id}": ({ gymId }) => ({ ids: [gymId], body: REASON }),
  "DELETE /moderation/suspended-gyms/{id}": buildGymRequest,
  "GET /moderation/banned-users": buildEmptyRequest,
  "PUT /moderation/banned-users/{id}": ({ user }) => ({ ids: [user.id], body: REASON }),
  "DELETE /moderation/banned-users/{id}": ({ user }) => ({ ids: [user.id] }),
} satisfies RouteTable;

export const AUTHENTICATED_ROUTES = { ...ACCOUNT_ROUTES, ...OWNER_ROUTES, ...MODERATOR_ROUTES };

export function sendRouteRequest(
  client: TestApp["client"],
  route: string,
  { ids = [], ...options }: RouteRequest,
) {
  const [method = "", pathTemplate = ""] = route.split(" ");
  const path = ids.reduce((template, id) => template.replace(/{\w+}/, id), pathTemplate);
  return client.sendRequest(method, path, options);
}
