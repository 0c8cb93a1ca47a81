import type { ReactNode } from "react";
import { CoachDetailScreen } from "@/screens/coach/CoachDetailScreen";
import { GymDetailScreen } from "@/screens/gym/GymDetailScreen";
import { GymPhotosScreen } from "@/screens/gym/GymPhotosScreen";
import { GymReviewsScreen } from "@/screens/gym/GymReviewsScreen";
import { renderAccountScreens } from "./account-screens";
import { renderCoachScreens } from "./coach-screens";
import { renderDashboardScreens } from "./dashboard-screens";
import { renderListingScreens } from "./listing-screens";
import { renderModerationScreens } from "./moderation-screens";
import { renderReviewScreens } from "./review-screens";
import { RootStack } from "./root-stack";
import { TabNavigator } from "./TabNavigator";
import { renderTimetableScreens } from "./timetable-screens";

export function RootNavigator(): ReactNode {
  return (
    // Screens draw their own header: the native back arrow is wrong after a change of direction.
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      <RootStack.Screen name="GymDetail" component={GymDetailScreen} />
      <RootStack.Screen
        name="GymPhotos"
        component={GymPhotosScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <RootStack.Screen name="GymReviews" component={GymReviewsScreen} />
      <RootStack.Screen name="CoachDetail" component={CoachDetailScreen} />
      {renderAccountScreens()}
      {renderReviewScreens()}
      {renderListingScreens()}
      {renderTimetableScreens()}
      {renderDashboardScreens()}
      {renderCoachScreens()}
      {renderModerationScreens()}
    </RootStack.Navigator>
  );
}
