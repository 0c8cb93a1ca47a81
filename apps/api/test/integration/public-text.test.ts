import { expect, it } from "vitest";
import { createRouteScenario } from "../support/route-scenario.js";
import { AUTHENTICATED_ROUTES, sendRouteRequest } from "../support/route-table.js";
import { setUpTestApp } from "../support/set-up-test-app.js";

const testApp = await setUpTestApp();

it.each([
  ["displayName", "PATCH /me"],
  ["name", "POST /gyms"],
  ["description", "POST /gyms"],
  ["address", "POST /gyms"],
  ["name", "PATCH /gyms/{id}"],
  ["description", "PATCH /gyms/{id}"],
  ["address", "PATCH /gyms/{id}"],
  ["title", "POST /gyms/{id}/class-sessions"],
  ["title", "PATCH /class-sessions/{id}"],
  ["note", "POST /gyms/{id}/closures"],
  ["name", "POST /gyms/{id}/coaches"],
  ["name", "PATCH /gyms/{id}/coaches/{coachId}"],
  ["name", "PUT /me/coach-profile"],
  ["bio", "PUT /me/coach-profile"],
  ["text", "POST /gyms/{id}/reviews"],
  ["text", "PATCH /reviews/{id}"],
  ["text", "PUT /reviews/{id}/reply"],
  ["text", "PUT /coach-ratings/{id}/reply"],
] as const)("refuses a slur in the %s of %s", async (field, route) => {
  const scenario = await createRouteScenario(testApp);
  const request = AUTHENTICATED_ROUTES[route](scenario);

  const response = await sendRouteRequest(testApp.client, route, {
    ...request,
    token: scenario.user.token,
    body: { ...request.body, [field]: "الكابتن هنا ابن الشرموطة" },
  });

  expect(response.body.fieldErrors).toEqual([{ field, code: "offensive_text" }]);
});
