import { act, screen } from "@testing-library/react-native";
import type { Listing } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { createFakeMaps } from "../../fakes/fake-maps";
import { buildDraft, buildListing } from "../../support/listing-builders";
import { advanceTimers } from "../../support/render-app";
import { renderListingScreen } from "../../support/render-listing-screen";

const SUGGESTED_COORDINATES = { lat: 30.1, lng: 31.1 };
const DOOR_COORDINATES = { lat: 30.2, lng: 31.25 };
const ADDRESS_SUGGESTION = { ...SUGGESTED_COORDINATES, precision: "address" };

async function renderPinScreen(
  suggestion: object,
  listing: Listing = buildDraft(),
  hasMapKey = true,
) {
  const api = createFakeApi();
  api.setHandler(`GET /gyms/${listing.id}/pin-suggestion`, () => suggestion);
  const app = await renderListingScreen("GymPin", listing, {
    api,
    maps: createFakeMaps({ hasMapKey }),
  });
  app.location.setFirstPosition(DOOR_COORDINATES);
  return app;
}

function findConfirmButton() {
  return screen.findByRole("button", { name: "Confirm pin", disabled: false });
}

function findPositionButton() {
  return screen.findByRole("button", { name: "I'm at the gym now" });
}

it("saves a pin found by the address once it is confirmed", async () => {
  const { user, getSavedChanges } = await renderPinScreen(ADDRESS_SUGGESTION);

  await user.press(await findConfirmButton());

  expect(await screen.findByText("Pin saved")).toBeOnTheScreen();
  expect(getSavedChanges()).toEqual([SUGGESTED_COORDINATES]);
});

it.each(["district", "governorate"])("does not confirm a pin found by %s", async (precision) => {
  await renderPinScreen({ ...SUGGESTED_COORDINATES, precision });

  expect(await screen.findByText("Move the pin to your door")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm pin" })).toBeDisabled();
});

it.each(["dragMarker", "pressMap"] as const)("saves a district's pin after %s", async (gesture) => {
  const { user, maps, getSavedChanges } = await renderPinScreen({
    ...SUGGESTED_COORDINATES,
    precision: "district",
  });
  await screen.findByTestId("map");

  act(() => maps[gesture](DOOR_COORDINATES));
  await user.press(await findConfirmButton());

  expect(await screen.findByText("Pin saved")).toBeOnTheScreen();
  expect(getSavedChanges()).toEqual([DOOR_COORDINATES]);
});

it("asks before leaving a moved pin unsaved", async () => {
  const { user, maps } = await renderPinScreen(ADDRESS_SUGGESTION);
  await screen.findByTestId("map");
  act(() => maps.pressMap(DOOR_COORDINATES));

  await user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("starts at the governorate when the suggestion fails", async () => {
  const { maps } = await renderPinScreen(buildErrorResponse(429, { code: "rate_limited" }));

  expect(await screen.findByText("Move the pin to your door")).toBeOnTheScreen();
  expect(maps.getMapProps().markers).toMatchObject([{ lat: 30.013, lng: 31.209 }]);
});

it("moves a saved pin to the address only on request", async () => {
  const { user, maps } = await renderPinScreen(ADDRESS_SUGGESTION, buildListing(DOOR_COORDINATES));
  const moveButton = await screen.findByRole("button", { name: "Move it to the address" });
  expect(maps.getMapProps().markers).toMatchObject([DOOR_COORDINATES]);

  await user.press(moveButton);

  expect(await screen.findByText("Is the pin on your door?")).toBeOnTheScreen();
  expect(maps.getMapProps().markers).toMatchObject([SUGGESTED_COORDINATES]);
});

it("ignores a suggestion that arrives after the phone's position", async () => {
  const lateSuggestion = new Promise((resolve) => setTimeout(resolve, 8000, ADDRESS_SUGGESTION));
  const { user, maps } = await renderPinScreen(lateSuggestion);
  await user.press(await findPositionButton());

  await advanceTimers(9000);

  expect(maps.getMapProps().markers).toMatchObject([DOOR_COORDINATES]);
});

it("saves the phone's position in a build without a map", async () => {
  const { user, getSavedChanges } = await renderPinScreen(ADDRESS_SUGGESTION, buildDraft(), false);

  await user.press(await findPositionButton());
  await user.press(await findConfirmButton());

  expect(await screen.findByText("Pin saved")).toBeOnTheScreen();
  expect(getSavedChanges()).toEqual([DOOR_COORDINATES]);
});

it("offers Settings when the location permission is denied", async () => {
  const { user, location, links } = await renderPinScreen(ADDRESS_SUGGESTION);
  location.setPermission({ status: "denied" });
  await user.press(await findPositionButton());

  await user.press(await screen.findByRole("button", { name: "Settings" }));

  expect(links.openSettings).toHaveBeenCalledTimes(1);
});
