import { screen } from "@testing-library/react-native";
import { buildListing } from "../../support/listing-builders";
import { renderListingScreen } from "../../support/render-listing-screen";
import { pressButtons } from "../../support/user-actions";

it("regenerates the visit code after the confirmation", async () => {
  const listing = buildListing();
  const { api } = await renderListingScreen("Dashboard", listing);
  api.setResponse(`POST /gyms/${listing.id}/visit-code`, { payload: "new-code", codeVersion: 2 });

  await pressButtons("Regenerate code", "Regenerate");

  expect(await screen.findByText(/^New code ready/)).toBeOnTheScreen();
});
