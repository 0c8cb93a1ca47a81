import "./control-panel.css";
import type { ReactNode } from "react";
import { deviceLog } from "../device/device-log";
import { DEFAULT_DEVICE_STATE, patchDeviceState } from "../device/device-state";
import type { PermissionSetting, PositionPreset } from "../device/fake-device.types";
import { useObservable } from "../device/observable";
import { ScanControls } from "./ScanControls";
import { SettingOptions } from "./SettingOptions";

const PERMISSION_OPTIONS: Record<string, PermissionSetting> = {
  Ask: "ask",
  Granted: "granted",
  Denied: "denied",
  "Denied for good": "blocked",
};

const POSITION_OPTIONS: Record<string, PositionPreset> = {
  "At the gym": "at_gym",
  "80 m away": "80_m_away",
  "500 m away": "500_m_away",
  "Poor accuracy": "poor_accuracy",
  Mocked: "mocked",
  "No fix": "no_fix",
};

export function ControlPanel({ onScan }: { onScan?: () => void }): ReactNode {
  const { openedUrls, sharedTexts, settingsOpenCount } = useObservable(deviceLog);
  return (
    <div className="panel">
      <section>
        <SettingOptions
          title="Network"
          name="isOffline"
          options={{ Online: false, Offline: true }}
        />
        <SettingOptions title="Map key" name="hasMapKey" options={{ Set: true, Missing: false }} />
      </section>
      <section>
        <ScanControls onScan={onScan} />
        <SettingOptions title="Position" name="position" options={POSITION_OPTIONS} />
      </section>
      <section>
        <SettingOptions
          title="Camera permission"
          name="cameraPermission"
          options={PERMISSION_OPTIONS}
        />
        <SettingOptions
          title="Location permission"
          name="locationPermission"
          options={{ ...PERMISSION_OPTIONS, Approximate: "approximate" }}
        />
        <SettingOptions
          title="Camera"
          name="isCameraAvailable"
          options={{ Working: true, Failing: false }}
        />
        <SettingOptions
          title="Location services"
          name="hasLocationServices"
          options={{ On: true, Off: false }}
        />
      </section>
      <section>
        <dl>
          <dt>Last opened link</dt>
          <dd>{openedUrls.at(-1) ?? "None"}</dd>
          <dt>Last shared text</dt>
          <dd>{sharedTexts.at(-1) ?? "None"}</dd>
          <dt>Settings openings</dt>
          <dd>{settingsOpenCount}</dd>
        </dl>
      </section>
      <button onClick={() => patchDeviceState(DEFAULT_DEVICE_STATE)}>Reset controls</button>
    </div>
  );
}
