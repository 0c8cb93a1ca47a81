import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Permission } from "@/adapters/permission";
import { useDependencies } from "@/context/dependencies-context";

interface CameraPermission {
  /** Null until it has been read and, on first use, until the user has answered. */
  permission: Permission | null;
  requestPermission: () => void;
}

export function useCameraPermission(): CameraPermission {
  const { camera } = useDependencies();
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    void camera
      .getPermission()
      .then((current) => (current.status === "undetermined" ? camera.requestPermission() : current))
      .then(setPermission);

    // Android pauses the app for a request, so requesting here instead of reading would loop.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
  };
}
