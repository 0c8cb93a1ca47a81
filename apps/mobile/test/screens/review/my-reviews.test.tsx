import { screen } from "@testing-library/react-native";
import type { OwnReview, Visit } from "@/types/api.generated";
import { createFakeApi } from "../../fakes/fake-api";
import { buildCoachSummary, buildGym, buildPage } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { buildOwnReview, buildVisit } from "../../support/review-builders";
import { buildUser } from "../../support/user-builder";

const gym = buildGym({ name: "Nile Boxing Club" });
const EDIT_BUTTON = { name: "Edit your review of Nile Boxing Club" };
const DELETE_BUTTON = { name: /^Delete your review/ };

function renderMyReviews({
  reviews = [],
  visits = [],
}: {
  reviews?: OwnReview[];
  visits?: Visit[];
}) {
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}`, gym);
  api.setResponse("GET /me/reviews", buildPage(reviews));
  api.setResponse("GET /me/visits", buildPage(visits));
  return renderApp({ api, account: buildUser(), route: ["MyReviews"] });
}

it.each([
  ["2027-01-11T21:00:00Z", "Until today, 11:00 PM"],
  ["2027-01-11T22:30:00Z", "Until tomorrow, 12:30 AM"],
])('shows the deadline %s as "%s"', async (reviewDeadline, expectedText) => {
  await renderMyReviews({ visits: [buildVisit(gym, { reviewDeadline })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("removes an unused visit when its deadline passes", async () => {
  const { clock } = await renderMyReviews({
    visits: [buildVisit(gym, { reviewDeadline: "2027-01-11T16:45:30Z" })],
  });
  await screen.findByText("Waiting for your review");

  clock.setCurrentTime("2027-01-11T16:46:00Z");
  await advanceTimers(60_000);

  expect(screen.queryByText("Waiting for your review")).toBeNull();
});

it.each([
  ["after the edit deadline", { editDeadline: "2027-01-11T16:44:00Z" }],
  ["for a gym that is not public", { gym: null }],
])("offers Delete but not Edit %s", async (_description, overrides) => {
  await renderMyReviews({ reviews: [buildOwnReview(gym, overrides)] });

  expect(await screen.findByRole("button", DELETE_BUTTON)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Edit/ })).toBeNull();
});

it("says that the 30-day limit stays before deleting", async () => {
  const review = buildOwnReview(gym, { editDeadline: "2027-02-05T16:00:00Z" });
  const { user, api } = await renderMyReviews({ reviews: [review] });

  await user.press(await screen.findByRole("button", DELETE_BUTTON));

  expect(screen.getByText(/The 30-day limit stays.*before 5 Feb/)).toBeOnTheScreen();
  expect(api.getRequests(`DELETE /reviews/${review.id}`)).toHaveLength(0);
});

it("removes a deleted review before the list is refetched", async () => {
  const review = buildOwnReview(gym);
  const { user, api } = await renderMyReviews({ reviews: [review] });
  await user.press(await screen.findByRole("button", DELETE_BUTTON));
  api.setResponse(`DELETE /reviews/${review.id}`, null);
  api.withholdResponse("GET /me/reviews");

  await user.press(screen.getByLabelText("Delete"));

  expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
});

it("keeps the rating of a coach who left the gym when the review is edited", async () => {
  const coach = buildCoachSummary();
  const review = buildOwnReview(gym, { coachRatings: [{ coach, rating: 5, reply: null }] });
  const { user, api } = await renderMyReviews({ reviews: [review] });
  api.setResponse(`PATCH /reviews/${review.id}`, review);
  await user.press(await screen.findByRole("button", EDIT_BUTTON));

  await user.paste(await screen.findByLabelText("Your review"), "The new bags arrived this week.");
  await user.press(screen.getByRole("button", { name: "Save changes" }));
  await screen.findByText("Review updated");

  expect(api.getRequests(`PATCH /reviews/${review.id}`)[0]?.body).toEqual({
    rating: 4,
    text: "The new bags arrived this week.",
    coachRatings: [{ coachId: coach.id, rating: 5 }],
  });
});

it("asks before discarding an edit", async () => {
  const { user } = await renderMyReviews({ reviews: [buildOwnReview(gym)] });
  await user.press(await screen.findByRole("button", EDIT_BUTTON));
  await user.press(await screen.findByRole("radio", { name: "2 stars" }));

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
