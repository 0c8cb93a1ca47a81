import type { ReactNode } from "react";
import { GymEditorScreen } from "@/screens/listing/GymEditorScreen";
import { GymPhotoEditorScreen } from "@/screens/listing/GymPhotoEditorScreen";
import { GymPinScreen } from "@/screens/listing/GymPinScreen";
import { ListingScreen } from "@/screens/listing/ListingScreen";
import { MyListingsScreen } from "@/screens/listing/MyListingsScreen";
import { RootStack } from "./root-stack";

export function renderListingScreens(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="MyListings" component={MyListingsScreen} />
      <RootStack.Screen name="Listing" component={ListingScreen} />
      <RootStack.Screen name="GymEditor" component={GymEditorScreen} />
      <RootStack.Screen name="GymPin" component={GymPinScreen} />
      <RootStack.Screen name="GymPhotoEditor" component={GymPhotoEditorScreen} />
    </RootStack.Group>
  );
}
