import { readBuildSettings } from "@/adapters/native/build-settings";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { hasAndroidMapKey: false, hasIosMapKey: false } },
}));

it("names EXPO_PUBLIC_API_BASE_URL when the build has no API address", () => {
  expect(readBuildSettings).toThrow("EXPO_PUBLIC_API_BASE_URL is not set");
});
