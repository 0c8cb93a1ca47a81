import type { User } from "@/types/api.generated";
import { createFakeApi } from "../fakes/fake-api";
import { buildPage } from "./gym-builders";
import { fillField, pressControl } from "./user-actions";

export const NEW_TOKEN = "new-token";

/** An API on which any code signs in as `account`, who has saved nothing. */
export function createSignInApi(account: User) {
  const api = createFakeApi();
  api.setResponse("POST /auth/request-code", null);
  api.setResponse("POST /auth/verify-code", { token: NEW_TOKEN, user: account });
  api.setResponse("GET /me/saved-gyms", buildPage([]));
  api.setResponse("GET /me/saved-gym-ids", { gymIds: [] });
  api.setHandler("PATCH /me", ({ body }) => ({ ...account, ...(body as object) }));
  return api;
}

export async function submitEmail(email = "salma@example.com") {
  await fillField("Email", email);
  await pressControl("Send code");
}

/** Completes the email and code steps of the open Sign in screen. */
export async function submitEmailAndCode() {
  await submitEmail();
  await fillField("Sign-in code", "012345");
}
