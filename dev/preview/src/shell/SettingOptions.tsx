import type { ReactNode } from "react";
import { deviceState, patchDeviceState } from "../device/device-state";
import type { FakeDeviceState } from "../device/fake-device.types";
import { useObservable } from "../device/observable";

interface SettingOptionsProps<Name extends keyof FakeDeviceState> {
  title: string;
  name: Name;
  /** The values of the setting by label. */
  options: Record<string, FakeDeviceState[Name]>;
}

export function SettingOptions<Name extends keyof FakeDeviceState>({
  title,
  name,
  options,
}: SettingOptionsProps<Name>): ReactNode {
  const currentValue = useObservable(deviceState)[name];
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(options).map(([label, value]) => (
        <button
          key={label}
          aria-pressed={value === currentValue}
          onClick={() => patchDeviceState({ [name]: value })}
        >
          {label}
        </button>
      ))}
    </fieldset>
  );
}
