import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { use, useMemo, type ReactNode } from "react";
import { AccountGateProvider } from "@/components/auth/AccountGateProvider";
import { ReportProvider } from "@/components/moderation/ReportProvider";
import { useDependencies } from "@/context/dependencies-context";
import { useNetworkMonitor } from "@/hooks/network/use-network-monitor";
import { ColorSchemeContext } from "@/theme/color-scheme-context";
import { COLORS, type ColorScheme } from "@/theme/colors";
import { RootNavigator } from "./RootNavigator";

export function Navigation(): ReactNode {
  useNetworkMonitor();
  const { localization } = useDependencies();
  const colorScheme = use(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme]);

  return (
    <NavigationContainer theme={theme} direction={localization.layoutDirection}>
      <AccountGateProvider>
        {/* Sheets render here, so their content can read every provider above. */}
        <BottomSheetModalProvider>
          <ReportProvider>
            <RootNavigator />
          </ReportProvider>
        </BottomSheetModalProvider>
      </AccountGateProvider>
    </NavigationContainer>
  );
}

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: COLORS[colorScheme].background },
  };
}
