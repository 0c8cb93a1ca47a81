import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useDeepLinks } from "@/hooks/gym/use-deep-links";
import { usePendingScan } from "@/hooks/visit/use-pending-scan";
import { AccountScreen } from "@/screens/account/AccountScreen";
import { ExploreScreen } from "@/screens/explore/ExploreScreen";
import { NowScreen } from "@/screens/now/NowScreen";
import { SavedScreen } from "@/screens/saved/SavedScreen";
import { FloatingTabBar } from "./FloatingTabBar";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  useDeepLinks();
  usePendingScan();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Now" component={NowScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
