import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useStoreSelector } from "@/store/use-store-selector";
import { ColorSchemeContext } from "@/theme/color-scheme-context";

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useStoreSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const colorScheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ColorSchemeContext>
  );
}
