import type { ReactNode } from "react";
import { BlockedUsersScreen } from "@/screens/moderation/BlockedUsersScreen";
import { ModerationScreen } from "@/screens/moderation/ModerationScreen";
import { RootStack } from "./root-stack";

export function renderModerationScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <RootStack.Screen name="Moderation" component={ModerationScreen} />
    </RootStack.Group>
  );
}
