import { screen } from "@testing-library/react-native";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { buildGym, buildPage, buildPhoto, buildReview } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { renderGymDetail } from "../../support/render-gym-detail";
import { pressButtons, pressControl } from "../../support/user-actions";

it("opens from the list's data without a request for the gym", async () => {
  const gym = buildGym({ name: "Nile Boxing Club", description: "Two rings and twelve bags." });
  const api = createFakeApi();
  api.setResponse("GET /gyms", buildPage([gym]));
  const { user } = await renderApp({ api });

  await user.press(await screen.findByRole("button", { name: /^Nile Boxing Club/ }));

  expect(screen.getByText("Two rings and twelve bags.")).toBeOnTheScreen();
  expect(api.getRequests(`GET /gyms/${gym.id}`)).toHaveLength(0);
});

it("prefers the list's newer copy to the one cached on an earlier visit", async () => {
  const gym = buildGym({ description: "One ring." });
  const { api } = await renderGymDetail(gym);
  await pressButtons("Back");
  await advanceTimers(1000);
  api.setResponse("GET /gyms", buildPage([{ ...gym, description: "Two rings." }]));
  await pressControl("Boxing", "checkbox");

  await pressButtons(/^Nile Boxing Club/);

  expect(await screen.findByText("Two rings.")).toBeOnTheScreen();
});

it("shows the address with its district and governorate", async () => {
  await renderGymDetail(buildGym({ address: "12 Mosaddak St", district: "dokki" }));

  expect(await screen.findByText("12 Mosaddak St, Dokki, Giza")).toBeOnTheScreen();
});

it("shows the owner's reply under its review", async () => {
  const gym = buildGym({ ratingAvg: 5, ratingCount: 1 });
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}/reviews`, buildPage([buildReview({ reply: "Thank you!" })]));

  await renderGymDetail(gym, { api });

  expect(await screen.findByText("Thank you!")).toBeOnTheScreen();
});

it("opens the viewer on the pressed photo", async () => {
  const { user } = await renderGymDetail(buildGym({ photos: [buildPhoto(), buildPhoto()] }));

  await user.press(screen.getByRole("button", { name: "Open photo 2 of 2" }));

  expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
});

it("says that the gym is not listed after a 404", async () => {
  await renderApp({ route: ["GymDetail", { gymId: buildGym().id }] });

  expect(await screen.findByText("This gym isn’t listed")).toBeOnTheScreen();
});

it("loads the gym on Retry after a 429", async () => {
  const gym = buildGym({ name: "Nile Boxing Club" });
  const api = createFakeApi();
  api.setResponse(`GET /gyms/${gym.id}`, buildErrorResponse(429, { code: "rate_limited" }));
  const { user } = await renderApp({ api, route: ["GymDetail", { gymId: gym.id }] });
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  api.setResponse(`GET /gyms/${gym.id}`, gym);
  await user.press(retryButton);

  expect(await screen.findByRole("heading", { name: "Nile Boxing Club" })).toBeOnTheScreen();
});
