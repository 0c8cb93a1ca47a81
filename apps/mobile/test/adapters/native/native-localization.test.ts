import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";
import type { LayoutDirection } from "@/adapters/localization";
import { createNativeLocalization } from "@/adapters/native/native-localization";
import { createFakeStorage } from "../../fakes/fake-storage";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

const { getLocales } = jest.requireMock("expo-localization");
const allowRTL = jest.spyOn(I18nManager, "allowRTL");
const forceRTL = jest.spyOn(I18nManager, "forceRTL");

function startWithDirection(direction: LayoutDirection, storage = createFakeStorage()) {
  jest.replaceProperty(I18nManager, "isRTL", direction === "rtl");
  return createNativeLocalization(storage);
}

it.each([
  { languageCodes: ["ar", "en"], expected: "ar" },
  { languageCodes: ["en", "ar"], expected: "en" },
  { languageCodes: ["fr", "ar"], expected: "ar" },
  { languageCodes: ["fr", null], expected: "en" },
])("returns $expected for the device languages $languageCodes", ({ languageCodes, expected }) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(startWithDirection("ltr").getDeviceLanguage()).toBe(expected);
});

it.each([
  { direction: "rtl", expected: true },
  { direction: "ltr", expected: false },
] as const)("sets both RTL flags to $expected for $direction", async ({ direction, expected }) => {
  await startWithDirection("rtl").applyLayoutDirection(direction);

  expect(allowRTL).toHaveBeenCalledWith(expected);
  expect(forceRTL).toHaveBeenCalledWith(expected);
});

it("does not reload when the direction is unchanged", async () => {
  await startWithDirection("rtl").applyLayoutDirection("rtl");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("reloads only once when the reload fails to change the direction", async () => {
  const storage = createFakeStorage();

  await startWithDirection("ltr", storage).applyLayoutDirection("rtl");
  await startWithDirection("ltr", storage).applyLayoutDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it("reloads again when a direction that was in effect has been reset", async () => {
  const storage = createFakeStorage();
  await startWithDirection("ltr", storage).applyLayoutDirection("rtl");
  await startWithDirection("rtl", storage).applyLayoutDirection("rtl");

  await startWithDirection("ltr", storage).applyLayoutDirection("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
