import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createNativeConnectivity } from "@/adapters/native/native-connectivity";

const mockUnsubscribe = jest.fn();
const mockGetState = jest.fn(() => ({}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: (listener: (state: object) => void) => {
    listener(mockGetState());
    return mockUnsubscribe;
  },
}));

it.each([
  { isConnected: true, expected: true },
  { isConnected: null, expected: true },
  { isConnected: false, expected: false },
])("reports $expected when isConnected is $isConnected", ({ isConnected, expected }) => {
  // NetInfo reports isInternetReachable as false while its probe is disabled.
  mockGetState.mockReturnValueOnce({ isConnected, isInternetReachable: false });
  const listener = jest.fn();

  createNativeConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it("disables the reachability probe", () => {
  createNativeConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it("refreshes the state when the app becomes active", () => {
  createNativeConnectivity().subscribe(jest.fn());

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it("removes its NetInfo listener on unsubscribe", () => {
  const unsubscribe = createNativeConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(mockUnsubscribe).toHaveBeenCalledTimes(1);
});
