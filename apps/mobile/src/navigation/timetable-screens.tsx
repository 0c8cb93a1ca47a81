import type { ReactNode } from "react";
import { GymClosuresScreen } from "@/screens/timetable-editor/GymClosuresScreen";
import { TimetableEditorScreen } from "@/screens/timetable-editor/TimetableEditorScreen";
import { RootStack } from "./root-stack";

export function renderTimetableScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="TimetableEditor" component={TimetableEditorScreen} />
      <RootStack.Screen name="GymClosures" component={GymClosuresScreen} />
    </RootStack.Group>
  );
}
