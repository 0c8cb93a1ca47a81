import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Calls the listeners that React Native's Jest mock of `AppState` recorded in this test. */
export async function emitAppState(appState: AppStateStatus) {
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls];
  await act(async () => {
    for (const [, listener] of subscriptions) listener(appState);
  });
}
