import { describe, expect, it } from "vitest";
import { createRouteScenario } from "../support/route-scenario.js";
import {
  AUTHENTICATED_ROUTES,
  MODERATOR_ROUTES,
  OWNER_ROUTES,
  PUBLIC_ROUTES,
  sendRouteRequest,
} from "../support/route-table.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();
const { client } = testApp;
const SUCCESS_STATUSES = [200, 201, 204];

/** An owner, a coach and a moderator at once, so that no missing role explains a refusal. */
async function createOtherUser() {
  const otherUser = await testApp.createUser({ role: "moderator" });
  const gym = await testApp.createGym({ ownerId: otherUser.id });
  await testApp.createCoach({ userId: otherUser.id, gymId: gym.id });
  return { token: otherUser.token, gymId: gym.id };
}

it("lists every route of openapi.json in the route table", async () => {
  const { paths } = (await client.get("/openapi.json")).body;
  const documentedRoutes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );

  const listedRoutes = [...PUBLIC_ROUTES, ...Object.keys(AUTHENTICATED_ROUTES)];
  expect(listedRoutes.sort()).toEqual(documentedRoutes.sort());
});

// Repeating a refused request as the authorized caller proves that the request was valid.
describe("a signed-out request", () => {
  it.each(Object.entries(AUTHENTICATED_ROUTES))("gets 401 from %s", async (route, buildRequest) => {
    const scenario = await createRouteScenario(testApp);
    const request = buildRequest(scenario);
    const { token } = route in MODERATOR_ROUTES ? scenario.moderator : scenario.user;

    const refused = await sendRouteRequest(client, route, request);
    const accepted = await sendRouteRequest(client, route, { ...request, token });

    expect(refused.status).toBe(401);
    expect(accepted.status, accepted.text).toBeOneOf(SUCCESS_STATUSES);
  });
});

describe("a user who does not own the resource", () => {
  it.each(Object.entries(OWNER_ROUTES))("gets 403 or 404 from %s", async (route, buildRequest) => {
    const scenario = await createRouteScenario(testApp);
    const request = { ...buildRequest(scenario), token: scenario.user.token };
    const { token } = await createOtherUser();

    const refused = await sendRouteRequest(client, route, { ...request, token });
    const accepted = await sendRouteRequest(client, route, request);

    expect(refused.status).toBeOneOf([403, 404]);
    expect(accepted.status, accepted.text).toBeOneOf(SUCCESS_STATUSES);
  });

  it.each([
    "DELETE /gyms/{id}/photos/{photoId}",
    "PATCH /gyms/{id}/coaches/{coachId}",
    "DELETE /gyms/{id}/coaches/{coachId}",
    "POST /gyms/{id}/coaches/{coachId}/accept",
    "POST /gyms/{id}/coaches/{coachId}/decline",
  ] as const)("gets 404 from %s with their own gym's id", async (route) => {
    const request = OWNER_ROUTES[route](await createRouteScenario(testApp));
    const { token, gymId } = await createOtherUser();
    const ids = [gymId, ...request.ids.slice(1)];

    const response = await sendRouteRequest(client, route, { ...request, ids, token });

    expect(response.status).toBe(404);
  });

  it("does not end another coach's link by leaving that coach's gym", async () => {
    const { coachedGymId } = await createRouteScenario(testApp);
    const { token } = await createOtherUser();

    await client.delete(`/me/coach-profile/gyms/${coachedGymId}`, { token });

    expect((await client.get(`/gyms/${coachedGymId}`)).body.coaches).toHaveLength(1);
  });
});

describe("an ordinary account", () => {
  it.each(Object.entries(MODERATOR_ROUTES))("gets 403 from %s", async (route, buildRequest) => {
    const scenario = await createRouteScenario(testApp);
    const request = { ...buildRequest(scenario), token: scenario.moderator.token };
    const { token } = scenario.user;

    const refused = await sendRouteRequest(client, route, { ...request, token });
    const accepted = await sendRouteRequest(client, route, request);

    expect(refused.status).toBe(403);
    expect(accepted.status, accepted.text).toBeOneOf(SUCCESS_STATUSES);
  });

  it("cannot make itself a moderator through PATCH /me", async () => {
    const { token } = await testApp.createUser();
    const body = { locale: "ar", role: "moderator", isModerator: true };

    await client.patch("/me", { token, body });

    expect((await client.get("/moderation/reports", { token })).status).toBe(403);
  });
});
