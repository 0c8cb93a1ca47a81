// This file has no imports, so that the end-to-end tests can use it without the app's path alias.

/** `ask` shows a prompt on request. `denied` can be requested again; `blocked` cannot. */
export type PermissionSetting = "ask" | "granted" | "denied" | "blocked";

/** Each preset is relative to the selected gym. */
export type PositionPreset =
  "at_gym" | "80_m_away" | "500_m_away" | "poor_accuracy" | "mocked" | "no_fix";

/** `foreign` is the current code of another gym. */
export type VisitCodeKind = "current" | "outdated" | "foreign";

export interface FakeDeviceState {
  isOffline: boolean;
  hasMapKey: boolean;
  isCameraAvailable: boolean;
  cameraPermission: PermissionSetting;
  locationPermission: PermissionSetting | "approximate";
  hasLocationServices: boolean;
  position: PositionPreset | { lat: number; lng: number; accuracyM: number | null };
  /** Null selects the gym that the app requested last. */
  gymId: string | null;
}

/** What the app has passed to the device since the page loaded. */
export interface FakeDeviceLog {
  openedUrls: string[];
  sharedTexts: string[];
  /** The pages that were printed or shared as a PDF. */
  printedHtml: string[];
  settingsOpenCount: number;
}

export interface FakeDevice {
  patchState: (patch: Partial<FakeDeviceState>) => void;
  /** Reports `payload` once, as soon as a scanner is mounted. */
  emitScan: (payload: string) => Promise<void>;
  /** Calls `emitScan` with a code for the selected gym. */
  scanVisitCode: (kind: VisitCodeKind) => Promise<void>;
  emitDeepLink: (url: string) => void;
  getLog: () => FakeDeviceLog;
}

declare global {
  interface Window {
    fakeDevice: FakeDevice;
  }
}
