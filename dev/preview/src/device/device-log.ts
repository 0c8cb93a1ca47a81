import type { FakeDeviceLog } from "./fake-device.types";
import { createObservable } from "./observable";

export const deviceLog = createObservable<FakeDeviceLog>({
  openedUrls: [],
  sharedTexts: [],
  printedHtml: [],
  settingsOpenCount: 0,
});

export function appendLogEntry(
  listName: "openedUrls" | "sharedTexts" | "printedHtml",
  entry: string,
): void {
  const log = deviceLog.getValue();
  deviceLog.setValue({ ...log, [listName]: [...log[listName], entry] });
}

export function incrementSettingsOpenCount(): void {
  const log = deviceLog.getValue();
  deviceLog.setValue({ ...log, settingsOpenCount: log.settingsOpenCount + 1 });
}
