import * as Linking from "expo-linking";
import { createNativeLinks } from "@/adapters/native/native-links";
import { createListeners } from "../../fakes/listeners";

const mockUrlListeners = createListeners<{ url: string }>();

jest.mock("expo-linking", () => ({
  canOpenURL: async () => false,
  openURL: jest.fn(),
  getInitialURL: async () => "gawla://gyms/1",
  addEventListener: (_type: string, listener: (event: { url: string }) => void) => ({
    remove: mockUrlListeners.subscribe(listener),
  }),
}));

const nativeLinks = createNativeLinks(Promise.resolve(false));

it.each([
  [false, "gawla://gyms/1"],
  [true, null],
])("with isReload %s gives the initial URL %p", async (isReload, expectedUrl) => {
  expect(await createNativeLinks(Promise.resolve(isReload)).getInitialUrl()).toBe(expectedUrl);
});

it("opens a URL for which canOpenURL returns false", async () => {
  await nativeLinks.openUrl("https://wa.me/201001234567");

  expect(Linking.openURL).toHaveBeenCalledWith("https://wa.me/201001234567");
});

it("rejects when no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No activity found"));

  await expect(nativeLinks.openUrl("mailto:support@gawla.test")).rejects.toThrow(
    "No activity found",
  );
});

it("reports incoming URLs until the listener unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = nativeLinks.subscribe(listener);

  mockUrlListeners.emitValue({ url: "gawla://gyms/1" });
  unsubscribe();
  mockUrlListeners.emitValue({ url: "gawla://gyms/2" });

  expect(listener.mock.calls).toEqual([["gawla://gyms/1"]]);
});
