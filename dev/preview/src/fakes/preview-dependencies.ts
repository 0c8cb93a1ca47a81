import type { AppDependencies } from "@/adapters/app-dependencies";
import { API_BASE_URL } from "../device/api-base-url";
import { appendLogEntry } from "../device/device-log";
import { deviceState } from "../device/device-state";
import { getPermission, requestPermission } from "../device/permissions";
import { createFakeHardwareBack } from "./fake-hardware-back";
import { fakeLinks } from "./fake-links";
import { fakeLocalization } from "./fake-localization";
import { fakeLocation } from "./fake-location";
import { fakeConnectivity, fakeFetch } from "./fake-network";
import { fakePhotoPicker } from "./fake-photo-picker";
import { fakePrinter } from "./fake-printer";
import { fakeStorage, fakeTokenStorage } from "./fake-storage";
import { FakeMapView } from "./map/FakeMapView";
import { FakeDatePicker } from "./pickers/FakeDatePicker";
import { FakeTimePicker } from "./pickers/FakeTimePicker";
import { FakeScanner } from "./scanner/FakeScanner";

export const previewDependencies: AppDependencies = {
  apiBaseUrl: API_BASE_URL,
  fetch: fakeFetch,
  camera: {
    getPermission: async () => getPermission("cameraPermission"),
    requestPermission: () => requestPermission("cameraPermission"),
    Scanner: FakeScanner,
  },
  clock: { getCurrentTime: () => new Date() },
  connectivity: fakeConnectivity,
  dateTimePickers: { TimePicker: FakeTimePicker, DatePicker: FakeDatePicker },
  haptics: { playSelection: () => {}, playOutcome: () => {} },
  hardwareBack: createFakeHardwareBack(),
  links: fakeLinks,
  localization: fakeLocalization,
  location: fakeLocation,
  maps: { MapView: deviceState.getValue().hasMapKey ? FakeMapView : null },
  photoPicker: fakePhotoPicker,
  printer: fakePrinter,
  sharing: { shareText: async (text) => appendLogEntry("sharedTexts", text) },
  splashScreen: { hide: () => {} },
  storage: fakeStorage,
  tokenStorage: fakeTokenStorage,
};
