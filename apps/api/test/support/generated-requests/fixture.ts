import { gyms } from "../../../src/db/schema/gyms.js";
import { users } from "../../../src/db/schema/users.js";
import { visits } from "../../../src/db/schema/visits.js";
import type { ServerDependencies } from "../../../src/dependencies.js";
import { getCairoDate } from "../../../src/domain/cairo-time.js";
import { getPhotoKeys } from "../../../src/domain/photo-keys.js";
import { createRouteScenario, type ScenarioTarget } from "../route-scenario.js";
import { AUTHENTICATED_ROUTES, MODERATOR_ROUTES, type RouteTable } from "../route-table.js";
import { createSignInRequests, type SignInTarget } from "../sign-in-requests.js";
import type { Operation } from "./operations.js";
import type { SecretRegistry } from "./secret-registry.js";

export type FixtureTarget = SignInTarget &
  ScenarioTarget &
  Pick<ServerDependencies, "database" | "clock">;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Within the visit radius, and distinguishable from the gym's public coordinates. */
const VISIT_POSITION = { lat: 30.038519, lng: 31.212418 };

const ROUTES: RouteTable = {
  ...AUTHENTICATED_ROUTES,
  "GET /coaches/{id}": ({ namedCoachId }) => ({ ids: [namedCoachId] }),
  "GET /coaches/{id}/reviews": ({ namedCoachId }) => ({ ids: [namedCoachId] }),
  "GET /photos/{key}": ({ photoId }) => ({ ids: [getPhotoKeys(photoId).full] }),
};

async function addStoredSecrets({ database }: FixtureTarget, secrets: SecretRegistry) {
  for (const user of await database.select().from(users)) {
    secrets.addSecret("email address", user.email, user.id);
  }
  for (const gym of await database.select().from(gyms)) {
    secrets.addSecret("visit code secret", gym.visitCodeSecret);
  }
  secrets.addSecret("visit latitude", VISIT_POSITION.lat);
  secrets.addSecret("visit longitude", VISIT_POSITION.lng);
}

/** Creates the data with which `operation` succeeds, and adds its secrets to `secrets`. */
export async function createFixture(
  target: FixtureTarget,
  { method, path, operationId }: Operation,
  secrets: SecretRegistry,
) {
  const scenario = await createRouteScenario(target);
  const { user, moderator, gymId, namedCoachId, receivedReviewId } = scenario;
  const callers = [user, moderator, await target.createUser()];
  const hiddenGym = await target.createGym({ status: "hidden" });
  const ratableCoach = await target.createCoach({ gymId: scenario.visitedGymId });
  await target.createCoachRating({ reviewId: receivedReviewId, coachId: namedCoachId });
  await target.database.update(visits).set(VISIT_POSITION);
  await addStoredSecrets(target, secrets);
  for (const { token } of callers) secrets.addSecret("token", token);

  const route = `${method} ${path}`;
  const { ids: pathValues = [gymId], body } = ROUTES[route]?.(scenario) ?? {};
  const today = getCairoDate(target.clock.getCurrentTime());
  /** By input name, where the simplest value that the schema allows would be refused. */
  const validValues: Record<string, unknown> = {
    coachId: namedCoachId,
    claimedCoachId: operationId === "sendInvitation" ? ratableCoach.id : null,
    coachRatings: operationId === "createReview" ? [{ coachId: ratableCoach.id, rating: 3 }] : [],
    otherClassSessionIds: [scenario.classSessionId],
    email: user.email,
    whatsapp: "0100 123 4567",
    dayOfWeek: 2,
    rangeEndMin: 1440,
    shiftMin: 30,
    cursor: undefined,
    timetableConfirmedAt: undefined,
    ...body,
    ...(operationId === "verifyVisit" && VISIT_POSITION),
    date: today,
    startDate: today,
    endDate: today,
  };
  if (operationId === "verifyCode") {
    const code = await createSignInRequests(target).receiveCode({ email: user.email });
    validValues.code = code;
    secrets.addSecret("sign-in code", code);
  }

  const scenarioIds = Object.values(scenario).filter((value) => typeof value === "string");
  return {
    pathValues,
    validValues,
    callers,
    authorizedToken: (route in MODERATOR_ROUTES ? moderator : user).token,
    ids: [...scenarioIds, hiddenGym.id, ratableCoach.id, user.id, moderator.id],
  };
}
