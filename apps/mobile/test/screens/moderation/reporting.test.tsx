import { screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../fakes/fake-api";
import { buildGym, buildPage, buildPhoto, buildReview } from "../../support/gym-builders";
import { renderApp } from "../../support/render-app";
import { createSignInApi, submitEmailAndCode } from "../../support/sign-in-steps";
import { fillField, pressButtons, pressControl } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const secondPhoto = buildPhoto();
const gym = buildGym({ ratingCount: 3, photos: [buildPhoto(), secondPhoto] });
const review = buildReview({ displayName: "Salma", reply: "Thank you." });
const otherReviews = ["Buy protein from me.", "Buy gloves from me."].map((text) =>
  buildReview({ displayName: "Omar", text, reply: null }),
);
const SALMA_MENU = "Options for the review by Salma";
const DETAILS_FIELD = "Details (optional)";

function renderGym(options: Parameters<typeof renderApp>[0] = {}) {
  const account = buildUser();
  const api = createSignInApi(account);
  api.setResponse(`GET /gyms/${gym.id}`, gym);
  api.setResponse(`GET /gyms/${gym.id}/reviews`, buildPage([review, ...otherReviews]));
  api.setResponse("POST /reports", null);
  api.setResponse("POST /me/blocks", null);
  return renderApp({ api, account, route: ["GymDetail", { gymId: gym.id }], ...options });
}

async function openOmarMenu() {
  const app = await renderGym();
  const [menu] = await screen.findAllByRole("button", { name: "Options for the review by Omar" });
  await app.user.press(menu!);
  return app;
}

async function sendSpamReport() {
  await pressControl(/^Spam/, "radio");
  await pressButtons("Send report");
}

describe("reporting", () => {
  it.each([
    ["Report review", "review"],
    ["Report reviewer", "review"],
    ["Report reply", "reply"],
  ])('sends "%s" with the target type %s', async (action, targetType) => {
    const { api } = await renderGym();

    await pressButtons(SALMA_MENU, action);
    await sendSpamReport();

    expect(api.getRequests("POST /reports")).toMatchObject([
      { body: { targetType, targetId: review.id, reason: "spam" } },
    ]);
  });

  it("reports the photo that is on the screen", async () => {
    const { api } = await renderGym({ route: ["GymPhotos", { gymId: gym.id, photoIndex: 1 }] });

    await pressButtons("Report photo");
    await sendSpamReport();

    expect(api.getRequests("POST /reports")).toMatchObject([
      { body: { targetType: "photo", targetId: secondPhoto.id } },
    ]);
  });

  it("offers no Report reply for a review without a reply", async () => {
    await openOmarMenu();

    expect(await screen.findByRole("button", { name: "Report review" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Report reply" })).toBeNull();
  });

  it("asks for a reason before sending", async () => {
    const { api } = await renderGym();

    await pressButtons("Report this gym", "Send report");

    expect(await screen.findByText("Choose a reason.")).toBeOnTheScreen();
    expect(api.getRequests("POST /reports")).toEqual([]);
  });

  it("keeps the details when sending fails", async () => {
    const { api } = await renderGym();
    api.setResponse("POST /reports", buildErrorResponse(500, { code: "internal_error" }));
    await pressButtons("Report this gym");
    await fillField(DETAILS_FIELD, "It closed last year.");

    await sendSpamReport();

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(DETAILS_FIELD)).toHaveDisplayValue("It closed last year.");
  });

  it("opens the form after a signed-out user signs in", async () => {
    await renderGym({ account: undefined });

    await pressButtons(SALMA_MENU, "Report review");
    await submitEmailAndCode();

    expect(await screen.findByRole("button", { name: "Send report" })).toBeOnTheScreen();
  });
});

describe("blocking", () => {
  it("removes both reviews of the reviewer before the list is fetched again", async () => {
    const { api } = await openOmarMenu();
    api.withholdResponse(`GET /gyms/${gym.id}/reviews`);

    await pressButtons("Block reviewer", "Block");

    expect(screen.queryAllByText(/^Buy/)).toEqual([]);
    expect(screen.getByText(review.text)).toBeOnTheScreen();
  });

  it("sends nothing when the confirmation is cancelled", async () => {
    const { api } = await openOmarMenu();

    await pressButtons("Block reviewer", "Cancel");

    expect(api.getRequests("POST /me/blocks")).toEqual([]);
  });
});

it("shows the support address on Account without an account", async () => {
  const { api } = await renderApp();
  api.setResponse("GET /support-contact", { email: "help@gawla.test" });

  await pressControl("Account", "tab");

  expect(await screen.findByText("help@gawla.test")).toBeOnTheScreen();
});
