import { screen } from "@testing-library/react-native";
import { renderApp } from "../../support/render-app";

it.each(["MyListings", "MyReviews", "CoachProfile", "BlockedUsers", "Moderation"] as const)(
  "%s offers Sign in instead of loading while signed out",
  async (routeName) => {
    await renderApp({ route: [routeName] });

    expect(await screen.findByText("You’re signed out")).toBeOnTheScreen();
  },
);
