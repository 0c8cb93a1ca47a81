import { act, screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../fakes/fake-api";
import { advanceTimers } from "../../support/render-app";
import { renderScan } from "../../support/render-scan";

const findRetryButton = () => screen.findByRole("button", { name: "Retry" });

it("replaces the camera with Write review and its deadline after a valid scan", async () => {
  const { scanCode } = await renderScan();

  await scanCode();

  expect(
    await screen.findByText("You can finish this until Wednesday, 6:45 PM."),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId("scanner", { includeHiddenElements: true })).toBeNull();
});

it("sends one request with the position for five scan events", async () => {
  const { api, camera, location, visitEndpoint } = await renderScan();
  location.setFirstPosition({ lat: 30, lng: 31, accuracyM: 12 });

  act(() => {
    for (let index = 0; index < 5; index++) camera.emitScan("current-code");
  });
  await screen.findByText("Visit confirmed");

  expect(api.getRequests(visitEndpoint).map(({ body }) => body)).toEqual([
    { payload: "current-code", lat: 30, lng: 31, accuracyM: 12 },
  ]);
  expect(location.requestPermission).toHaveBeenCalledTimes(1);
});

it("turns the torch on", async () => {
  const { user, camera } = await renderScan();

  await user.press(screen.getByRole("button", { name: "Turn the torch on" }));

  expect(camera.isTorchOn()).toBe(true);
});

it("ignores a position that arrives after the 15 s timeout", async () => {
  const { api, location, visitEndpoint, scanCode } = await renderScan();
  location.setFirstPosition(null);
  await scanCode();
  await advanceTimers(15_000);

  act(() => location.emitPosition());
  await advanceTimers();

  expect(screen.getByText("We couldn’t find your location.")).toBeOnTheScreen();
  expect(api.getRequests(visitEndpoint)).toHaveLength(0);
});

it("stops the watch and sends nothing when it is closed while checking", async () => {
  const { user, api, location, visitEndpoint, scanCode } = await renderScan();
  location.setFirstPosition({ accuracyM: 150 });
  await scanCode();

  await user.press(screen.getByRole("button", { name: "Close" }));
  await advanceTimers();

  expect(location.getWatchCount()).toBe(0);
  expect(api.getRequests(visitEndpoint)).toHaveLength(0);
});

it.each([
  ["visit_code_invalid", "That isn’t this gym’s visit code."],
  ["location_imprecise", "Location too imprecise, move near a window."],
  ["owner_cannot_review", "Owners can’t review their own gym."],
  ["rate_limited", "Too many tries. Wait a little, then try again."],
])("explains the refusal %s", async (code, message) => {
  const { api, visitEndpoint, scanCode } = await renderScan();
  api.setResponse(visitEndpoint, buildErrorResponse(422, { code }));

  await scanCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("scans another code on Retry after an outdated one", async () => {
  const { user, api, visitEndpoint, scanCode } = await renderScan();
  api.setResponse(visitEndpoint, buildErrorResponse(422, { code: "visit_code_outdated" }));
  await scanCode("old-code");

  await user.press(await findRetryButton());
  await scanCode("new-code");
  await findRetryButton();

  expect(api.getRequests(visitEndpoint)).toMatchObject([
    { body: { payload: "old-code" } },
    { body: { payload: "new-code" } },
  ]);
});

it("verifies the scanned code on Retry after being offline, without a second scan", async () => {
  const { user, api, scanCode } = await renderScan();
  api.setReachable(false);
  await scanCode();
  await screen.findByText("You're offline.");

  api.setReachable(true);
  await user.press(await findRetryButton());

  expect(await screen.findByText("Visit confirmed")).toBeOnTheScreen();
});

it("restarts the camera on Retry after it failed", async () => {
  const { user, camera } = await renderScan();
  act(() => camera.emitError());

  await user.press(await findRetryButton());

  expect(screen.getByTestId("scanner")).toBeOnTheScreen();
});

it("gives the Cairo date of the next review within the 30-day limit", async () => {
  const { api, visit, visitEndpoint, scanCode } = await renderScan();
  api.setResponse(visitEndpoint, { ...visit, nextReviewAt: "2027-02-04T22:30:00.000Z" });

  await scanCode();

  expect(await screen.findByText(/again from 5 Feb, 12:30 AM/)).toBeOnTheScreen();
});
