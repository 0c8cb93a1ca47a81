import { CameraView, Camera as ExpoCamera } from "expo-camera";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Camera, ScannerProps } from "@/adapters/camera";

function NativeScanner({ isTorchOn, onScan, onError }: ScannerProps): ReactNode {
  // `autofocus` stays unset: "on" focuses once and then locks.
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: ExpoCamera.getCameraPermissionsAsync,
  requestPermission: ExpoCamera.requestCameraPermissionsAsync,
  Scanner: NativeScanner,
};
