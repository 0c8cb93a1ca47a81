import type { ReactNode } from "react";
import { CoachProfileReviewsScreen } from "@/screens/coach-profile/CoachProfileReviewsScreen";
import { DashboardScreen } from "@/screens/dashboard/DashboardScreen";
import { VisitCodeScreen } from "@/screens/dashboard/VisitCodeScreen";
import { RootStack } from "./root-stack";

export function renderDashboardScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Dashboard" component={DashboardScreen} />
      <RootStack.Screen name="VisitCode" component={VisitCodeScreen} />
      <RootStack.Screen name="CoachProfileReviews" component={CoachProfileReviewsScreen} />
    </RootStack.Group>
  );
}
