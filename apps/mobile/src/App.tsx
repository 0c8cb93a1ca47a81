import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";
import type { AppDependencies } from "@/adapters/app-dependencies";
import { ConfirmationProvider } from "@/components/ui/ConfirmationProvider";
import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { ApiContext } from "@/context/api-context";
import { ColorSchemeProvider } from "@/context/ColorSchemeProvider";
import { CurrentTimeProvider } from "@/context/CurrentTimeProvider";
import { DependenciesContext } from "@/context/dependencies-context";
import { Navigation } from "@/navigation/Navigation";
import { startApp, type AppRuntime } from "./start-app";

/** The entry point renders it inside a `SafeAreaProvider`. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    void startApp(dependencies).then(setRuntime);
  }, [dependencies]);

  useEffect(() => {
    if (runtime) dependencies.splashScreen.hide();
  }, [runtime, dependencies]);

  if (!runtime) return null;
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <ApiContext value={runtime.api}>
            <QueryClientProvider client={runtime.queryClient}>
              <CurrentTimeProvider>
                <UserInterface />
              </CurrentTimeProvider>
            </QueryClientProvider>
          </ApiContext>
        </I18nextProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}

function UserInterface(): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeProvider>
          <ErrorBoundary>
            <ToastProvider>
              <ConfirmationProvider>
                <Navigation />
              </ConfirmationProvider>
            </ToastProvider>
          </ErrorBoundary>
        </ColorSchemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
