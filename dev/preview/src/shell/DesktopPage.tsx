import "./desktop-page.css";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from "@/theme/brand-mark";
import { PANEL_CONTAINER_ID } from "./ControlPanelHost";

const PHONE_SIZE = { width: 390, height: 844 };
const FRAME_AND_MARGIN_PX = 56;

/** Loads this same page in an iframe, where modals and window dimensions are those of a phone. */
export function DesktopPage(): ReactNode {
  useFonts({ Outfit_600SemiBold });
  const { height } = useWindowDimensions();
  const scale = Math.min(1, height / (PHONE_SIZE.height + FRAME_AND_MARGIN_PX));

  return (
    <main className="desktop">
      <div className="desktop-phone" style={{ scale }}>
        <iframe title="Gawla" src={window.location.href} {...PHONE_SIZE} />
      </div>
      <aside className="desktop-sidebar">
        <header>
          <svg viewBox={BRAND_MARK_VIEW_BOX} aria-hidden>
            <path d={BRAND_MARK_PATH} fillRule="evenodd" />
          </svg>
          <div>
            <h1>Gawla preview</h1>
            <p>The real app on a simulated phone.</p>
          </div>
        </header>
        <div id={PANEL_CONTAINER_ID} />
      </aside>
    </main>
  );
}
