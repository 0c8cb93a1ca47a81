import { fireEvent, screen } from "@testing-library/react-native";
import type { User } from "@/types/api.generated";
import { createFakeApi } from "../fakes/fake-api";
import { buildPage } from "./gym-builders";
import { advanceTimers } from "./render-app";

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

export async function pressControl(
  name: string | RegExp,
  role: "button" | "tab" | "link" | "radio" = "button",
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTimers();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTimers();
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
