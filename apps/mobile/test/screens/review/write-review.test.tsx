import { screen, within } from "@testing-library/react-native";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { buildCoachSummary, buildGym, buildPage } from "../../support/gym-builders";
import { renderApp } from "../../support/render-app";
import { buildOwnReview, buildVisit } from "../../support/review-builders";
import { buildUser } from "../../support/user-builder";

const TEXT = "Good pad work and a clean mat.";
const GYM_QUESTION = "How was Nile Boxing Club?";
const coach = buildCoachSummary({ name: "Karim Adel" });
const gym = buildGym({ name: "Nile Boxing Club", coaches: [coach] });
const visit = buildVisit(gym);
const REVIEW_ENDPOINT = `POST /gyms/${gym.id}/reviews` as const;

function getStar(groupLabel: string, name: string) {
  return within(screen.getByLabelText(groupLabel)).getByRole("radio", { name });
}

async function renderWriteReview(options: Parameters<typeof renderApp>[0] = {}) {
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}`, gym);
  api.setResponse("GET /me/visits", buildPage([visit]));
  api.setResponse(REVIEW_ENDPOINT, buildOwnReview(gym));
  const app = await renderApp({
    api,
    account: buildUser(),
    route: ["WriteReview", { gymId: gym.id, visitId: visit.id }],
    ...options,
  });
  const textField = await screen.findByLabelText("Your review");

  async function fillReview(text = TEXT) {
    await app.user.press(getStar(GYM_QUESTION, "4 stars"));
    await app.user.paste(textField, text);
    await app.user.press(getStar(coach.name, "5 stars"));
  }
  const submitReview = () => app.user.press(screen.getByRole("button", { name: "Submit review" }));

  return { ...app, textField, fillReview, submitReview };
}

it("sends the rating, the trimmed text and the coach ratings", async () => {
  const { api, fillReview, submitReview } = await renderWriteReview();
  await fillReview(` ${TEXT}\n`);

  await submitReview();
  await screen.findByText("Thanks! Your review is live");

  expect(api.getRequests(REVIEW_ENDPOINT)[0]?.body).toEqual({
    visitId: visit.id,
    rating: 4,
    text: TEXT,
    coachRatings: [{ coachId: coach.id, rating: 5 }],
  });
});

it("blocks a review without a rating and with 19 characters", async () => {
  const { user, api, textField, submitReview } = await renderWriteReview();
  await user.paste(textField, "a".repeat(19));

  await submitReview();

  expect(await screen.findByText("Choose a rating from 1 to 5 stars.")).toBeOnTheScreen();
  expect(screen.getByText("Use at least 20 characters.")).toBeOnTheScreen();
  expect(api.getRequests(REVIEW_ENDPOINT)).toHaveLength(0);
});

it("removes a coach's rating when the same star is pressed again", async () => {
  const { user } = await renderWriteReview();
  await user.press(getStar(coach.name, "3 stars"));

  await user.press(getStar(coach.name, "3 stars"));

  expect(getStar(coach.name, "3 stars")).not.toBeChecked();
});

it("keeps the text and says why when it is submitted offline", async () => {
  const { api, textField, fillReview, submitReview } = await renderWriteReview();
  await fillReview();
  api.setReachable(false);

  await submitReview();

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(textField).toHaveDisplayValue(TEXT);
});

it("submits again without a coach who has left the gym", async () => {
  const { api, fillReview, submitReview } = await renderWriteReview();
  const fieldErrors = [{ field: "coachRatings", code: "rated_coach_not_at_gym" }];
  api.setResponse(
    REVIEW_ENDPOINT,
    buildErrorResponse(422, { code: "validation_failed", fieldErrors }),
  );
  api.setResponse(`GET /gyms/${gym.id}`, { ...gym, coaches: [] });
  await fillReview();
  await submitReview();
  await screen.findByText(/has left this gym/);

  api.setResponse(REVIEW_ENDPOINT, buildOwnReview(gym));
  await submitReview();
  await screen.findByText("Thanks! Your review is live");

  expect(api.getRequests(REVIEW_ENDPOINT)[1]?.body).toMatchObject({ coachRatings: [] });
});

describe("the draft", () => {
  it("is restored after a restart", async () => {
    const { storage, fillReview } = await renderWriteReview();
    await fillReview();
    screen.unmount();

    const { textField } = await renderWriteReview({ storage });

    expect(textField).toHaveDisplayValue(TEXT);
    expect(getStar(GYM_QUESTION, "4 stars")).toBeChecked();
    expect(getStar(coach.name, "5 stars")).toBeChecked();
  });

  it("does not appear for another visit", async () => {
    const { storage, fillReview } = await renderWriteReview();
    await fillReview();
    screen.unmount();

    const { textField } = await renderWriteReview({
      storage,
      route: ["WriteReview", { gymId: gym.id, visitId: buildVisit(gym).id }],
    });

    expect(textField).toHaveDisplayValue("");
  });

  it("is deleted once the review is published", async () => {
    const { storage, fillReview, submitReview } = await renderWriteReview();
    await fillReview();

    await submitReview();
    await screen.findByText("Thanks! Your review is live");

    expect(storage.items.get("gawla.reviewDrafts")).toBe("[]");
  });

  it("asks before closing when the device cannot store it", async () => {
    const { user, storage, fillReview } = await renderWriteReview();
    storage.setItem.mockRejectedValue(new Error("The disk is full."));
    await fillReview();

    await user.press(screen.getByRole("button", { name: "Close" }));

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
