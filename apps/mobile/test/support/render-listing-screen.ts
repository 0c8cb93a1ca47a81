import type { Listing } from "@/types/api.generated";
import { createFakeApi } from "../fakes/fake-api";
import { buildPage } from "./gym-builders";
import { advanceTimers, renderApp } from "./render-app";
import { buildUser } from "./user-builder";

type RouteName = "Listing" | "GymEditor" | "GymPin" | "GymPhotoEditor" | "Dashboard";

/** Opens a screen of `listing` as its owner. The fake API applies each PATCH to the listing. */
export async function renderListingScreen(
  routeName: RouteName,
  listing: Listing,
  { api = createFakeApi(), ...options }: Parameters<typeof renderApp>[0] = {},
) {
  api.setResponse("GET /me/gyms", buildPage([listing]));
  api.setResponse(`GET /me/gyms/${listing.id}`, listing);
  api.setHandler(`PATCH /gyms/${listing.id}`, ({ body }) => Object.assign(listing, body));
  const app = await renderApp({
    ...options,
    api,
    account: buildUser(),
    route: [routeName, { gymId: listing.id }],
  });
  await advanceTimers();
  return {
    ...app,
    getSavedChanges: () => api.getRequests(`PATCH /gyms/${listing.id}`).map(({ body }) => body),
  };
}
