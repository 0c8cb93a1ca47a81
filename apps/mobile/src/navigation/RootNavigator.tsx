import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { CoachDetailScreen } from "@/screens/coach/CoachDetailScreen";
import { CoachGymSearchScreen } from "@/screens/coach-profile/CoachGymSearchScreen";
import { CoachProfileEditorScreen } from "@/screens/coach-profile/CoachProfileEditorScreen";
import { CoachProfileReviewsScreen } from "@/screens/coach-profile/CoachProfileReviewsScreen";
import { CoachProfileScreen } from "@/screens/coach-profile/CoachProfileScreen";
import { GymCoachesScreen } from "@/screens/coach-profile/GymCoachesScreen";
import { DashboardScreen } from "@/screens/dashboard/DashboardScreen";
import { VisitCodeScreen } from "@/screens/dashboard/VisitCodeScreen";
import { GymDetailScreen } from "@/screens/gym/GymDetailScreen";
import { GymPhotosScreen } from "@/screens/gym/GymPhotosScreen";
import { GymReviewsScreen } from "@/screens/gym/GymReviewsScreen";
import { GymEditorScreen } from "@/screens/listing/GymEditorScreen";
import { GymPhotoEditorScreen } from "@/screens/listing/GymPhotoEditorScreen";
import { GymPinScreen } from "@/screens/listing/GymPinScreen";
import { ListingScreen } from "@/screens/listing/ListingScreen";
import { MyListingsScreen } from "@/screens/listing/MyListingsScreen";
import { BlockedUsersScreen } from "@/screens/moderation/BlockedUsersScreen";
import { ModerationScreen } from "@/screens/moderation/ModerationScreen";
import { EditReviewScreen } from "@/screens/review/EditReviewScreen";
import { MyReviewsScreen } from "@/screens/review/MyReviewsScreen";
import { WriteReviewScreen } from "@/screens/review/WriteReviewScreen";
import { GymClosuresScreen } from "@/screens/timetable-editor/GymClosuresScreen";
import { TimetableEditorScreen } from "@/screens/timetable-editor/TimetableEditorScreen";
import { ScanVisitCodeScreen } from "@/screens/visit/ScanVisitCodeScreen";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  return (
    // Screens draw their own header: the native back arrow is wrong after a change of direction.
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="GymDetail" component={GymDetailScreen} />
      <Stack.Screen name="GymReviews" component={GymReviewsScreen} />
      <Stack.Screen name="CoachDetail" component={CoachDetailScreen} />
      <Stack.Screen
        name="GymPhotos"
        component={GymPhotosScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />

      <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Moderation" component={ModerationScreen} />

      <Stack.Screen name="MyListings" component={MyListingsScreen} />
      <Stack.Screen name="Listing" component={ListingScreen} />
      <Stack.Screen name="GymEditor" component={GymEditorScreen} />
      <Stack.Screen name="GymPhotoEditor" component={GymPhotoEditorScreen} />
      <Stack.Screen name="GymCoaches" component={GymCoachesScreen} />
      <Stack.Screen name="TimetableEditor" component={TimetableEditorScreen} />
      <Stack.Screen name="GymClosures" component={GymClosuresScreen} />
      <Stack.Screen name="VisitCode" component={VisitCodeScreen} />

      <Stack.Screen name="CoachProfile" component={CoachProfileScreen} />
      <Stack.Screen name="CoachGymSearch" component={CoachGymSearchScreen} />
      <Stack.Screen name="CoachProfileReviews" component={CoachProfileReviewsScreen} />

      {/* From iOS 26 a swipe anywhere goes back, which would intercept a drag on a chart or map. */}
      <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="GymPin" component={GymPinScreen} />
      </Stack.Group>

      {/* These slide up instead of being native modals, which on iOS cover sheets and toasts. */}
      <Stack.Group screenOptions={{ animation: "slide_from_bottom" }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ScanVisitCode" component={ScanVisitCodeScreen} />
        <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        <Stack.Screen name="EditReview" component={EditReviewScreen} />
        <Stack.Screen name="CoachProfileEditor" component={CoachProfileEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
