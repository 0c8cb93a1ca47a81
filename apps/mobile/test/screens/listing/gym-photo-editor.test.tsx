import { screen } from "@testing-library/react-native";
import { STORAGE_KEYS } from "@/lib/stored-value";
import type { Listing } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi, type FakeApi } from "../../fakes/fake-api";
import { createFakePhotoPicker } from "../../fakes/fake-photo-picker";
import { createFakeStorage } from "../../fakes/fake-storage";
import { buildPhoto } from "../../support/gym-builders";
import { buildListing } from "../../support/listing-builders";
import { renderListingScreen } from "../../support/render-listing-screen";

function acceptUploads(api: FakeApi, listing: Listing) {
  api.setHandler(`POST /gyms/${listing.id}/photos`, () => {
    const photo = buildPhoto();
    listing.photos.push(photo);
    return photo;
  });
}

function getUploadedUris(api: FakeApi, listing: Listing) {
  return api.getRequests(`POST /gyms/${listing.id}/photos`).map(({ body }) => body);
}

function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

/** Opens the editor from the gym's screen and selects a photo whose upload fails. */
async function renderFailedUpload(listing: Listing) {
  const app = await renderListingScreen("Listing", listing);
  const failure = buildErrorResponse(503, { code: "service_unavailable" });
  app.api.setResponse(`POST /gyms/${listing.id}/photos`, failure);
  app.photoPicker.pickPhotos.mockResolvedValueOnce(["file:///a.jpg"]);
  await app.user.press(await findButton(/^Photos/));
  await app.user.press(await findButton("Add photos"));
  await findButton("Retry photo 1");
  return app;
}

/** Opens the editor after Android destroyed the app during a selection for `targetId`. */
function renderAfterInterruption(listing: Listing, targetId: string) {
  const api = createFakeApi();
  const photoPicker = createFakePhotoPicker();
  const storage = createFakeStorage({
    [STORAGE_KEYS.pendingPhotoSelection]: JSON.stringify(targetId),
  });
  acceptUploads(api, listing);
  photoPicker.recoverPendingPhotos.mockResolvedValueOnce(["file:///a.jpg"]);
  return renderListingScreen("GymPhotoEditor", listing, { api, photoPicker, storage });
}

it("uploads photos in the order of selection", async () => {
  const listing = buildListing();
  const { api, user, photoPicker } = await renderListingScreen("GymPhotoEditor", listing);
  const uris = ["file:///a.jpg", "file:///b.jpg", "file:///c.jpg"];
  acceptUploads(api, listing);
  photoPicker.pickPhotos.mockResolvedValueOnce(uris);

  await user.press(await findButton("Add photos"));

  expect(await findButton("Options for photo 3")).toBeOnTheScreen();
  expect(getUploadedUris(api, listing)).toEqual(uris);
});

it("keeps the second photo waiting while the first uploads", async () => {
  const listing = buildListing();
  const { api, user, photoPicker } = await renderListingScreen("GymPhotoEditor", listing);
  api.withholdResponse(`POST /gyms/${listing.id}/photos`);
  photoPicker.pickPhotos.mockResolvedValueOnce(["file:///a.jpg", "file:///b.jpg"]);

  await user.press(await findButton("Add photos"));

  expect(await screen.findByText("Waiting")).toBeOnTheScreen();
  expect(screen.getByText("Uploading")).toBeOnTheScreen();
});

it("retries a failed upload after the editor was left and reopened", async () => {
  const listing = buildListing();
  const { api, user } = await renderFailedUpload(listing);
  await user.press(await findButton("Back"));
  await user.press(await findButton(/^Photos/));
  acceptUploads(api, listing);

  await user.press(await findButton("Retry photo 1"));

  expect(await findButton("Options for photo 1")).toBeOnTheScreen();
  expect(screen.getByText("1 of 10")).toBeOnTheScreen();
});

it("discards a failed upload", async () => {
  const { user } = await renderFailedUpload(buildListing());

  await user.press(await findButton("Discard photo 1"));

  expect(await screen.findByText("Show people where they’ll train")).toBeOnTheScreen();
});

it("lets the owner pick 3 photos when the gym has 7", async () => {
  const listing = buildListing({ photos: Array.from({ length: 7 }, buildPhoto) });
  const { user, photoPicker } = await renderListingScreen("GymPhotoEditor", listing);

  await user.press(await findButton("Add photos"));

  expect(photoPicker.pickPhotos).toHaveBeenCalledWith(3);
});

it("offers no Add photos when the gym has 10", async () => {
  await renderListingScreen(
    "GymPhotoEditor",
    buildListing({ photos: Array.from({ length: 10 }, buildPhoto) }),
  );

  expect(await screen.findByText("10 of 10")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add photos" })).not.toBeOnTheScreen();
});

it("uploads a selection that Android interrupted", async () => {
  const listing = buildListing();

  const { api } = await renderAfterInterruption(listing, listing.id);

  expect(await findButton("Options for photo 1")).toBeOnTheScreen();
  expect(getUploadedUris(api, listing)).toEqual(["file:///a.jpg"]);
});

it("leaves an interrupted selection that was made for another gym", async () => {
  const { photoPicker } = await renderAfterInterruption(buildListing(), buildListing().id);

  expect(await findButton("Add photos")).toBeOnTheScreen();
  expect(photoPicker.recoverPendingPhotos).not.toHaveBeenCalled();
});
