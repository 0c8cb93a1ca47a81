import type { FakeDeviceState } from "./fake-device.types";
import { createObservable } from "./observable";

const STORAGE_KEY = "preview.device";

export const DEFAULT_DEVICE_STATE: FakeDeviceState = {
  isOffline: false,
  hasMapKey: true,
  isCameraAvailable: true,
  cameraPermission: "granted",
  locationPermission: "granted",
  hasLocationServices: true,
  position: "at_gym",
  gymId: null,
};

const storedState: Partial<FakeDeviceState> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}");

export const deviceState = createObservable({ ...DEFAULT_DEVICE_STATE, ...storedState });

export function patchDeviceState(patch: Partial<FakeDeviceState>): void {
  const previousState = deviceState.getValue();
  const state = { ...previousState, ...patch };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  deviceState.setValue(state);
  // On a phone a permission changes outside the app, which then becomes active again.
  if (patch.cameraPermission || patch.locationPermission) {
    document.dispatchEvent(new Event("visibilitychange"));
  }
  // The map key is part of a build, so the app reads it only at start-up.
  if (state.hasMapKey !== previousState.hasMapKey) window.location.reload();
}
