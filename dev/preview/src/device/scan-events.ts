import { fetchVisitCodePayload } from "./dev-gyms";
import type { VisitCodeKind } from "./fake-device.types";
import { createObservable } from "./observable";

type ScanListener = (payload: string) => void;

/** The `onScan` of the mounted scanner, or null while the camera is closed. */
export const scanListener = createObservable<ScanListener | null>(null);

function waitForScanListener(): Promise<ScanListener> {
  return new Promise((resolve) => {
    const unsubscribe = scanListener.subscribe((listener) => {
      if (!listener) return;
      unsubscribe();
      resolve(listener);
    });
  });
}

export async function emitScan(payload: string): Promise<void> {
  const listener = scanListener.getValue() ?? (await waitForScanListener());
  listener(payload);
}

export async function scanVisitCode(kind: VisitCodeKind): Promise<void> {
  await emitScan(await fetchVisitCodePayload(kind));
}
