import { incomingDeepLink } from "./deep-links";
import { deviceLog } from "./device-log";
import { patchDeviceState } from "./device-state";
import type { FakeDevice } from "./fake-device.types";
import { emitScan, scanVisitCode } from "./scan-events";

export const fakeDevice: FakeDevice = {
  patchState: patchDeviceState,
  emitScan,
  scanVisitCode,
  emitDeepLink: incomingDeepLink.setValue,
  getLog: deviceLog.getValue,
};
