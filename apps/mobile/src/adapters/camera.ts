import type { ComponentType } from "react";
import type { Permission } from "./permission";

export interface ScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is visible. */
  onScan: (payload: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Fills its parent. It takes no children: draw an overlay as a sibling. */
  Scanner: ComponentType<ScannerProps>;
}
