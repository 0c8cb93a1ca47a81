import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { createNativeDependencies } from "@/adapters/native/native-dependencies";
import { App } from "@/App";

// `App` hides the splash screen once its fonts and stored state have loaded.
void preventAutoHideAsync();

const dependencies = createNativeDependencies();

function Root(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
