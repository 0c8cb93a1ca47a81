import "./phone-page.css";
import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { App } from "@/App";
import { previewDependencies } from "../fakes/preview-dependencies";
import { ControlPanelHost } from "./ControlPanelHost";
import { PermissionPrompt } from "./PermissionPrompt";
import { SystemBars } from "./SystemBars";

const INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

// react-native-web resolves start and end styles from `dir`, which React Native's types omit.
const directionProps = { dir: previewDependencies.localization.layoutDirection };

export function PhonePage(): ReactNode {
  const { width, height } = useWindowDimensions();

  useLayoutEffect(() => {
    // A Modal renders outside the wrapper below.
    document.dir = directionProps.dir;
  }, []);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>
        <View style={styles.screen} {...directionProps}>
          <App dependencies={previewDependencies} />
        </View>
        <SystemBars />
        <PermissionPrompt />
        <ControlPanelHost />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
