import { notificationAsync, selectionAsync } from "expo-haptics";
import { nativeHaptics } from "@/adapters/native/native-haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each(["success", "error"] as const)("plays the %s notification", (outcome) => {
  nativeHaptics.playOutcome(outcome);

  expect(notificationAsync).toHaveBeenCalledWith(outcome);
});

it("leaves no unhandled rejection on a device without haptics", async () => {
  jest.mocked(selectionAsync).mockRejectedValueOnce(new Error("Haptics are unavailable"));

  await expect(nativeHaptics.playSelection()).resolves.toBeUndefined();
});
