import { fireEvent, screen } from "@testing-library/react-native";
import { STORAGE_KEYS } from "@/lib/stored-value";
import type { CoachProfile } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { buildCoachProfile } from "../../support/coach-profile-builders";
import { buildPhoto } from "../../support/gym-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { fillField } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

const BIO_LABEL = "About you (optional)";

async function renderEditor(
  profile: CoachProfile | null = buildCoachProfile(),
  options: Parameters<typeof renderApp>[0] = {},
) {
  const api = createFakeApi();
  if (profile) api.setResponse("GET /me/coach-profile", profile);
  api.setResponse("PUT /me/coach-profile", buildCoachProfile());
  api.setResponse("PUT /me/coach-profile/photo", buildCoachProfile());
  api.setResponse("DELETE /me/coach-profile/photo", buildCoachProfile());
  const app = await renderApp({
    api,
    account: buildUser(),
    route: ["CoachProfileEditor"],
    ...options,
  });
  const saveButton = await screen.findByRole("button", { name: "Save profile" });

  async function saveProfile() {
    await app.user.press(saveButton);
    await advanceTimers();
  }

  async function selectPhotos(uris: string[]) {
    app.photoPicker.pickPhotos.mockResolvedValue(uris);
    await app.user.press(screen.getByRole("button", { name: /^(Add|Change) photo$/ }));
    await advanceTimers();
  }

  return { ...app, saveProfile, selectPhotos };
}

it("suggests the display name for a new profile", async () => {
  await renderEditor(null, { account: buildUser({ displayName: "Nour Hassan" }) });

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Nour Hassan");
});

it("sends ١٢ years of experience as 12", async () => {
  const { api, saveProfile } = await renderEditor();
  await fillField("Years of experience", "١٢");

  await saveProfile();

  expect(api.getRequests("PUT /me/coach-profile")).toMatchObject([
    { body: { experienceYears: 12 } },
  ]);
});

it.each(["", "2.5", "61"])("refuses %j years of experience", async (text) => {
  const { saveProfile } = await renderEditor();
  await fillField("Years of experience", text);

  await saveProfile();

  expect(screen.getByText("Enter a whole number from 0 to 60.")).toBeOnTheScreen();
});

it("refuses a profile without a sport", async () => {
  const { saveProfile } = await renderEditor(null);

  await saveProfile();

  expect(screen.getByText("Choose at least one sport.")).toBeOnTheScreen();
});

it("keeps the typed bio when saving fails offline", async () => {
  const { api, saveProfile } = await renderEditor();
  await fillField(BIO_LABEL, "National champion.");
  api.setReachable(false);

  await saveProfile();

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.getByLabelText(BIO_LABEL)).toHaveDisplayValue("National champion.");
});

it("uploads the selected photo again after its upload failed", async () => {
  const { api, saveProfile, selectPhotos } = await renderEditor(null);
  api.setResponse("GET /me/coach-profile", buildCoachProfile());
  api.setResponse(
    "PUT /me/coach-profile/photo",
    buildErrorResponse(503, { code: "service_unavailable" }),
  );
  fireEvent.press(screen.getByRole("checkbox", { name: "Boxing" }));
  await fillField("Years of experience", "8");
  await selectPhotos(["file:///portrait.jpg"]);
  await saveProfile();

  await saveProfile();

  const upload = { body: "file:///portrait.jpg" };
  expect(api.getRequests("PUT /me/coach-profile/photo")).toMatchObject([upload, upload]);
});

it("keeps the current photo when the picker is cancelled", async () => {
  const { selectPhotos } = await renderEditor(buildCoachProfile({ photo: buildPhoto() }));

  await selectPhotos([]);

  expect(screen.getByRole("button", { name: "Remove photo" })).toBeOnTheScreen();
});

it("deletes a removed photo on save", async () => {
  const { api, user, saveProfile } = await renderEditor(buildCoachProfile({ photo: buildPhoto() }));
  await user.press(screen.getByRole("button", { name: "Remove photo" }));

  await saveProfile();

  expect(api.getRequests("DELETE /me/coach-profile/photo")).toHaveLength(1);
});

it("asks before closing when only the photo has changed", async () => {
  const { user, selectPhotos } = await renderEditor();
  await selectPhotos(["file:///portrait.jpg"]);

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("restores the typed bio after the system ended the app", async () => {
  const { storage } = await renderEditor();
  await fillField(BIO_LABEL, "National champion.");
  const storedDraft = await storage.getItem(STORAGE_KEYS.coachProfileDraft);
  screen.unmount();
  // A process that is ended runs no cleanup, so its draft stays in storage.
  await storage.setItem(STORAGE_KEYS.coachProfileDraft, String(storedDraft));

  await renderEditor(buildCoachProfile(), { storage });

  expect(await screen.findByDisplayValue("National champion.")).toBeOnTheScreen();
});

it("removes the draft when the changes are discarded", async () => {
  const { user, storage } = await renderEditor();
  await fillField(BIO_LABEL, "National champion.");

  await user.press(screen.getByRole("button", { name: "Close" }));
  await user.press(await screen.findByRole("button", { name: "Discard" }));

  expect(await storage.getItem(STORAGE_KEYS.coachProfileDraft)).toBeNull();
});
