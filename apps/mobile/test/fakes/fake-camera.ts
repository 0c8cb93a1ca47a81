import type { ScannerProps } from "@/adapters/camera";
import type { Permission } from "@/adapters/permission";
import { createRecordingComponent } from "./recording-component";

const GRANTED: Permission = { status: "granted", canAskAgain: true };

interface FakeCameraOptions {
  permission?: Permission;
  /** The user's answer to a request. By default, only an undetermined permission is granted. */
  permissionAfterRequest?: Permission;
}

export function createFakeCamera(options: FakeCameraOptions = {}) {
  const scanner = createRecordingComponent<ScannerProps>("scanner");
  let permission = options.permission ?? GRANTED;

  return {
    Scanner: scanner.Component,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      const defaultAnswer = permission.status === "undetermined" ? GRANTED : permission;
      permission = options.permissionAfterRequest ?? defaultAnswer;
      return permission;
    }),
    setPermission: (nextPermission: Permission) => {
      permission = nextPermission;
    },
    emitScan: (payload: string) => scanner.getProps().onScan(payload),
    emitError: () => scanner.getProps().onError(),
    isTorchOn: () => scanner.getProps().isTorchOn,
  };
}
