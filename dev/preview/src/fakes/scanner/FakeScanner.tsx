import "./scanner.css";
import { type ReactNode, useEffect, useRef } from "react";
import QRCode from "react-native-qrcode-svg";
import type { ScannerProps } from "@/adapters/camera";
import { deviceState } from "../../device/device-state";
import { useObservable } from "../../device/observable";
import { scanListener, scanVisitCode } from "../../device/scan-events";
import { GymWall } from "./GymWall";

export function FakeScanner({ isTorchOn, onScan, onError }: ScannerProps): ReactNode {
  const { isCameraAvailable } = useObservable(deviceState);
  const posterRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    scanListener.setValue(onScan);
    return () => scanListener.setValue(null);
  }, [onScan]);

  useEffect(() => {
    if (!isCameraAvailable) onError();
  }, [isCameraAvailable, onError]);

  // The app's viewfinder covers the poster, so the poster receives no click event of its own.
  useEffect(() => {
    function handleClick({ clientX, clientY }: MouseEvent): void {
      const elements = document.elementsFromPoint(clientX, clientY);
      if (elements.some((element) => element === posterRef.current)) void scanVisitCode("current");
    }
    document.addEventListener("click", handleClick, { capture: true });
    return () => document.removeEventListener("click", handleClick, { capture: true });
  }, []);

  return (
    <div className="scanner" data-torch={isTorchOn} dir="ltr">
      <GymWall />
      <div ref={posterRef} className="scanner-poster" aria-hidden>
        <QRCode value="Gawla preview: tap the poster to scan its code" size={140} />
        Tap to scan
      </div>
    </div>
  );
}
