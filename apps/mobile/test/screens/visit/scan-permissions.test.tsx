import { screen } from "@testing-library/react-native";
import type { Permission } from "@/adapters/permission";
import { createFakeCamera } from "../../fakes/fake-camera";
import { createFakeClock } from "../../fakes/fake-clock";
import { createFakeStorage } from "../../fakes/fake-storage";
import { emitAppState } from "../../support/app-state";
import { renderApp } from "../../support/render-app";
import { renderScan } from "../../support/render-scan";

const UNDETERMINED: Permission = { status: "undetermined", canAskAgain: true };
const GRANTED: Permission = { status: "granted", canAskAgain: true };
const DENIED: Permission = { status: "denied", canAskAgain: true };
const BLOCKED: Permission = { status: "denied", canAskAgain: false };

/** Leaves the app for Settings with the camera blocked, at 18:45 in Cairo. */
async function openCameraSettings() {
  const app = await renderScan({ camera: createFakeCamera({ permission: BLOCKED }) });
  await app.user.press(screen.getByRole("button", { name: "Settings" }));
  return app;
}

it("requests the camera on first use", async () => {
  await renderScan({ camera: createFakeCamera({ permission: UNDETERMINED }) });

  expect(screen.getByTestId("scanner")).toBeOnTheScreen();
});

it("does not request the camera again when the app resumes after a denial", async () => {
  const camera = createFakeCamera({ permission: UNDETERMINED, permissionAfterRequest: DENIED });
  await renderScan({ camera });

  await emitAppState("active");

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

it("requests a denied camera again on Allow camera", async () => {
  const camera = createFakeCamera({ permission: DENIED, permissionAfterRequest: GRANTED });
  const { user } = await renderScan({ camera });

  await user.press(screen.getByRole("button", { name: "Allow camera" }));

  expect(await screen.findByTestId("scanner")).toBeOnTheScreen();
});

it("starts the camera on return from Settings", async () => {
  const { camera } = await openCameraSettings();

  camera.setPermission(GRANTED);
  await emitAppState("active");

  expect(screen.getByTestId("scanner")).toBeOnTheScreen();
});

it.each([
  ["reopens the scanner after 10", "2027-01-11T16:55:00Z", 1],
  ["opens no scanner after 11", "2027-01-11T16:56:00Z", 0],
])("a restart %s minutes in Settings", async (_description, restartTime, scannerCount) => {
  const { api, storage, tokenStorage } = await openCameraSettings();
  // Copied before the unmount, because a terminated app runs no cleanup.
  const storageAtTermination = createFakeStorage(Object.fromEntries(storage.items));
  screen.unmount();

  await renderApp({
    api,
    tokenStorage,
    storage: storageAtTermination,
    clock: createFakeClock(restartTime),
  });

  expect(screen.queryAllByTestId("scanner")).toHaveLength(scannerCount);
});

it("does not reopen a scanner that was closed after Settings", async () => {
  const { user, api, storage, tokenStorage } = await openCameraSettings();
  await user.press(screen.getByRole("button", { name: "Close" }));
  screen.unmount();

  await renderApp({ api, storage, tokenStorage });

  expect(screen.queryByTestId("scanner")).toBeNull();
});

it("asks for the location only after a scan", async () => {
  const { location } = await renderScan();

  expect(location.requestPermission).not.toHaveBeenCalled();
});

it.each([
  ["Location permission needed.", { status: "denied" }],
  ["Precise location needed.", { isPrecise: false }],
] as const)('offers Settings with "%s"', async (title, permission) => {
  const { user, location, links, scanCode } = await renderScan();
  location.setPermission(permission);
  await scanCode();

  await user.press(screen.getByRole("button", { name: "Settings" }));

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(links.openSettings).toHaveBeenCalledTimes(1);
});
