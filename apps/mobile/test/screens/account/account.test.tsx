import { screen } from "@testing-library/react-native";
import { STORAGE_KEYS } from "@/lib/stored-value";
import { buildErrorResponse } from "../../fakes/fake-api";
import { buildCoachProfile, buildLinkedGym } from "../../support/coach-profile-builders";
import { buildGym, buildPage, buildReview } from "../../support/gym-builders";
import { buildDraft, buildListing } from "../../support/listing-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { renderGymDetail } from "../../support/render-gym-detail";
import { createSignInApi, submitEmailAndCode } from "../../support/sign-in-steps";
import { fillField, pressControl } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const UNAUTHORIZED = buildErrorResponse(401, { code: "unauthorized" });
const CACHE_WRITE_DELAY_MS = 2000;

async function renderAccount(account = buildUser(), api = createSignInApi(account)) {
  const app = await renderApp({ api, account });
  await pressControl("Account", "tab");
  return app;
}

async function signOut({ user }: Awaited<ReturnType<typeof renderAccount>>) {
  await pressControl("Sign out");
  const [confirmButton] = screen.getAllByRole("button", { name: "Sign out" }).reverse();
  await user.press(confirmButton!);
  await advanceTimers(CACHE_WRITE_DELAY_MS);
}

describe("Account", () => {
  it.each([
    [true, 1],
    [false, 0],
  ])("with isModerator %s has %i Moderation row", async (isModerator, rowCount) => {
    await renderAccount(buildUser({ isModerator }));
    await screen.findByText("Salma");

    expect(screen.queryAllByText("Moderation")).toHaveLength(rowCount);
  });

  it("summarises three listings as 1 published, 2 drafts", async () => {
    const account = buildUser();
    const api = createSignInApi(account);
    api.setResponse("GET /me/gyms", buildPage([buildDraft(), buildListing(), buildDraft()]));

    await renderAccount(account, api);

    expect(await screen.findByText("1 published, 2 drafts")).toBeOnTheScreen();
  });

  it("does not count a pending invitation among a coach's gyms", async () => {
    const account = buildUser();
    const api = createSignInApi(account);
    const gyms = [buildLinkedGym({ status: "active" }), buildLinkedGym({ status: "invited" })];
    api.setResponse("GET /me/coach-profile", buildCoachProfile({ gyms }));

    await renderAccount(account, api);

    expect(await screen.findByText("Coaching at 1 gym")).toBeOnTheScreen();
  });

  it("shows the display name after it is edited", async () => {
    await renderAccount();
    await pressControl("Edit name");

    await fillField("Display name", "Salma Adel");
    await pressControl("Save");

    expect(await screen.findByText("Salma Adel")).toBeOnTheScreen();
  });

  it("signs out after the account is deleted", async () => {
    const { api, tokenStorage } = await renderAccount();
    api.setResponse("DELETE /me", null);
    await pressControl("Delete account");

    await fillField("Type DELETE to confirm", "DELETE");
    await pressControl("Delete my account");

    expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
    expect(await tokenStorage.getToken()).toBeNull();
  });

  it("sends the locale ar once when the language changes to Arabic", async () => {
    const { api } = await renderAccount();

    await pressControl("العربية", "radio");

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { locale: "ar" } }]);
  });
});

describe("signing out", () => {
  it("revokes the token on the server", async () => {
    const app = await renderAccount();

    await signOut(app);

    expect(app.api.getRequests("POST /auth/sign-out")).toMatchObject([
      { authorization: "Bearer test-token" },
    ]);
  });

  it("removes the token while the server is unreachable", async () => {
    const app = await renderAccount();
    app.api.setReachable(false);

    await signOut(app);

    expect(await app.tokenStorage.getToken()).toBeNull();
  });

  it("removes the user from the stored cache", async () => {
    const app = await renderAccount();
    await advanceTimers(CACHE_WRITE_DELAY_MS);
    const cacheBefore = app.storage.items.get(STORAGE_KEYS.queryCache);

    await signOut(app);

    expect(cacheBefore).toContain("salma@example.com");
    expect(app.storage.items.get(STORAGE_KEYS.queryCache)).not.toContain("salma@example.com");
  });
});

describe("an expired token", () => {
  it("does not interrupt Gym detail, whose reviews load without it", async () => {
    const account = buildUser();
    const api = createSignInApi(account);
    const gym = buildGym({ ratingAvg: 4, ratingCount: 1 });
    const review = buildReview();
    api.setHandler(`GET /gyms/${gym.id}/reviews`, ({ authorization }) =>
      authorization ? UNAUTHORIZED : buildPage([review]),
    );

    await renderGymDetail(gym, { api, account });

    expect(await screen.findByText(review.text)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Email")).toBeNull();
  });

  it.each([
    ["keeps", "the same", true],
    ["removes", "another", false],
  ])("%s the drafts when %s account signs in", async (_outcome, _account, isSameAccount) => {
    const account = buildUser();
    const api = createSignInApi(isSameAccount ? account : buildUser());
    api.setResponse("PATCH /me", UNAUTHORIZED);
    const { storage } = await renderAccount(account, api);
    storage.items.set(STORAGE_KEYS.reviewDrafts, "{}");
    await pressControl("Edit name");
    await pressControl("Save");

    await submitEmailAndCode();

    expect(storage.items.has(STORAGE_KEYS.reviewDrafts)).toBe(isSameAccount);
  });
});
