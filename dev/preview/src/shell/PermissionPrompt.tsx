import type { ReactNode } from "react";
import { useObservable } from "../device/observable";
import { type PermissionName, pendingPermissionRequest } from "../device/permissions";
import { SystemDialog } from "./SystemDialog";

const TITLES: Record<PermissionName, string> = {
  cameraPermission: "Allow Gawla to use the camera?",
  locationPermission: "Allow Gawla to use your location?",
};

export function PermissionPrompt(): ReactNode {
  const request = useObservable(pendingPermissionRequest);
  if (!request) return null;

  const title = TITLES[request.name];
  return (
    <SystemDialog
      className="permission-prompt"
      aria-label={title}
      onClose={() => request.resolve(false)}
    >
      <p>{title}</p>
      <button onClick={() => request.resolve(false)}>Deny</button>
      <button onClick={() => request.resolve(true)}>Allow</button>
    </SystemDialog>
  );
}
