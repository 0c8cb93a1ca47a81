import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { nativeCamera } from "@/adapters/native/native-camera";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ status: "denied", canAskAgain: false })),
    requestCameraPermissionsAsync: jest.fn(),
  },
}));

function renderScanner({ isTorchOn = false } = {}) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<nativeCamera.Scanner isTorchOn={isTorchOn} {...callbacks} />);
  return callbacks;
}

it("reads the permission without requesting it", async () => {
  expect(await nativeCamera.getPermission()).toEqual({ status: "denied", canAskAgain: false });
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("scans only QR codes", () => {
  renderScanner();

  expect(screen.root).toHaveProp("barcodeScannerSettings", { barcodeTypes: ["qr"] });
});

it("reports the payload of a scanned code", () => {
  const { onScan } = renderScanner();

  fireEvent(screen.root, "barcodeScanned", { type: "qr", data: "gym:1:signature" });

  expect(onScan).toHaveBeenCalledWith("gym:1:signature");
});

it("reports a camera that fails to start", () => {
  const { onError } = renderScanner();

  fireEvent(screen.root, "mountError", { message: "Camera is in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});

it("enables the torch when isTorchOn is true", () => {
  renderScanner({ isTorchOn: true });

  expect(screen.root).toHaveProp("enableTorch", true);
});
