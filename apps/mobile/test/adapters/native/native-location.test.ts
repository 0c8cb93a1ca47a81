import { nativeLocation } from "@/adapters/native/native-location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync } =
  jest.requireMock("expo-location");

async function reportLocation({
  accuracy = 12.5,
  mocked,
}: { accuracy?: number | null; mocked?: boolean } = {}) {
  const listener = jest.fn();
  await nativeLocation.watchPosition(listener);
  const [, callback] = watchPositionAsync.mock.lastCall;
  callback({ coords: { latitude: 30.04, longitude: 31.21, accuracy }, mocked, timestamp: 1000 });
  return listener.mock.lastCall[0];
}

it.each([
  { details: { android: { accuracy: "fine" } }, isPrecise: true },
  { details: { android: { accuracy: "coarse" } }, isPrecise: false },
  { details: { ios: { accuracy: "full" } }, isPrecise: true },
  { details: { ios: { accuracy: "reduced" } }, isPrecise: false },
])("maps a granted permission: %j", async ({ details, isPrecise }) => {
  const permission = { status: "granted", canAskAgain: true };
  requestForegroundPermissionsAsync.mockResolvedValue({ ...permission, ...details });

  expect(await nativeLocation.requestPermission()).toEqual({ ...permission, isPrecise });
});

it("watches at high accuracy with a distance interval of 0", async () => {
  await nativeLocation.watchPosition(jest.fn());

  expect(watchPositionAsync.mock.lastCall[0]).toMatchObject({
    accuracy: Accuracy.High,
    distanceInterval: 0,
  });
});

it("converts a location to a position", async () => {
  expect(await reportLocation()).toEqual({
    lat: 30.04,
    lng: 31.21,
    accuracyM: 12.5,
    isMocked: false,
    timestampMs: 1000,
  });
});

it.each([null, -1, NaN, Infinity])("reports an accuracy of %p as null", async (accuracy) => {
  expect(await reportLocation({ accuracy })).toMatchObject({ accuracyM: null });
});

it("reports a mocked location", async () => {
  expect(await reportLocation({ mocked: true })).toMatchObject({ isMocked: true });
});

it("removes the subscription when the watch stops", async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValueOnce(subscription);
  const stopWatching = await nativeLocation.watchPosition(jest.fn());

  stopWatching();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
