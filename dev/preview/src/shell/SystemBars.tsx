import Ionicons from "@expo/vector-icons/Ionicons";
import { type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { deviceState } from "../device/device-state";
import { useObservable } from "../device/observable";

const CLOCK_INTERVAL_MS = 5000;

function formatCairoTime(): string {
  const time = new Date().toLocaleTimeString("en-US", {
    timeZone: "Africa/Cairo",
    timeStyle: "short",
  });
  return time.replace(/\s[AP]M/, "");
}

/** The status bar and the home bar. They render into the body to stay above the app's modals. */
export function SystemBars(): ReactNode {
  const { isOffline } = useObservable(deviceState);
  const [time, setTime] = useState(formatCairoTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(formatCairoTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return createPortal(
    <>
      {/* CSS draws the time, so that a test's text query never matches it. */}
      <div className="status-bar" data-time={time} dir="ltr" aria-hidden>
        {!isOffline && <Ionicons name="cellular" size={16} color="white" />}
        <Ionicons name={isOffline ? "airplane" : "wifi"} size={17} color="white" />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
      <div className="home-bar" />
    </>,
    document.body,
  );
}
