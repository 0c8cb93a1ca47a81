import type { ReactNode } from "react";
import { CoachGymSearchScreen } from "@/screens/coach-profile/CoachGymSearchScreen";
import { CoachProfileEditorScreen } from "@/screens/coach-profile/CoachProfileEditorScreen";
import { CoachProfileScreen } from "@/screens/coach-profile/CoachProfileScreen";
import { GymCoachesScreen } from "@/screens/coach-profile/GymCoachesScreen";
import { RootStack, SLIDE_UP_OPTIONS } from "./root-stack";

export function renderCoachScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="CoachProfile" component={CoachProfileScreen} />
      <RootStack.Screen
        name="CoachProfileEditor"
        component={CoachProfileEditorScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen name="CoachGymSearch" component={CoachGymSearchScreen} />
      <RootStack.Screen name="GymCoaches" component={GymCoachesScreen} />
    </RootStack.Group>
  );
}
