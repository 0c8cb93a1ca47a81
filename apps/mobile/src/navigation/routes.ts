import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Explore: undefined;
  Now: undefined;
  Saved: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** The timetable opens on the day of the next class, among `matchingClassSessionIds` if given. */
  GymDetail: { gymId: string; matchingClassSessionIds?: string[] };
  GymPhotos: { gymId: string; photoIndex: number };
  GymReviews: { gymId: string };
  CoachDetail: { coachId: string };

  SignIn: undefined;
  BlockedUsers: undefined;
  Moderation: undefined;

  ScanVisitCode: { gymId: string };
  WriteReview: { gymId: string; visitId: string };
  EditReview: { reviewId: string };
  MyReviews: undefined;

  MyListings: undefined;
  /** One gym's status, what it still needs, and the links to its editors. */
  Listing: { gymId: string };
  /** Without `gymId` it creates a gym. */
  GymEditor: { gymId?: string };
  GymPin: { gymId: string };
  GymPhotoEditor: { gymId: string };
  GymCoaches: { gymId: string };
  TimetableEditor: { gymId: string };
  GymClosures: { gymId: string };
  Dashboard: { gymId: string };
  VisitCode: { gymId: string };

  CoachProfile: undefined;
  CoachProfileEditor: undefined;
  CoachGymSearch: undefined;
  CoachProfileReviews: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged to type useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
