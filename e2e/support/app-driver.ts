import type { Page, Route } from "@playwright/test";
import type {
  FakeDeviceState,
  VisitCodeKind,
} from "../../dev/preview/src/device/fake-device.types";
import type { TestApi } from "./test-api";

export interface Preferences {
  language: "ar" | "en";
  appearance: "system" | "dark" | "light";
}

interface OpenAppOptions extends Partial<Preferences> {
  /** The app starts signed in as this user. */
  user?: { token: string };
  /** The path of a deep link, such as `gyms/ID`. */
  path?: string;
  device?: Partial<FakeDeviceState>;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Without `defaultPreferences`, the app stores none and starts as on its first run. */
export function createAppDriver(page: Page, api: TestApi, defaultPreferences?: Preferences) {
  /** Starts the app as a new installation. */
  async function openApp({ user, path, device = {}, ...chosenPreferences }: OpenAppOptions = {}) {
    const preferences = { ...defaultPreferences, ...chosenPreferences };
    const storedValues = {
      "preview.apiBaseUrl": api.url,
      "preview.device": JSON.stringify(device),
      // With the direction stored, the app does not reload to change it.
      ...(preferences.language === "ar" && { "preview.layoutDirection": "rtl" }),
      ...(user && { "preview.authToken": user.token }),
      ...(Object.keys(preferences).length > 0 && {
        "gawla.preferences": JSON.stringify({ language: "en", appearance: "dark", ...preferences }),
      }),
    };
    // An empty page on the preview's origin gives access to localStorage before the app starts.
    await page.route("/empty", (route) => route.fulfill({ contentType: "text/html" }), {
      times: 1,
    });
    await page.goto("/empty");
    await page.evaluate((values) => {
      localStorage.clear();
      Object.assign(localStorage, values);
    }, storedValues);
    await page.clock.setSystemTime(api.clock.getCurrentTime());
    await page.goto(path ? `/?link=${encodeURIComponent(`gawla://${path}`)}` : "/");
  }

  /** Starts the app again with what it has stored. */
  async function restartApp() {
    await page.goto("/");
  }

  /**
   * Sets the server's clock and the browser's. The browser's keeps running from `time`, because
   * React Native's animations do not finish while `Date.now()` is constant.
   */
  async function setTime(time: Date | string) {
    api.clock.setTime(time);
    await page.clock.setSystemTime(time);
    // The app reads the clock again when it returns to the foreground.
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  function patchDevice(patch: Partial<FakeDeviceState>) {
    return page.evaluate((state) => window.fakeDevice.patchState(state), patch);
  }

  /** Returns a function that ends the interception. */
  async function interceptRequests(pathPattern: RegExp, handleRoute: (route: Route) => unknown) {
    const isMatch = (url: URL) => url.origin === api.url && pathPattern.test(url.pathname);
    await page.route(isMatch, handleRoute);
    return () => page.unroute(isMatch);
  }

  /** Leaves matching API requests unanswered, which keeps a loading state on screen. */
  function stallRequests(pathPattern: RegExp) {
    return interceptRequests(pathPattern, () => {});
  }

  /** Answers matching API requests with status 500. */
  function failRequests(pathPattern: RegExp) {
    const json = { code: "internal_error", message: "The server failed." };
    return interceptRequests(pathPattern, (route) => route.fulfill({ status: 500, json }));
  }

  return {
    openApp,
    restartApp,
    setTime,
    patchDevice,
    stallRequests,
    failRequests,
    goOffline: () => patchDevice({ isOffline: true }),
    goOnline: () => patchDevice({ isOffline: false }),
    getDeviceLog: () => page.evaluate(() => window.fakeDevice.getLog()),
    scanPayload: (payload: string) =>
      page.evaluate((text) => window.fakeDevice.emitScan(text), payload),
    scanVisitCode: (kind: VisitCodeKind) =>
      page.evaluate((codeKind) => window.fakeDevice.scanVisitCode(codeKind), kind),
  };
}
