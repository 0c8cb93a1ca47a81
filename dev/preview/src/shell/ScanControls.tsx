import { type ReactNode, useEffect, useState } from "react";
import { type DevGym, fetchDevGyms, lastRequestedGymId } from "../device/dev-gyms";
import { deviceState, patchDeviceState } from "../device/device-state";
import type { VisitCodeKind } from "../device/fake-device.types";
import { useObservable } from "../device/observable";
import { scanListener, scanVisitCode } from "../device/scan-events";

const CODE_KINDS: Record<string, VisitCodeKind> = {
  "Current code": "current",
  "Old code": "outdated",
  "Another gym’s code": "foreign",
};

export function ScanControls({ onScan }: { onScan?: () => void }): ReactNode {
  const { gymId } = useObservable(deviceState);
  const requestedGymId = useObservable(lastRequestedGymId);
  const isScannerMounted = useObservable(scanListener) !== null;
  const [gyms, setGyms] = useState<DevGym[]>([]);
  const [error, setError] = useState<Error | null>(null);
  const requestedGym = gyms.find(({ id }) => id === requestedGymId);

  // `requestedGymId` can be a gym that was created after the previous fetch.
  useEffect(() => {
    fetchDevGyms().then((fetchedGyms) => {
      setGyms(fetchedGyms);
      setError(null);
    }, setError);
  }, [requestedGymId]);

  return (
    <>
      <label>
        Gym for the code and the position
        <select
          value={gymId ?? ""}
          onChange={({ target }) => patchDeviceState({ gymId: target.value || null })}
        >
          <option value="">Last opened in the app{requestedGym && `: ${requestedGym.name}`}</option>
          {gyms.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      <fieldset disabled={!isScannerMounted}>
        <legend>{isScannerMounted ? "Scan" : "Scan (tap Write a review on a gym first)"}</legend>
        {Object.entries(CODE_KINDS).map(([label, kind]) => (
          <button key={kind} onClick={() => scanVisitCode(kind).then(onScan, setError)}>
            {label}
          </button>
        ))}
      </fieldset>
      {error && <p role="alert">Visit codes need the development API. {error.message}</p>}
    </>
  );
}
