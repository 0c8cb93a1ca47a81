import type { Permission } from "@/adapters/permission";
import { deviceState, patchDeviceState } from "./device-state";
import type { FakeDeviceState } from "./fake-device.types";
import { createObservable } from "./observable";

export type PermissionName = "cameraPermission" | "locationPermission";

interface PermissionRequest {
  name: PermissionName;
  resolve: (isGranted: boolean) => void;
}

const PERMISSIONS: Record<FakeDeviceState[PermissionName], Permission> = {
  ask: { status: "undetermined", canAskAgain: true },
  granted: { status: "granted", canAskAgain: true },
  approximate: { status: "granted", canAskAgain: true },
  denied: { status: "denied", canAskAgain: true },
  blocked: { status: "denied", canAskAgain: false },
};

export const pendingPermissionRequest = createObservable<PermissionRequest | null>(null);

export function getPermission(name: PermissionName): Permission {
  return PERMISSIONS[deviceState.getValue()[name]];
}

export async function requestPermission(name: PermissionName): Promise<Permission> {
  if (getPermission(name).status === "undetermined") {
    const isGranted = await new Promise<boolean>((resolve) =>
      pendingPermissionRequest.setValue({ name, resolve }),
    );
    pendingPermissionRequest.setValue(null);
    patchDeviceState({ [name]: isGranted ? "granted" : "blocked" });
  }
  return getPermission(name);
}
