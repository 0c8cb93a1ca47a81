import type { Coordinates } from "@/domain/coordinates";
import type { Permission } from "./permission";

interface LocationPermission extends Permission {
  /** False when the user granted an approximate location only. */
  isPrecise: boolean;
}

export interface Position extends Coordinates {
  /** Null when the device reports no valid accuracy. */
  accuracyM: number | null;
  isMocked: boolean;
  timestampMs: number;
}

export interface LocationProvider {
  requestPermission: () => Promise<LocationPermission>;
  hasServicesEnabled: () => Promise<boolean>;
  /** Reports positions until the resolved function is called. It may never report one. */
  watchPosition: (listener: (position: Position) => void) => Promise<() => void>;
}
