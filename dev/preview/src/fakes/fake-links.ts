import type { Links } from "@/adapters/links";
import { incomingDeepLink } from "../device/deep-links";
import { appendLogEntry, incrementSettingsOpenCount } from "../device/device-log";
import { openInNewTab } from "./new-tab";

export const fakeLinks: Links = {
  openUrl: async (url) => {
    appendLogEntry("openedUrls", url);
    openInNewTab(url);
  },
  openSettings: async () => incrementSettingsOpenCount(),
  getInitialUrl: async () => new URLSearchParams(window.location.search).get("link"),
  subscribe: incomingDeepLink.subscribe,
};
