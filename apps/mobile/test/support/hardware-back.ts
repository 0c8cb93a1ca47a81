import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call it before rendering. The returned function presses Android's back button. */
export function createFakeHardwareBack() {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function pressBack() {
    const event = { type: "hardwareBackPress", timeStamp: 0 } as const;
    // Android calls the newest listener first, and stops at the first that returns true.
    return act(async () => [...listeners].reverse().some((listener) => listener(event)));
  };
}
