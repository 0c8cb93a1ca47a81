import type { ReactNode } from "react";
import { EditReviewScreen } from "@/screens/review/EditReviewScreen";
import { MyReviewsScreen } from "@/screens/review/MyReviewsScreen";
import { WriteReviewScreen } from "@/screens/review/WriteReviewScreen";
import { ScanVisitCodeScreen } from "@/screens/visit/ScanVisitCodeScreen";
import { RootStack, SLIDE_UP_OPTIONS } from "./root-stack";

export function renderReviewScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="MyReviews" component={MyReviewsScreen} />
      <RootStack.Group screenOptions={SLIDE_UP_OPTIONS}>
        <RootStack.Screen name="ScanVisitCode" component={ScanVisitCodeScreen} />
        <RootStack.Screen name="WriteReview" component={WriteReviewScreen} />
        <RootStack.Screen name="EditReview" component={EditReviewScreen} />
      </RootStack.Group>
    </RootStack.Group>
  );
}
