import "./scanner.css";
import { type ReactNode, useEffect } from "react";
import QRCode from "react-native-qrcode-svg";
import type { ScannerProps } from "@/adapters/camera";
import { deviceState } from "../../device/device-state";
import { useObservable } from "../../device/observable";
import { scanListener, scanVisitCode } from "../../device/scan-events";
import { GymWall } from "./GymWall";

export function FakeScanner({ isTorchOn, onScan, onError }: ScannerProps): ReactNode {
  const { isCameraAvailable } = useObservable(deviceState);

  useEffect(() => {
    scanListener.setValue(onScan);
    return () => scanListener.setValue(null);
  }, [onScan]);

  useEffect(() => {
    if (!isCameraAvailable) onError();
  }, [isCameraAvailable, onError]);

  return (
    <div className="scanner" data-torch={isTorchOn} dir="ltr">
      <GymWall />
      <button className="scanner-poster" onClick={() => scanVisitCode("current")}>
        <QRCode value="Gawla preview: tap the poster to scan its code" size={140} />
        Tap to scan
      </button>
    </div>
  );
}
