import { screen } from "@testing-library/react-native";
import type { Listing } from "@/types/api.generated";
import { buildErrorResponse, createFakeApi } from "../../fakes/fake-api";
import { createFakeLocalization } from "../../fakes/fake-localization";
import { buildPage } from "../../support/gym-builders";
import { buildDraft, buildListing } from "../../support/listing-builders";
import { advanceTimers, renderApp } from "../../support/render-app";
import { renderListingScreen } from "../../support/render-listing-screen";
import { fillField, pressButtons } from "../../support/user-actions";
import { buildUser } from "../../support/user-builder";

function renderMyListings(listing: Listing) {
  const api = createFakeApi();
  api.setResponse("GET /me/gyms", buildPage([listing]));
  return renderApp({ api, account: buildUser(), route: ["MyListings"] });
}

describe("My listings", () => {
  it("says what a draft still needs", async () => {
    await renderMyListings(buildDraft({ missingRequirements: ["pin", "whatsapp"] }));

    expect(await screen.findByText("Still needs: a map pin, a WhatsApp number")).toBeOnTheScreen();
  });

  it("shows the reason for a suspension", async () => {
    await renderMyListings(buildListing({ suspensionReason: "The photos show another gym." }));

    expect(await screen.findByText("The photos show another gym.")).toBeOnTheScreen();
  });

  it("confirms an old timetable in one tap", async () => {
    const listing = buildListing({ isTimetableConfirmationDue: true });
    const { api, user } = await renderMyListings(listing);
    api.setResponse(`POST /gyms/${listing.id}/timetable-confirmation`, null);

    await user.press(await screen.findByRole("button", { name: "Yes, it’s right" }));

    expect(await screen.findByText("Timetable confirmed")).toBeOnTheScreen();
  });
});

describe("Listing", () => {
  it.each([
    ["a draft without a pin", buildDraft()],
    ["a suspended gym", buildListing({ status: "hidden", suspensionReason: "Spam" })],
  ])("offers no way to publish %s", async (_state, listing) => {
    await renderListingScreen("Listing", listing);

    expect(await screen.findByText(listing.name)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Publish/ })).not.toBeOnTheScreen();
  });

  it("publishes a complete draft that has no photos or classes", async () => {
    const { user } = await renderListingScreen("Listing", buildListing({ status: "draft" }));

    await user.press(await screen.findByRole("button", { name: "Publish now" }));

    expect(await screen.findByText("Your gym is live")).toBeOnTheScreen();
  });

  it("shows a change that the server saved although its response timed out", async () => {
    const listing = buildListing();
    const { api } = await renderListingScreen("Listing", listing);
    api.withholdResponse(`PATCH /gyms/${listing.id}`);
    await pressButtons("Hide gym", "Hide");
    api.setResponse(`GET /me/gyms/${listing.id}`, { ...listing, status: "hidden" });

    await advanceTimers(15_000);

    expect(await screen.findByText("Hidden from visitors")).toBeOnTheScreen();
  });

  it("deletes the gym after delete is typed in lower case", async () => {
    const listing = buildListing();
    const { api } = await renderListingScreen("Listing", listing);
    api.setResponse(`DELETE /gyms/${listing.id}`, null);
    await pressButtons("Delete gym");

    await fillField("Type DELETE to confirm", "delete");
    await pressButtons("Delete for good");

    expect(api.getRequests(`DELETE /gyms/${listing.id}`)).toMatchObject([
      { body: { confirmation: "DELETE" } },
    ]);
    expect(await screen.findByText("Gym deleted")).toBeOnTheScreen();
  });

  it("hides the gym from the deletion sheet", async () => {
    const { user, getSavedChanges } = await renderListingScreen("Listing", buildListing());
    await user.press(await screen.findByRole("button", { name: "Delete gym" }));

    await user.press(await screen.findByRole("button", { name: "Hide instead" }));

    expect(await screen.findByText("Hidden from visitors")).toBeOnTheScreen();
    expect(getSavedChanges()).toEqual([{ status: "hidden" }]);
  });
});

describe("Gym editor", () => {
  it("names the missing name and area of a new gym", async () => {
    const { user } = await renderApp({ account: buildUser(), route: ["GymEditor", {}] });

    await user.press(await screen.findByRole("button", { name: "Save and continue" }));

    expect(await screen.findByText("Enter the gym’s name.")).toBeOnTheScreen();
    expect(screen.getByText("Choose the governorate and the district.")).toBeOnTheScreen();
  });

  it("blocks saving a landline as the WhatsApp number", async () => {
    const { user, getSavedChanges } = await renderListingScreen("GymEditor", buildListing());
    await user.paste(await screen.findByLabelText("WhatsApp number"), "02 2345 6789");

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText(/^Enter one Egyptian mobile number/)).toBeOnTheScreen();
    expect(getSavedChanges()).toEqual([]);
  });

  it("asks about the pin after the address changed", async () => {
    const { user } = await renderListingScreen("GymEditor", buildListing());
    await user.paste(await screen.findByLabelText("Street address"), "5 Iran St");

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Is your saved pin still right?")).toBeOnTheScreen();
  });

  it("leaves open a screen that the owner opened during a slow save", async () => {
    const listing = buildListing();
    const { api } = await renderListingScreen("GymEditor", listing);
    const slowResponse = new Promise<Listing>((resolve) => setTimeout(resolve, 8000, listing));
    api.setHandler(`PATCH /gyms/${listing.id}`, () => slowResponse);
    await pressButtons("Save", /^Photos/);

    await advanceTimers(9000);
    await advanceTimers(1000);

    expect(screen.getByText("Show people where they’ll train")).toBeOnTheScreen();
  });

  it.each([
    ["en", "Save", /^Your timetable has Boxing classes/],
    ["ar", "حفظ", /^في جدولك حصص ملاكمة/],
  ] as const)(
    "names the sport that classes still use, in %s",
    async (language, saveLabel, expectedMessage) => {
      const listing = buildListing();
      const localization = createFakeLocalization(language);
      const { api, user } = await renderListingScreen("GymEditor", listing, { localization });
      const refusal = { code: "sport_in_use", params: { sport: "boxing", count: 3 } };
      api.setResponse(`PATCH /gyms/${listing.id}`, buildErrorResponse(409, refusal));

      await user.press(await screen.findByRole("button", { name: saveLabel }));

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
